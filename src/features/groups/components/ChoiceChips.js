import { StyleSheet, View } from 'react-native';
import { Chip, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';

export const ChoiceChips = ({
  label,
  hint,
  choices,
  labelOf,
  value,
  onChange,
}) => (
  <View style={styles.field}>
    <Text variant="smallBold">{label}</Text>
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map(choice => (
        <Chip
          key={choice}
          role="radio"
          label={labelOf(choice)}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
    {hint && (
      <Text variant="caption" color="secondary">
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.s },
});
