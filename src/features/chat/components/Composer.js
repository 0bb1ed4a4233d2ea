import { TEXT_LIMITS } from '@genchi/domain/limits';
import { cleanText, countCharacters, textProblem } from '@genchi/domain/text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { Icon, Tappable, Text } from '../../../components/common';
import { GUTTER, SPACING, TOUCH_TARGET, TYPE } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useOnline } from '../../../hooks/useOnline';
import { makeStyles, useTheme } from '../../../hooks/useTheme';
import { useWording } from '../../../hooks/useWording';
import { postMessage } from '../../../services/chat';
import { useSocketStatus } from '../../../store/useSocketStore';
import { receiveMessage } from '../chatCache';
import {
  beginAttempt,
  settleAttempt,
  typeDraft,
  useDraftStore,
} from '../store/useDraftStore';

const LIMIT = TEXT_LIMITS.message;
const NO_DRAFT = { text: '' };

const sendDraft = async channelId => {
  const message = await postMessage(channelId, beginAttempt(channelId));
  receiveMessage(message);
  settleAttempt(channelId, [message]);
};

/** Text leaves the box only once the server has it. Nothing is sent later by itself. */
export const Composer = ({ channelId, onSent }) => {
  const { t } = useTranslation('chat');
  const { errorText } = useWording();
  const { colors } = useTheme();
  const styles = useStyles();
  const online = useOnline();
  const isConnected = useSocketStatus() === 'connected' && online;
  const { text, attempt } = useDraftStore(
    ({ drafts }) => drafts[channelId] ?? NO_DRAFT,
  );
  // The failure shows above the box, where a toast would cover the text.
  const send = useAction(sendDraft, { onSuccess: onSent, onError: () => {} });

  const cleaned = cleanText(text, LIMIT);
  const problem = textProblem(cleaned, LIMIT);
  const canSend = isConnected && !problem;
  const warning =
    problem === 'too_long'
      ? t('tooLong', { length: countCharacters(cleaned), max: LIMIT.max })
      : attempt &&
        send.error &&
        t('notSent', { reason: errorText(send.error) });

  return (
    <View style={styles.composer}>
      {Boolean(warning) && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {warning}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.pill}>
          {/* An unseen copy of the text sizes the pill, so that it shrinks again when the text is sent. */}
          <Text
            aria-hidden
            style={[styles.words, styles.sizer]}
          >{`${text}\u200b`}</Text>
          <TextInput
            multiline
            aria-label={t('message')}
            placeholder={t('placeholder')}
            placeholderTextColor={colors.secondary}
            selectionColor={colors.decoration}
            maxFontSizeMultiplier={2}
            value={text}
            onChangeText={typed => typeDraft(channelId, typed)}
            style={[StyleSheet.absoluteFill, styles.words, styles.input]}
          />
        </View>
        <Tappable
          aria-label={t('send')}
          aria-busy={send.busy}
          disabled={!canSend || send.busy}
          onPress={() => send.run(channelId)}
          style={[styles.send, canSend && styles.ready]}
        >
          {send.busy ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon
              name="arrow-up"
              size={22}
              color={canSend ? 'onAccent' : 'inputBorder'}
            />
          )}
        </Tappable>
      </View>
    </View>
  );
};

const ROUND = TOUCH_TARGET / 2;

const useStyles = makeStyles(({ colors }) => ({
  composer: {
    gap: SPACING.xs,
    paddingHorizontal: GUTTER.list,
    paddingVertical: SPACING.s,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.s },
  pill: { flex: 1, borderRadius: ROUND, backgroundColor: colors.fill },
  words: {
    ...TYPE.body,
    paddingHorizontal: SPACING.m,
    paddingTop: 10,
    paddingBottom: 10,
  },
  sizer: { maxHeight: 116, overflow: 'hidden', opacity: 0 },
  input: {
    borderRadius: ROUND,
    color: colors.text,
    textAlignVertical: 'top',
    outlineColor: colors.accent,
  },
  send: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ROUND,
    backgroundColor: colors.fill,
  },
  ready: { backgroundColor: colors.accentFill },
}));
