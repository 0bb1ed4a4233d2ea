import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { FONTS } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

const NOTHING = '';

const Options = ({
  label,
  options,
  placeholder,
  value,
  onChange,
  ...props
}) => (
  <Picker
    aria-label={label}
    // The native pickers pass on no aria props.
    accessibilityLabel={label}
    prompt={label}
    selectedValue={value ?? NOTHING}
    // By position, because a browser turns every value into a string.
    onValueChange={(_, position) =>
      onChange(options[placeholder ? position - 1 : position]?.value ?? NOTHING)
    }
    {...props}
  >
    {placeholder && <Picker.Item label={placeholder} value={NOTHING} />}
    {options.map(option => (
      <Picker.Item
        key={option.label}
        label={option.label}
        value={option.value ?? option.label}
        enabled={!option.heading}
      />
    ))}
  </Picker>
);

// iOS draws its picker as a wheel, which needs a sheet to sit in and cannot skip headings.
const WheelSelect = ({ style, children, options, ...picker }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const choices = options.filter(option => !option.heading);
  const chosen = choices.find(option => option.value === picker.value);
  return (
    <>
      <Tappable
        aria-label={picker.label}
        aria-valuetext={chosen?.label ?? picker.placeholder}
        onPress={() => setOpen(true)}
        style={style}
      >
        <View style={styles.face}>{children}</View>
      </Tappable>
      <Sheet
        visible={open}
        title={picker.label}
        onClose={() => setOpen(false)}
        locked
      >
        <Options {...picker} options={choices} itemStyle={styles.wheelItem} />
        <Button title={t('done')} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
};

// Elsewhere the picker opens its own list, so it lies unseen over the face and takes the tap.
const ListSelect = ({ style, children, ...picker }) => {
  const styles = useStyles();
  return (
    <View style={style}>
      <View aria-hidden>{children}</View>
      <Options {...picker} style={[StyleSheet.absoluteFill, styles.unseen]} />
    </View>
  );
};

/**
 * Makes its children, which must not be tappable themselves, open the platform's picker.
 * An option is `{ value, label }` or `{ heading: true, label }`. Choosing the `placeholder` gives ''.
 */
export const Select = Platform.OS === 'ios' ? WheelSelect : ListSelect;

const useStyles = makeStyles(({ colors }) => ({
  face: { pointerEvents: 'none' },
  wheelItem: { fontFamily: FONTS.regular, color: colors.text },
  unseen: {
    width: '100%',
    height: '100%',
    // TalkBack skips a fully transparent view.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
}));
