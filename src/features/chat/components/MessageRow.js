import { japanDay, MINUTE } from '@genchi/domain/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Tappable, Text } from '../../../components/common';
import { GUTTER, SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useWording } from '../../../hooks/useWording';
import { useMessageWording } from '../hooks/useMessageWording';
import { DayDivider } from './DayDivider';
import { SpeechBubble } from './SpeechBubble';
import { SystemLine } from './SystemLine';

const RUN_GAP = 5 * MINUTE;

const isSameDay = (earlier, later) =>
  japanDay(earlier.sentAt) === japanDay(later.sentAt);

/** A run is one person's messages close together. It has one name above and one time below. */
const isOneRun = (earlier, later) =>
  earlier?.senderId === later?.senderId &&
  Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < RUN_GAP &&
  isSameDay(earlier, later);

const Said = ({
  message,
  previous,
  next,
  person,
  isMine,
  onOpenMember,
  onReport,
}) => {
  const { t } = useTranslation('chat');
  const { dateText } = useWording();
  const name = useMessageWording().nameText(person);
  const startsRun = !isOneRun(previous, message);
  const isIntroduced = startsRun && !isMine;

  return (
    <View
      style={[
        styles.said,
        startsRun && styles.startOfRun,
        isMine && styles.mine,
      ]}
    >
      {!isMine && (
        <View style={styles.portrait}>
          {isIntroduced && (
            <Tappable
              aria-label={t('openProfile', { name })}
              disabled={!person?.nickname}
              onPress={() => onOpenMember(person)}
            >
              <Avatar person={person} size={36} />
            </Tappable>
          )}
        </View>
      )}
      <View style={[styles.column, isMine && styles.myColumn]}>
        {isIntroduced && (
          <Text
            aria-hidden
            variant="captionBold"
            color="secondary"
            numberOfLines={1}
            style={styles.note}
          >
            {name}
          </Text>
        )}
        <SpeechBubble
          message={message}
          name={name}
          isMine={isMine}
          onReport={() => onReport(message, person)}
        />
        {!isOneRun(message, next) && (
          <Text variant="caption" color="secondary" style={styles.note}>
            {dateText(message.sentAt, 'time')}
          </Text>
        )}
      </View>
    </View>
  );
};

export const MessageRow = memo(props => {
  const { message, previous, person } = props;
  return (
    <View testID="message-row" style={styles.row}>
      {!(previous && isSameDay(previous, message)) && (
        <DayDivider instant={message.sentAt} />
      )}
      {message.system ? (
        <SystemLine message={message} person={person} />
      ) : (
        <Said {...props} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER.list },
  said: { flexDirection: 'row', paddingTop: 3 },
  startOfRun: { paddingTop: SPACING.s },
  mine: { justifyContent: 'flex-end' },
  portrait: { width: TOUCH_TARGET },
  column: { maxWidth: '80%', alignItems: 'flex-start', gap: 2 },
  myColumn: { alignItems: 'flex-end' },
  note: { maxWidth: '100%', paddingHorizontal: 2 },
});
