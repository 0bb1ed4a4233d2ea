/** `userId` is the member it is about; their name is looked up on reading, never stored. */
export const postSystemMessage = (
  { db, clock },
  groupId,
  kind,
  { userId, values = {} } = {},
) =>
  db.run(
    `WITH channel AS (
       INSERT INTO channels (id, last_seq) VALUES ($1, 1)
       ON CONFLICT (id) DO UPDATE SET last_seq = channels.last_seq + 1 RETURNING id, last_seq)
     INSERT INTO messages (channel_id, seq, kind, user_id, system_kind, system_values, sent_at)
     SELECT id, last_seq, 'system', $2, $3, $4, $5 FROM channel`,
    [groupId, userId, kind, values, clock.now()],
  );
