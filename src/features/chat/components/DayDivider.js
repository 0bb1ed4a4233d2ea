import { DAY, japanDay, MINUTE } from '@genchi/domain/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { makeStyles } from '../../../hooks/useTheme';
import { useWording } from '../../../hooks/useWording';

export const DayDivider = ({ instant }) => {
  const { t } = useTranslation('chat');
  const { dateText } = useWording();
  const styles = useStyles();
  const now = useNow(MINUTE);
  const nearDays = {
    [japanDay(now)]: t('today'),
    [japanDay(now - DAY)]: t('yesterday'),
  };
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="captionBold" color="secondary">
        {nearDays[japanDay(instant)] ?? dateText(instant, 'date')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingTop: SPACING.m,
    paddingBottom: SPACING.xs,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
}));
