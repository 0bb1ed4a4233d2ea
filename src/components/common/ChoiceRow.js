import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
};

/** A radio button or checkbox with its label. */
export const ChoiceRow = ({
  label,
  hint,
  checked,
  role = 'radio',
  style,
  ...props
}) => (
  <Tappable
    role={role}
    aria-checked={checked}
    style={[styles.row, style]}
    {...props}
  >
    <Icon
      name={MARKS[role][checked ? 'on' : 'off']}
      size={26}
      color={checked ? 'accent' : 'inputBorder'}
    />
    <View style={styles.words}>
      <Text>{label}</Text>
      {hint && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACING.s,
  },
  words: { flex: 1 },
});
