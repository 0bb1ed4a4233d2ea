import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { ArtistTags } from './ArtistTags';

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
      <ArtistTags names={profile.favouriteArtists} />
    )}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 12 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  name: { flex: 1 },
});
