import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

/** Pulsing rows that stand where content is about to be. */
export const Skeleton = ({ rows = 4, height = 88, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }), [opacity]);

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.45, { duration: 800 }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.rows, pulse, style]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { height }]}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  rows: { gap: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  picture: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.control,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: 10 },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.border },
  short: { width: '55%' },
}));
