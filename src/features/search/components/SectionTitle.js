import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';

export const SectionTitle = ({ icon, title, right, style }) => (
  <View style={[styles.row, style]}>
    <IconTile name={icon} size={30} />
    <Text role="heading" variant="heading" style={styles.title}>
      {title}
    </Text>
    {right}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  title: { flex: 1 },
});
