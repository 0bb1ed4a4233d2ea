import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  Banner,
  Header,
  ListRow,
  QueryView,
  Screen,
  Section,
} from '../../../components/common';
import { companyQuery } from '../../../services/company';
import { showToast } from '../../../store/useToastStore';

export const ContactScreen = () => {
  const { t } = useTranslation('legal');
  const query = useQuery(companyQuery);
  const open = url =>
    Linking.openURL(url).catch(() =>
      showToast(t('contact.noApp'), 'alert-circle'),
    );

  return (
    <Screen
      scroll
      ground="grouped"
      header={<Header title={t('titles.Contact')} />}
    >
      <Banner icon="warning" text={t('contact.emergency')} />
      <QueryView query={query}>
        {({ name, address, email, phone }) => (
          <>
            <Section
              title={t('contact.reach')}
              note={t('contact.reportInstead')}
            >
              <ListRow
                icon="mail-outline"
                title={t('contact.email')}
                subtitle={email}
                onPress={() => open(`mailto:${email}`)}
              />
              <ListRow
                icon="call-outline"
                title={t('contact.phone')}
                subtitle={phone}
                onPress={() => open(`tel:${phone.replace(/[^\d+]/g, '')}`)}
              />
            </Section>
            <Section title={t('contact.company')}>
              <ListRow
                icon="business-outline"
                title={name}
                subtitle={address}
              />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
};
