import { Refusal } from '@genchi/domain/errors';

/** Counts one use of `key` across every server process, and refuses past `max` in a window. */
export const limitRate = async ({ db, clock }, key, { max, windowMs }) => {
  const now = clock.now();
  const { hits } = await db.one(
    `INSERT INTO rate_limits AS old (key, hits, resets_at) VALUES ($1, 1, $3)
     ON CONFLICT (key) DO UPDATE SET
       hits = CASE WHEN old.resets_at <= $2 THEN 1 ELSE old.hits + 1 END,
       resets_at = CASE WHEN old.resets_at <= $2 THEN $3 ELSE old.resets_at END
     RETURNING hits`,
    [key, now, new Date(now.getTime() + windowMs)],
  );
  if (hits > max) {
    throw new Refusal('rate_limited');
  }
};

export const purgeRateLimits = ({ db, clock }) =>
  db.run('DELETE FROM rate_limits WHERE resets_at <= $1', [clock.now()]);
