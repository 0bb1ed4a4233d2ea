import { nanoid } from 'nanoid/non-secure';
import { createStoredStore } from '../../../store/createStoredStore';

/** By channel: the composer's `text`, and the `attempt` to send it that has not been seen to arrive. */
export const useDraftStore = createStoredStore(
  { name: 'chatDrafts', version: 1 },
  () => ({ drafts: {} }),
);

const draftOf = channelId => useDraftStore.getState().drafts[channelId] ?? {};

const editDraft = (channelId, changes) =>
  useDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [channelId]: { ...drafts[channelId], ...changes } },
  }));

export const typeDraft = (channelId, text) => editDraft(channelId, { text });

/** What to send. The same text keeps its client id, so that a retry cannot double the message. */
export const beginAttempt = channelId => {
  const { text, attempt } = draftOf(channelId);
  if (attempt?.text !== text) {
    editDraft(channelId, { attempt: { text, clientId: nanoid() } });
  }
  return draftOf(channelId).attempt;
};

/** Takes the sent text out of the composer if it is among `messages`, keeping whatever was typed after it. */
export const settleAttempt = (channelId, messages) => {
  const { text, attempt } = draftOf(channelId);
  if (
    attempt &&
    messages.some(message => message.clientId === attempt.clientId)
  ) {
    editDraft(channelId, {
      text: text.startsWith(attempt.text)
        ? text.slice(attempt.text.length)
        : text,
      attempt: null,
    });
  }
};

export const keepDraftsOf = channelIds =>
  useDraftStore.setState(({ drafts }) => ({
    drafts: Object.fromEntries(
      Object.entries(drafts).filter(([id]) => channelIds.includes(id)),
    ),
  }));
