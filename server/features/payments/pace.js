import { setTimeout as sleep } from 'node:timers/promises';

const SLOW_ANSWER_MS = 200;
const ANSWERS_REMEMBERED = 5;

let latestAnswerTimes = [];

/** Makes a provider call, noting how long its answer took. */
export const timeAnswer = async call => {
  const askedAt = performance.now();
  const answer = await call();
  latestAnswerTimes = [...latestAnswerTimes, performance.now() - askedAt].slice(
    -ANSWERS_REMEMBERED,
  );
  return answer;
};

/** Whether a member would notice waiting for one more call. A single late answer does not count. */
export const isProviderSlow = () =>
  latestAnswerTimes.length === ANSWERS_REMEMBERED &&
  latestAnswerTimes.every(ms => ms > SLOW_ANSWER_MS);

/**
 * Spaces out the provider calls that jobs make, across every server, so that a cancelled dome show
 * leaves room under the provider's rate limit for members who are joining. It runs on real time.
 */
export const awaitProviderTurn = async ({ db, payments }) => {
  const { waitMs } = await db.one(
    `INSERT INTO provider_pace AS pace (turn_at) VALUES (clock_timestamp())
     ON CONFLICT (is_only_row) DO UPDATE
       SET turn_at = greatest(pace.turn_at + make_interval(secs => $1), clock_timestamp())
     RETURNING (extract(epoch FROM turn_at - clock_timestamp()) * 1000)::integer AS wait_ms`,
    [1 / payments.callsPerSecond],
  );
  if (waitMs > 0) {
    await sleep(waitMs);
  }
};
