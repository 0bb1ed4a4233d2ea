import { categoryName } from '@genchi/domain/events';
import { memo } from 'react';
import { View } from 'react-native';
import { EventArtwork } from '../../../components/art/EventArtwork';
import { Card, Text } from '../../../components/common';
import { RADIUS, SPACING } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';
import { useWording } from '../../../hooks/useWording';
import { OpenGroupsTag } from './OpenGroupsTag';

/** A row of a list or, as a `poster`, a card on a shelf. `onPress` is given the event. */
export const EventCard = memo(({ event, poster, onPress }) => {
  const styles = useStyles();
  const { language, dateText, areaText } = useWording();
  return (
    <Card
      onPress={() => onPress(event)}
      style={[styles.card, poster ? styles.poster : styles.row]}
    >
      <View style={[styles.picture, poster ? styles.wide : styles.narrow]}>
        <EventArtwork event={event} style={styles.artwork} />
        <View style={styles.category}>
          <Text
            variant="captionBold"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.categoryName}
          >
            {categoryName(event.category, language)}
          </Text>
        </View>
      </View>
      <View style={styles.words}>
        <Text variant="captionBold" color="accent">
          {dateText(event.startsAt, 'dateTime')}
        </Text>
        <Text variant="bodyBold" numberOfLines={2} style={styles.title}>
          {event.title}
        </Text>
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={1}
          style={styles.place}
        >
          {`${areaText(event.area)} · ${event.venueName}`}
        </Text>
        <OpenGroupsTag count={event.openGroupCount} style={styles.groups} />
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: SPACING.s, gap: SPACING.s },
  row: { flexDirection: 'row' },
  poster: { width: 244 },
  picture: { borderRadius: RADIUS.tile, overflow: 'hidden' },
  narrow: { width: 100, minHeight: 104 },
  wide: { height: 124 },
  artwork: { position: 'absolute', width: '100%', height: '100%' },
  category: {
    alignSelf: 'flex-start',
    margin: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: SPACING.s,
    backgroundColor: colors.surface,
  },
  categoryName: { fontSize: 11 },
  words: { flexGrow: 1, flexShrink: 1, gap: 2, padding: SPACING.xs },
  title: { lineHeight: 22 },
  place: { marginBottom: SPACING.xs },
  groups: { alignSelf: 'flex-start', marginTop: 'auto' },
}));
