import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Tag, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { ArtistTags } from '../../profile/components/ArtistTags';

const Artists = ({ title, names, tone }) =>
  names.length > 0 && (
    <View style={styles.artists}>
      <Text role="heading" aria-level={2} variant="smallBold">
        {title}
      </Text>
      <ArtistTags names={names} tone={tone} />
    </View>
  );

export const MemberProfile = ({ member }) => {
  const { t } = useTranslation('safety');
  const { favouriteArtists, artistsInCommon, meetupsCompleted } = member;
  return (
    <>
      <View style={styles.identity}>
        <Avatar ring person={member} size={120} />
        <Text role="heading" variant="headline" center>
          {member.nickname}
        </Text>
        <Tag
          tone="violet"
          icon={meetupsCompleted > 0 ? 'people' : 'sparkles'}
          label={
            meetupsCompleted > 0
              ? t('card.meetups', { count: meetupsCompleted })
              : t('card.firstMeetup')
          }
        />
      </View>
      <Card style={styles.card}>
        <Artists title={t('card.inCommon')} names={artistsInCommon} />
        <Artists
          title={t('card.favourites')}
          tone="neutral"
          names={favouriteArtists.filter(
            name => !artistsInCommon.includes(name),
          )}
        />
        {favouriteArtists.length === 0 && (
          <Text variant="small" color="secondary" center>
            {t('card.noFavourites')}
          </Text>
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 12, paddingBottom: SPACING.s },
  card: { gap: 20 },
  artists: { gap: 10 },
});
