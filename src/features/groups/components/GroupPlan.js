import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Section, Tappable, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useMe } from '../../../hooks/useMe';
import { EventSummaryRow } from '../../events/components/EventSummaryRow';
import { openReport } from '../../safety/store/useReportStore';
import { Fact } from './Fact';
import { GroupHeading } from './GroupHeading';
import { Seats } from './Seats';

/** For which event, when, where and with how many a group meets. */
export const GroupPlan = ({ group }) => {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const me = useMe();
  const { id: groupId, eventId, starter, meetSpot, note } = group;

  const canReport = starter && starter.id !== me.id;
  const reportNote = () =>
    openReport({ target: starter, groupId, subject: 'note' });

  return (
    <Section>
      <Tappable
        style={styles.event}
        onPress={() =>
          navigation.navigate('EventDetail', { eventId }, { pop: true })
        }
      >
        <EventSummaryRow event={group.event} style={styles.summary} />
        <Icon name="chevron-forward" size={18} color="inputBorder" />
      </Tappable>
      <View style={styles.seats}>
        <GroupHeading group={group} variant="headline" />
        <Seats group={group} size={40} />
      </View>
      <Fact
        icon={meetSpot ? 'location-outline' : 'lock-closed-outline'}
        label={t('detail.spot')}
        value={meetSpot}
        detail={!meetSpot && t('detail.spotHidden')}
      />
      {Boolean(note) && (
        <Fact
          icon="chatbox-ellipses-outline"
          label={t('detail.note')}
          detail={note}
        >
          {canReport && (
            <Tappable onPress={reportNote} style={styles.report}>
              <Icon name="flag-outline" size={14} color="secondary" />
              <Text variant="caption" color="secondary">
                {t('detail.reportNote')}
              </Text>
            </Tappable>
          )}
        </Fact>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    padding: SPACING.m,
  },
  report: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACING.xs,
    marginBottom: -12,
  },
  summary: { flex: 1 },
  seats: { gap: 12, padding: SPACING.m },
});
