import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  ListRow,
  Screen,
  Section,
} from '../../../components/common';
import { useMe } from '../../../hooks/useMe';
import { refreshTopics } from '../../../services/queryClient';
import { NoticesButton } from '../../notices/components/NoticesButton';
import { AccountSection } from '../components/AccountSection';
import { LanguageRow } from '../components/LanguageRow';
import { ProfileCard } from '../components/ProfileCard';

const ABOUT_ICONS = {
  Contact: 'mail-outline',
  Terms: 'document-text-outline',
  Privacy: 'lock-closed-outline',
  CommerceNotice: 'business-outline',
};

export const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation('profile');
  const me = useMe();
  const open = name => () => navigation.navigate(name);

  return (
    <Screen
      scroll
      ground="grouped"
      onRefresh={() => refreshTopics('me')}
      header={
        <Header
          large
          title={t('common:tabs.Profile')}
          right={<NoticesButton />}
        />
      }
    >
      <ProfileCard profile={me}>
        <Button
          compact
          variant="secondary"
          icon="create-outline"
          title={t('edit.title')}
          onPress={open('EditProfile')}
        />
      </ProfileCard>
      <Section title={t('sections.payments')}>
        <ListRow
          icon="card-outline"
          title={t('card.title')}
          value={me.card ? t('card.ending', me.card) : t('card.none')}
          onPress={open('Card')}
        />
        <ListRow
          icon="receipt-outline"
          title={t('paymentHistory')}
          onPress={open('PaymentHistory')}
        />
      </Section>
      <Section title={t('sections.settings')}>
        <ListRow
          icon="notifications-outline"
          title={t('preferences.title')}
          onPress={open('Preferences')}
        />
        <LanguageRow />
      </Section>
      <Section title={t('sections.safety')}>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('legal:titles.Rules')}
          onPress={open('Rules')}
        />
        <ListRow
          icon="ban-outline"
          title={t('blockedUsers')}
          onPress={open('BlockedUsers')}
        />
      </Section>
      <Section title={t('sections.about')}>
        {Object.entries(ABOUT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`legal:titles.${name}`)}
            onPress={open(name)}
          />
        ))}
      </Section>
      <AccountSection />
    </Screen>
  );
};
