import { SIGN_IN_CODE } from '@genchi/domain/limits';
import { toPlainWidth } from '@genchi/domain/text';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';

const { digits } = SIGN_IN_CODE;
const WHOLE_CODE = new RegExp(`\\d{${digits}}(?!\\d)`);

/** A paste may hold a whole sentence, or land after digits already typed. */
const readCode = (text, before) => {
  const plain = toPlainWidth(text);
  const pasted = text.length > before.length + 1 && plain.match(WHOLE_CODE);
  return pasted ? pasted[0] : plain.replace(/\D/g, '').slice(0, digits);
};

/** One real input lies unseen over the boxes, so that paste and autofill work as in any field. */
export const CodeBoxes = ({ label, code, invalid, onChange }) => {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: digits }, (_, at) => (
          <View
            key={at}
            style={[
              styles.box,
              at === code.length && styles.next,
              invalid && styles.invalid,
              at < code.length && styles.filled,
            ]}
          >
            <Text variant="title" color="onAccent" maxFontSizeMultiplier={1.2}>
              {code[at]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        value={code}
        onChangeText={text => onChange(readCode(text, code))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: SPACING.s },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  next: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.blush,
  },
  invalid: { borderColor: colors.error },
  filled: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
  // iOS sends no touches to a fully transparent view.
  input: { opacity: 0.02, color: colors.clear },
}));
