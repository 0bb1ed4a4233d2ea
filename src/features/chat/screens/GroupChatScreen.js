import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Header,
  IconButton,
  QueryView,
  Screen,
  Skeleton,
} from '../../../components/common';
import { GUTTER } from '../../../constants/theme';
import { useOnline } from '../../../hooks/useOnline';
import { useWording } from '../../../hooks/useWording';
import { meetupQuery } from '../../../services/meetup';
import { useSocketStatus } from '../../../store/useSocketStore';
import { MeetupCard } from '../../meetup/components/MeetupCard';
import { ChatGone } from '../components/ChatGone';
import { Composer } from '../components/Composer';
import { Transcript } from '../components/Transcript';
import { useChat } from '../hooks/useChat';

export const GroupChatScreen = ({ navigation, route }) => {
  const { groupId } = route.params;
  const { t } = useTranslation('chat');
  const { dateText } = useWording();
  const online = useOnline();
  const socketStatus = useSocketStatus();
  const chat = useChat(groupId);
  const { data: meetup } = useQuery(meetupQuery(groupId));
  const transcript = useRef(null);

  const renderChat = log => (
    <>
      {meetup && <MeetupCard meetup={meetup} />}
      <Transcript ref={transcript} groupId={groupId} log={log} />
      {log.isReadOnly || meetup?.isReadOnly ? (
        <Banner
          tone="neutral"
          icon="lock-closed"
          text={t('readOnly', {
            date: dateText((meetup ?? log).expiresAt, 'date'),
          })}
          style={styles.inset}
        />
      ) : (
        <Composer
          channelId={groupId}
          onSent={() => transcript.current?.showNewest()}
        />
      )}
    </>
  );

  return (
    <Screen
      key={groupId}
      header={
        <Header
          title={meetup?.eventTitle ?? t('title')}
          subtitle={meetup?.venueName}
          right={
            meetup && (
              <IconButton
                icon="people-outline"
                label={t('openGroup')}
                onPress={() =>
                  navigation.navigate('GroupDetail', { groupId }, { pop: true })
                }
              />
            )
          }
        />
      }
    >
      {online && socketStatus !== 'connected' && (
        <Banner
          strip
          role="alert"
          icon="sync"
          text={t(`connection.${socketStatus}`)}
        />
      )}
      <QueryView query={chat} skeleton={<Skeleton style={styles.inset} />}>
        {log => (log ? renderChat(log) : <ChatGone />)}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({ inset: { margin: GUTTER.list } });
