import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, QueryView, Screen, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { companyQuery } from '../../../services/company';
import { FIGURES } from '../../../constants/figures';

/** The legal text that the route names, filled in with the operating company's details. */
export const DocumentScreen = ({ route }) => {
  const { t } = useTranslation('legal');
  const query = useQuery(companyQuery);
  return (
    <Screen scroll gutter="form" header={<Header />} contentStyle={styles.page}>
      <Text role="heading" variant="headline">
        {t(`titles.${route.name}`)}
      </Text>
      <QueryView query={query}>
        {company =>
          t(`documents:clauses.${route.name}`, {
            returnObjects: true,
            company,
            ...FIGURES,
          }).map(([heading, text]) => (
            <View key={heading} style={styles.clause}>
              <Text role="heading" aria-level={2} variant="bodyBold">
                {heading}
              </Text>
              <Text selectable variant="small" color="secondary">
                {text}
              </Text>
            </View>
          ))
        }
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { gap: 20 },
  clause: { gap: SPACING.xs },
});
