import { useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onAccent',
  pay: 'onAccent',
  danger: 'onAccent',
  secondary: 'accent',
  text: 'accent',
};

/** Ignores taps while `busy`, and until a promise returned by `onPress` settles. */
export const Button = ({
  title,
  onPress,
  variant = 'primary',
  icon = variant === 'pay' ? 'lock-closed' : undefined,
  busy = false,
  disabled = false,
  compact,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const acting = useRef(false);
  const color = disabled ? 'secondary' : LABEL_COLORS[variant];

  const pressOnce = () => {
    const outcome = !acting.current && onPress();
    if (outcome instanceof Promise) {
      acting.current = true;
      outcome.finally(() => {
        acting.current = false;
      });
    }
  };

  return (
    <Tappable
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={pressOnce}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'pay' && !disabled && <Gradient name="pay" />}
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={compact ? 'smallBold' : 'bodyBold'}
        color={color}
        center
        style={styles.label}
      >
        {title}
      </Text>
    </Tappable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.accentFill },
  pay: { backgroundColor: colors.accentFill },
  danger: { backgroundColor: colors.errorFill },
  secondary: {
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.blushBorder,
    backgroundColor: colors.blush,
  },
  text: { minHeight: TOUCH_TARGET },
  compact: { minHeight: TOUCH_TARGET, gap: 6 },
  disabled: { borderColor: colors.fill, backgroundColor: colors.fill },
  label: { flexShrink: 1 },
}));
