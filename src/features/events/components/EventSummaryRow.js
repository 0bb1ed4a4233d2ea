import { StyleSheet, View } from 'react-native';
import { EventArtwork } from '../../../components/art/EventArtwork';
import { Text } from '../../../components/common';
import { RADIUS } from '../../../constants/theme';
import { useWording } from '../../../hooks/useWording';

/** An event in a line or two, for screens that are about one of its groups. */
export const EventSummaryRow = ({ event, style }) => {
  const { dateText } = useWording();
  return (
    <View style={[styles.row, style]}>
      <EventArtwork event={event} style={styles.artwork} />
      <View style={styles.words}>
        <Text variant="smallBold" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {`${dateText(event.startsAt, 'dateTime')} · ${event.venueName}`}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  artwork: { width: 54, height: 54, borderRadius: RADIUS.tile },
  words: { flex: 1 },
});
