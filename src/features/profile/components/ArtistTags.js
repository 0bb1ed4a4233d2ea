import { StyleSheet, View } from 'react-native';
import { Tag } from '../../../components/common';

export const ArtistTags = ({ names, tone = 'accent' }) => (
  <View style={styles.tags}>
    {names.map(name => (
      <Tag key={name} label={name} tone={tone} icon="musical-note" />
    ))}
  </View>
);

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
