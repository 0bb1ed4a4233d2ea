import { japanDay, MINUTE } from '@genchi/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Icon,
  Section,
  Tag,
  Tappable,
  Text,
} from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { useWording } from '../../../hooks/useWording';
import { EventSummaryRow } from '../../events/components/EventSummaryRow';
import { GroupHeading } from './GroupHeading';
import { Seats } from './Seats';

const ChatPreview = ({
  channel: { preview, sentAt, unreadCount },
  onPress,
}) => {
  const { t } = useTranslation('groups');
  const { dateText } = useWording();
  const isToday = japanDay(sentAt) === japanDay(useNow(MINUTE));
  const label = t('mine.chat', { preview });
  return (
    <Tappable
      aria-label={
        unreadCount
          ? t('common:withUnread', { label, unread: unreadCount })
          : label
      }
      onPress={onPress}
      style={styles.chat}
    >
      <Icon name="chatbubbles-outline" color="accent" />
      <Text
        variant={unreadCount ? 'smallBold' : 'small'}
        color={unreadCount ? 'text' : 'secondary'}
        numberOfLines={1}
        style={styles.preview}
      >
        {preview}
      </Text>
      <Text variant="caption" color="secondary">
        {dateText(sentAt, isToday ? 'time' : 'shortDate')}
      </Text>
      <Badge count={unreadCount} />
    </Tappable>
  );
};

export const MyGroupCard = ({ group, channel }) => {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const opening = screen => () =>
    navigation.navigate(screen, { groupId: group.id });
  return (
    <Section>
      <Tappable onPress={opening('GroupDetail')} style={styles.group}>
        <GroupHeading group={group} />
        <EventSummaryRow event={group.event} />
        <Seats group={group} />
        {group.seat.payBy && (
          <Tag
            tone="warning"
            icon="alert-circle"
            label={t('payments:history.standings.failed.label')}
          />
        )}
      </Tappable>
      {channel && <ChatPreview channel={channel} onPress={opening('Chat')} />}
    </Section>
  );
};

const styles = StyleSheet.create({
  group: { gap: 12, padding: SPACING.m },
  chat: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
  },
  preview: { flex: 1 },
});
