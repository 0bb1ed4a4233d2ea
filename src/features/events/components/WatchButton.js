import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { setWatching } from '../../../services/events';
import { queryClient } from '../../../services/queryClient';
import { eventKey } from '../hooks/useEvent';

export const WatchButton = ({ event }) => {
  const { t } = useTranslation('events');
  const watch = useAction(isWatching => setWatching(event.id, isWatching), {
    onSuccess: (_, isWatching) =>
      queryClient.setQueryData(eventKey(event.id), kept => ({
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
