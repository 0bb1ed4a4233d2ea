import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';

/** A labelled value in a Section, with an optional line of small print. */
export const Fact = ({ icon, label, value, detail, children }) => (
  <View style={styles.row}>
    <Icon name={icon} color="accent" style={styles.icon} />
    <View style={styles.words}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      {Boolean(value) && <Text variant="bodyBold">{value}</Text>}
      {Boolean(detail) && <Text variant="small">{detail}</Text>}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: SPACING.m,
    paddingVertical: 12,
  },
  icon: { marginTop: 2 },
  words: { flex: 1 },
});
