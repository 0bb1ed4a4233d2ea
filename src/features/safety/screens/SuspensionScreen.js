import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, ListRow, Screen, Section } from '../../../components/common';
import { refreshTopics } from '../../../services/queryClient';
import { sanctionQuery } from '../../../services/safety';
import { AccountSection } from '../../profile/components/AccountSection';
import { SanctionLetter } from '../components/SanctionLetter';

export const SuspensionScreen = ({ navigation }) => {
  const { t } = useTranslation('safety');
  const query = useQuery(sanctionQuery);
  const open = screen => () => navigation.navigate(screen);
  return (
    <Screen scroll ground="grouped" onRefresh={() => refreshTopics('me')}>
      <SanctionLetter
        query={query}
        icon="pause-circle"
        title={t('suspension.title')}
      />
      <Banner text={t('suspension.effect')} />
      <Section>
        <ListRow
          icon="receipt-outline"
          title={t('payments:history.title')}
          onPress={open('PaymentHistory')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('legal:titles.Rules')}
          onPress={open('Rules')}
        />
        <ListRow
          icon="mail-outline"
          title={t('legal:titles.Contact')}
          subtitle={t('suspension.appeal')}
          onPress={open('Contact')}
        />
      </Section>
      <AccountSection />
    </Screen>
  );
};
