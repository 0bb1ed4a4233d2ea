import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, FieldError, Screen } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useOnline } from '../../../hooks/useOnline';
import { refreshTopics } from '../../../services/queryClient';
import { acknowledgeWarning, sanctionQuery } from '../../../services/safety';
import { Points } from '../components/Points';
import { SanctionLetter } from '../components/SanctionLetter';

const POINTS = {
  'warning.seats': 'people-outline',
  'warning.joining': 'lock-open-outline',
  'warning.repeat': 'alert-circle-outline',
};

export const WarningScreen = () => {
  const { t } = useTranslation('safety');
  const online = useOnline();
  const query = useQuery(sanctionQuery);
  const warning = query.data?.sanction;
  const acknowledge = useAction(() => acknowledgeWarning(warning.id), {
    onSuccess: () => refreshTopics('me', 'group', 'event'),
  });
  return (
    <Screen
      scroll
      ground="grouped"
      footer={
        <>
          <FieldError center error={{ message: acknowledge.error }} />
          <Button
            title={t('warning.acknowledge')}
            busy={acknowledge.busy}
            disabled={!online || !warning}
            onPress={acknowledge.run}
          />
        </>
      }
    >
      <SanctionLetter query={query} icon="warning" title={t('warning.title')} />
      <Points icons={POINTS} />
    </Screen>
  );
};
