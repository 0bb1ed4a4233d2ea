import { Children } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Text } from './Text';

/** A small label over a card of rows with hairlines between them. */
export const Section = ({ title, note, children, ...props }) => {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <Text
          role="heading"
          aria-level={2}
          variant="captionBold"
          color="secondary"
          style={styles.aside}
        >
          {title}
        </Text>
      )}
      <View style={styles.card} {...props}>
        {Children.toArray(children).map((row, at) => (
          <View key={row.key} style={at > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
      {note && (
        <Text variant="caption" color="secondary" style={styles.aside}>
          {note}
        </Text>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  section: { gap: SPACING.s },
  aside: { paddingHorizontal: SPACING.s },
  card: {
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
