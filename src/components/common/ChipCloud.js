import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

export const ChipCloud = props => <View style={styles.cloud} {...props} />;

const styles = StyleSheet.create({
  cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.s },
});
