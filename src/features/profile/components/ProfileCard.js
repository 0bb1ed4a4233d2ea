import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Tag, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';

/** What other members see of a profile. */
export const ProfileCard = ({ profile, photoUri, children }) => (
  <Card style={styles.card}>
    <View style={styles.identity}>
      <Avatar ring size={72} person={profile} uri={photoUri} />
      <Text variant="headline" style={styles.name}>
        {profile.nickname}
      </Text>
    </View>
    {profile.favouriteArtists.length > 0 && (
      <View style={styles.artists}>
        {profile.favouriteArtists.map(artist => (
          <Tag key={artist} label={artist} tone="accent" icon="musical-note" />
        ))}
      </View>
    )}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 12 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  name: { flex: 1 },
  artists: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
