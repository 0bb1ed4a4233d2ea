import { ARRIVAL_OPENS_HOURS, isArrivalOpen } from '@genchi/domain/chat';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Header,
  QueryView,
  Screen,
  Text,
} from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useMe } from '../../../hooks/useMe';
import { useNow } from '../../../hooks/useNow';
import { meetupQuery } from '../../../services/meetup';
import { ChatGone } from '../../chat/components/ChatGone';
import { AddToCalendarButton } from '../components/AddToCalendarButton';
import { ArrivalButtons } from '../components/ArrivalButtons';
import { MeetSpotSheet, SpotMeSheet } from '../components/LineSheets';
import { MeetTime } from '../components/MeetTime';
import { SpotMeRow } from '../components/SpotMeRow';

const Label = props => (
  <Text variant="captionBold" color="secondary" {...props} />
);

const EditButton = ({ meetup, title, sheet: EditSheet }) => {
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="create-outline"
        title={title}
        onPress={() => setEditing(true)}
      />
      <EditSheet
        meetup={meetup}
        visible={isEditing}
        onClose={() => setEditing(false)}
      />
    </>
  );
};

const Plan = ({ meetup }) => {
  const { t } = useTranslation('meetup');
  const myId = useMe().id;
  const isLive = !meetup.isReadOnly;
  const isStarter = meetup.members.some(
    member => member.isStarter && member.id === myId,
  );
  return (
    <>
      <Card style={styles.card}>
        <View>
          <Label>{t('meetAt')}</Label>
          <MeetTime meetup={meetup} variant="headline" />
        </View>
        <View>
          <Label>{t('meetSpot.label')}</Label>
          <Text selectable variant="heading">
            {meetup.meetSpot}
          </Text>
          <Text variant="small" color="secondary">
            {meetup.venueName}
          </Text>
        </View>
        {isLive && (
          <View style={styles.actions}>
            {isStarter && (
              <EditButton
                meetup={meetup}
                title={t('meetSpot.title')}
                sheet={MeetSpotSheet}
              />
            )}
            <AddToCalendarButton groupId={meetup.groupId} />
          </View>
        )}
      </Card>
      <Card style={styles.card}>
        <Label role="heading">{t('whoToLookFor')}</Label>
        {meetup.members.map(member => (
          <SpotMeRow key={member.id} member={member} />
        ))}
        {isLive && (
          <EditButton
            meetup={meetup}
            title={t('spotMe.edit')}
            sheet={SpotMeSheet}
          />
        )}
      </Card>
    </>
  );
};

const Arrival = ({ meetup }) => {
  const { t } = useTranslation('meetup');
  return isArrivalOpen(meetup.meetAt, useNow()) ? (
    <ArrivalButtons meetup={meetup} />
  ) : (
    <Text variant="caption" color="secondary" center>
      {t('arrivalOpens', { hours: ARRIVAL_OPENS_HOURS })}
    </Text>
  );
};

export const MeetupScreen = ({ route }) => {
  const { t } = useTranslation('meetup');
  const query = useQuery(meetupQuery(route.params.groupId));
  const meetup = query.data;
  return (
    <Screen
      scroll
      ground="wash"
      header={<Header title={t('title')} subtitle={meetup?.eventTitle} />}
      footer={meetup && !meetup.isReadOnly && <Arrival meetup={meetup} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {() => (meetup ? <Plan meetup={meetup} /> : <ChatGone />)}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.m },
  actions: { gap: SPACING.s },
});
