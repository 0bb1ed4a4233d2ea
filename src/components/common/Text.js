import { Text as NativeText, StyleSheet } from 'react-native';
import { TYPE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** `variant` names an entry of TYPE, and `color` one of the theme's colours. */
export const Text = ({
  variant = 'body',
  color = 'text',
  center,
  style,
  ...props
}) => {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="standard"
      style={[
        TYPE[variant],
        { color: colors[color] },
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
