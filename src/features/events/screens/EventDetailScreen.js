import { isLive, startProblem } from '@genchi/domain/groups';
import { SECOND } from '@genchi/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Card,
  hasContent,
  Header,
  PagedList,
  Screen,
  Skeleton,
  Text,
} from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useWording } from '../../../hooks/useWording';
import { eventQuery } from '../../../services/events';
import { GroupCard } from '../../groups/components/GroupCard';
import { EventAction } from '../components/EventAction';
import { EventHero } from '../components/EventHero';
import { PartFilter } from '../components/PartFilter';
import { ShareButton } from '../components/ShareButton';
import { WatchButton } from '../components/WatchButton';
import { useEventGroups } from '../hooks/useEventGroups';

// Only a group's members and watchers hear of it over the socket.
const NEW_GROUPS_CHECK = 10 * SECOND;

const NoGroups = ({ isFiltered }) => {
  const { t } = useTranslation('events');
  return (
    <Card>
      <Text variant="bodyBold" center>
        {isFiltered ? t('noGroupsForPart') : t('noGroups')}
      </Text>
      <Text variant="small" color="secondary" center>
        {t('noGroupsHint')}
      </Text>
    </Card>
  );
};

export const EventDetailScreen = ({ route, navigation }) => {
  const { t } = useTranslation('events');
  const { errorText } = useWording();
  const now = useNow();
  const [part, setPart] = useState(null);
  const detail = useQuery({
    ...eventQuery(route.params.eventId),
    refetchInterval: useIsFocused() && NEW_GROUPS_CHECK,
  });
  const groups = useEventGroups(detail, part);
  useRefetchOnFocus(detail);

  const event = hasContent(detail) ? detail.data : null;
  const closedBecause = event && startProblem(event, now);
  const ownGroup = event?.groups.find(group => group.isMember && isLive(group));
  const hasGroups = event?.groups.length > 0;
  const isSeeking = Boolean(event) && !closedBecause && !ownGroup;

  const overview = event && (
    <View style={styles.overview}>
      <EventHero event={event} />
      {closedBecause && (
        <Banner
          text={errorText({ code: closedBecause })}
          style={styles.below}
        />
      )}
      {(hasGroups || isSeeking) && (
        <Text role="heading" variant="heading" style={styles.below}>
          {t('groups')}
        </Text>
      )}
      {hasGroups && <PartFilter value={part} onChange={setPart} />}
    </View>
  );

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          right={
            event && (
              <ShareButton kind="event" id={event.id} title={event.title} />
            )
          }
        />
      }
      footer={
        (isSeeking || ownGroup) && (
          <EventAction event={event} ownGroup={ownGroup} />
        )
      }
    >
      <PagedList
        {...groups}
        header={overview}
        skeleton={<Skeleton rows={3} height={152} />}
        empty={isSeeking ? <NoGroups isFiltered={hasGroups} /> : null}
        renderItem={({ item: group }) => (
          <GroupCard
            group={group}
            onPress={() =>
              navigation.navigate('GroupDetail', { groupId: group.id })
            }
          />
        )}
        ListFooterComponent={isSeeking ? <WatchButton event={event} /> : null}
        ListFooterComponentStyle={styles.below}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  overview: { gap: SPACING.xs, paddingBottom: SPACING.s },
  below: { marginTop: SPACING.m },
});
