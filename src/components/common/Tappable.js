import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';

/** The base of everything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export const Tappable = ({ role = 'button', style, ...props }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
