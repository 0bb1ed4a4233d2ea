import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { sentencePerLine } from '../../utils/lines';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TONES } from './tones';

/** A tinted note. `strip` runs it from edge to edge; `action` is `{ title, onPress }`. */
export const Banner = ({
  text,
  tone = 'warning',
  icon = 'information-circle',
  action,
  strip,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  const { ink, tint } = TONES[tone];
  return (
    <View
      style={[
        styles.banner,
        !strip && styles.rounded,
        { backgroundColor: colors[tint] },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={18} color={ink} />
      <Text variant="small" color={ink} style={styles.text}>
        {sentencePerLine(text)}
      </Text>
      {action && (
        <Tappable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="smallBold" color={ink} style={styles.actionLabel}>
            {action.title}
          </Text>
        </Tappable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
  },
  rounded: { paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
  text: { flex: 1, paddingVertical: SPACING.s },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
