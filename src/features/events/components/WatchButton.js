import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { eventQuery, setWatching } from '../../../services/events';
import { queryClient } from '../../../services/queryClient';

export const WatchButton = ({ event }) => {
  const { t } = useTranslation('events');
  const watch = useAction(isWatching => setWatching(event.id, isWatching), {
    onSuccess: (_, isWatching) =>
      queryClient.setQueryData(eventQuery(event.id).queryKey, kept => ({
        ...kept,
        isWatching,
      })),
  });
  return event.isWatching ? (
    <Banner
      role="status"
      tone="success"
      icon="notifications"
      text={t('watching')}
      action={{ title: t('unwatch'), onPress: () => watch.run(false) }}
    />
  ) : (
    <Button
      variant="secondary"
      icon="notifications-outline"
      compact
      title={t('watch')}
      busy={watch.busy}
      onPress={() => watch.run(true)}
    />
  );
};
