import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { FieldError } from './FieldError';
import { GroundContext } from './GroundContext';
import { Text } from './Text';

/** A field's label, cutting its top border, with its error or hint and its counter below. */
export const FieldFrame = ({
  label,
  error,
  hint,
  counter,
  focused,
  style,
  children,
}) => {
  const backgroundColor = useTheme().colors[useContext(GroundContext)];
  const restingColor = focused ? 'accent' : 'secondary';
  return (
    <View style={style}>
      <Text
        aria-hidden
        variant="caption"
        color={error ? 'error' : restingColor}
        numberOfLines={1}
        style={[styles.label, { backgroundColor }]}
      >
        {label}
      </Text>
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.below}>
          <View style={styles.note}>
            <FieldError error={error} />
            {!error && hint && (
              <Text variant="caption" color="secondary">
                {hint}
              </Text>
            )}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '88%',
    marginBottom: -9,
    marginLeft: 12,
    paddingHorizontal: 5,
  },
  below: {
    flexDirection: 'row',
    gap: SPACING.s,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  note: { flex: 1 },
});
