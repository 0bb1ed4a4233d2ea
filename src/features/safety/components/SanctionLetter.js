import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  IconTile,
  QueryView,
  Skeleton,
  Text,
} from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useWording } from '../../../hooks/useWording';

/** The head of the warning and suspension screens: what happened, and the operator's reason. */
export const SanctionLetter = ({ query, icon, title }) => {
  const { t } = useTranslation('safety');
  const { dateText } = useWording();
  return (
    <>
      <View style={styles.head}>
        <IconTile name={icon} size={72} />
        <Text role="heading" variant="headline" center>
          {title}
        </Text>
      </View>
      <QueryView query={query} skeleton={<Skeleton rows={1} />}>
        {({ sanction }) =>
          sanction && (
            <Card style={styles.letter}>
              <Text variant="captionBold" color="secondary">
                {t('sanction.from', {
                  date: dateText(sanction.createdAt, 'fullDate'),
                })}
              </Text>
              <Text selectable>{sanction.note}</Text>
            </Card>
          )
        }
      </QueryView>
    </>
  );
};

const styles = StyleSheet.create({
  head: {
    alignItems: 'center',
    gap: SPACING.m,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.s,
  },
  letter: { gap: SPACING.s },
});
