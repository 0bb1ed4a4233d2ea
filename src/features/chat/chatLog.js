import { MAX_UNREAD_COUNT, MEETUP_MESSAGE_KINDS } from '@genchi/domain/chat';

// A log is one chat as this phone holds it, oldest message first. Blocks leave gaps in the seqs that a
// reader sees, so a gap proves nothing: `syncedSeq` is how far the log is known to be complete.

/** Who sent a message, or whom it is about. */
export const subjectOf = message => message.senderId ?? message.system?.userId;

const merge = (log, messages, people) => {
  const bySeq = new Map(
    [...log.messages, ...messages].map(message => [message.seq, message]),
  );
  let { syncedSeq } = log;
  while (bySeq.has(syncedSeq + 1)) {
    syncedSeq += 1;
  }
  return {
    ...log,
    syncedSeq,
    messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq),
    people: {
      ...log.people,
      ...Object.fromEntries(people.map(person => [person.id, person])),
    },
  };
};

/** Adds a page that reaches the channel's end. */
export const withLatest = (
  log,
  { items, people, lastSeq, revision, isReadOnly, expiresAt },
) =>
  merge(
    { ...log, syncedSeq: lastSeq, revision, isReadOnly, expiresAt },
    items,
    people,
  );

export const withOlder = (log, { items, people, nextCursor }) => {
  const merged = merge(log, items, people);
  return nextCursor ? merged : { ...merged, firstSeq: merged.messages[0]?.seq };
};

export const startLog = page =>
  withOlder(withLatest({ messages: [] }, page), page);

export const withMessage = (log, { person, ...message }) =>
  merge(log, [message], person ? [person] : []);

export const newestSeq = log => log.messages.at(-1)?.seq ?? 0;

// Not a flag, since the saved copy loses its oldest messages.
export const hasOlder = log => log.messages[0]?.seq !== log.firstSeq;

export const mayHaveMissed = log => newestSeq(log) > log.syncedSeq;

/** A channel's summary once a live message has arrived. */
export const summaryWith = (channel, message, myId) => {
  if (channel.id !== message.channelId || message.seq <= channel.lastSeq) {
    return channel;
  }
  const isNews =
    subjectOf(message) !== myId &&
    (!message.system || MEETUP_MESSAGE_KINDS.includes(message.system.kind));
  return {
    ...channel,
    lastSeq: message.seq,
    lastMessage: message,
    unreadCount: Math.min(
      channel.unreadCount + Number(isNews),
      MAX_UNREAD_COUNT,
    ),
  };
};
