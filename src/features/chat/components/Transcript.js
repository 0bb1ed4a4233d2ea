import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button, IconButton, Text } from '../../../components/common';
import { GUTTER, RADIUS, SPACING } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { makeStyles } from '../../../hooks/useTheme';
import { openReport } from '../../safety/store/useReportStore';
import { loadOlder } from '../chatCache';
import { hasOlder, newestSeq, subjectOf } from '../chatLog';
import { MessageRow } from './MessageRow';

// As a share of the list's height: this close to the end, new messages are followed.
const NEAR_END = 0.3;
const FOLLOW_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  // During an animated scroll, a second message would find the list away from its end.
  animateAutoScrollToBottom: false,
};

const keyOf = message => message.id;
const kindOf = message => message.kind;

/** A chat's messages. Its ref has `showNewest()`. */
export const Transcript = ({ ref, groupId, log }) => {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const online = useOnline();
  const myId = useMe().id;
  const list = useRef(null);
  const older = useAction(() => loadOlder(groupId));
  const [scrolledAwayAt, setScrolledAwayAt] = useState(null);
  const { messages, people } = log;

  const showNewest = () => list.current?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({ showNewest }));

  const trackScroll = ({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) => {
    const isAway =
      contentSize.height - contentOffset.y >
      layoutMeasurement.height * (1 + NEAR_END);
    setScrolledAwayAt(seq => (isAway ? (seq ?? newestSeq(log)) : null));
  };

  const openMember = useCallback(
    person => navigation.navigate('MemberCard', { userId: person.id, groupId }),
    [navigation, groupId],
  );
  const report = useCallback(
    (message, target) => openReport({ target, groupId, messageId: message.id }),
    [groupId],
  );
  const renderRow = ({ item, index }) => (
    <MessageRow
      message={item}
      previous={messages[index - 1]}
      next={messages[index + 1]}
      person={people[subjectOf(item)]}
      isMine={item.senderId === myId}
      onOpenMember={openMember}
      onReport={report}
    />
  );

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        testID="transcript"
        tabIndex={0}
        data={messages}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={FOLLOW_NEWEST}
        onStartReached={() =>
          hasOlder(log) && online && !older.error && older.run()
        }
        onStartReachedThreshold={0.5}
        onScroll={trackScroll}
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.top}>
            {hasOlder(log) ? (
              <Button
                compact
                variant="text"
                title={t('older')}
                busy={older.busy}
                disabled={!online}
                onPress={older.run}
              />
            ) : (
              <Text variant="caption" color="secondary" center>
                {t('houseRules')}
              </Text>
            )}
          </View>
        }
        ListFooterComponent={<View style={styles.foot} />}
      />
      {scrolledAwayAt !== null && (
        <IconButton
          icon="arrow-down"
          label={t('newest')}
          badge={
            messages.filter(message => message.seq > scrolledAwayAt).length
          }
          onPress={showNewest}
          style={styles.jump}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, shadows }) => ({
  frame: { flex: 1, borderTopWidth: 1, borderTopColor: colors.hairline },
  top: {
    minHeight: 72,
    justifyContent: 'center',
    paddingHorizontal: SPACING.l,
    paddingTop: SPACING.s,
  },
  foot: { height: 12 },
  jump: {
    position: 'absolute',
    right: GUTTER.list,
    bottom: 12,
    borderRadius: RADIUS.pill,
    ...shadows.card,
  },
}));
