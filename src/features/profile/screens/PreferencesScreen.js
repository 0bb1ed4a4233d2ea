import { useTranslation } from 'react-i18next';
import { Header, Screen, Section } from '../../../components/common';
import { PreferenceRow } from '../components/PreferenceRow';

export const PreferencesScreen = () => {
  const { t } = useTranslation('profile');
  return (
    <Screen
      scroll
      ground="grouped"
      header={<Header title={t('preferences.title')} />}
    >
      <Section title={t('preferences.inApp')}>
        <PreferenceRow name="artistNotices" />
      </Section>
      <Section
        title={t('preferences.byMail')}
        note={t('preferences.alwaysMailed')}
      >
        <PreferenceRow name="reminderMail" />
        <PreferenceRow name="discoveryMail" />
      </Section>
    </Screen>
  );
};
