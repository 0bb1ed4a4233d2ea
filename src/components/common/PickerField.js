import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Select } from './Select';
import { Text } from './Text';

/** A form's choice from a list, drawn like Input. */
export const PickerField = ({
  control,
  name,
  label,
  options,
  placeholder,
  hint,
  style,
}) => {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const chosen = options.find(
    option => !option.heading && option.value === field.value,
  );
  return (
    <FieldFrame
      label={label}
      error={fieldState.error}
      hint={hint}
      style={style}
    >
      <Select
        label={label}
        options={options}
        placeholder={placeholder}
        value={field.value}
        onChange={field.onChange}
      >
        <View style={[styles.box, fieldState.error && styles.invalid]}>
          <Text color={chosen ? 'text' : 'secondary'} style={styles.value}>
            {chosen?.label ?? placeholder}
          </Text>
          <Icon name="chevron-down" color="secondary" />
        </View>
      </Select>
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  invalid: { borderWidth: 2, borderColor: colors.error },
  value: { flex: 1 },
}));
