import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** One point of an explanation, as a row of a Section. */
export const Point = ({ icon, title, text }) => (
  <View style={styles.point}>
    <IconTile name={icon} />
    <View style={styles.words}>
      {title && <Text variant="bodyBold">{title}</Text>}
      <Text variant="small" color={title ? 'secondary' : 'text'}>
        {text}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  point: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SPACING.m,
    paddingVertical: 12,
  },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
});
