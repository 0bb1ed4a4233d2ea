import { categoryName } from '@genchi/domain/events';
import { japanDay } from '@genchi/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventArtwork } from '../../../components/art/EventArtwork';
import { ListRow, Tag, Text } from '../../../components/common';
import { RADIUS } from '../../../constants/theme';
import { useWording } from '../../../hooks/useWording';
import { LineUp } from './LineUp';

export const EventHero = ({ event }) => {
  const { t } = useTranslation('events');
  const { language, dateText, areaText } = useWording();
  const { startsAt, endsAt } = event;
  const endsSameDay = japanDay(startsAt) === japanDay(endsAt);
  return (
    <View style={styles.hero}>
      <EventArtwork event={event} style={styles.artwork} />
      <Tag
        tone="violet"
        label={categoryName(event.category, language)}
        style={styles.category}
      />
      <View>
        <Text role="heading" variant="headline">
          {event.title}
        </Text>
        <LineUp artistNames={event.artistNames} />
      </View>
      <ListRow
        icon="calendar-outline"
        title={dateText(startsAt, 'fullDateTime')}
        subtitle={t('endsAt', {
          time: dateText(endsAt, endsSameDay ? 'time' : 'dateTime'),
        })}
        style={styles.fact}
      />
      <ListRow
        icon="location-outline"
        title={event.venueName}
        subtitle={areaText(event.area)}
        style={styles.fact}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { gap: 12 },
  artwork: { width: '100%', height: 152, borderRadius: RADIUS.card },
  category: { position: 'absolute', top: 12, left: 12 },
  fact: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
