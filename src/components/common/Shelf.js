import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../../constants/theme';

/** A row of chips or `cards` that scrolls sideways, out past the list's gutters. */
export const Shelf = ({ cards, ...props }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.shelf}
    contentContainerStyle={[styles.content, cards && styles.cards]}
    {...props}
  />
);

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, marginHorizontal: -GUTTER.list },
  content: { gap: SPACING.s, paddingHorizontal: GUTTER.list },
  // Leaves room for the cards' shadows.
  cards: { gap: 12, paddingTop: 12, paddingBottom: 20 },
});
