import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { RADIUS, TYPE } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/**
 * With `selected` it is a checkbox, or the `role` given; with `onRemove`, tapping it removes it.
 * Paper draws it, inside a target that is thumb-sized and tells its state.
 */
export const Chip = ({
  label,
  icon,
  selected,
  onPress,
  onRemove,
  role = selected === undefined ? 'button' : 'checkbox',
  style,
  ...props
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const chosen = selected || Boolean(onRemove);
  const state = { tab: { 'aria-selected': selected }, button: {} }[role] ?? {
    'aria-checked': selected,
  };

  return (
    <Tappable
      role={role}
      aria-label={onRemove ? t('remove', { name: label }) : label}
      onPress={onRemove ?? onPress}
      style={[styles.target, style]}
      {...state}
      {...props}
    >
      <View style={styles.drawing}>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          icon={icon}
          selectedColor={chosen ? colors.accent : colors.text}
          style={[styles.chip, chosen && styles.chosen]}
          textStyle={[
            chosen ? TYPE.smallBold : TYPE.small,
            onRemove && styles.beforeCross,
          ]}
        >
          {label}
        </PaperChip>
        {onRemove && (
          <Icon name="close" size={16} color="accent" style={styles.cross} />
        )}
      </View>
    </Tappable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  drawing: { justifyContent: 'center', pointerEvents: 'none' },
  chip: {
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.blush },
  beforeCross: { marginRight: 32 },
  cross: { position: 'absolute', right: 11 },
}));
