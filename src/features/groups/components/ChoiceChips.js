import { StyleSheet, View } from 'react-native';
import { Chip, ChipCloud, Text } from '../../../components/common';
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
    <ChipCloud role="radiogroup" aria-label={label}>
      {choices.map(choice => (
        <Chip
          key={choice}
          role="radio"
          label={labelOf(choice)}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipCloud>
    {hint && (
      <Text variant="caption" color="secondary">
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
