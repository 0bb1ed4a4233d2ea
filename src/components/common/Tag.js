import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

/** A small label that cannot be tapped, such as a status. */
export const Tag = ({ label, tone = 'neutral', icon, style }) => {
  const { colors } = useTheme();
  const { ink, tint } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[tint] }, style]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="captionBold" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
  },
  label: { flexShrink: 1 },
});
