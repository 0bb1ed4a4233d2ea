import {
  DAY,
  JAPAN_ZONE,
  japanDay,
  startOfJapanDay,
} from '@genchi/domain/time';

const CHART_DAYS = 30;

const countOnDay = (column, condition = 'true') =>
  `(SELECT count(*) FROM groups
    WHERE ${column} >= day_start AND ${column} < day_start + interval '24 hours' AND ${condition})`;

// A day is kept an hour after it ends, when no transaction can still add to it.
const DAYS = `
  WITH counted AS (
    SELECT day_start AS starts_at, ${countOnDay('created_at')} AS started,
      ${countOnDay('confirmed_at')} AS confirmed, ${countOnDay('closed_at', "status = 'cancelled'")} AS cancelled
    FROM generate_series($1::timestamptz, $2, interval '24 hours') day_start
    WHERE day_start NOT IN (SELECT starts_at FROM group_days WHERE starts_at >= $1)),
  kept AS (
    INSERT INTO group_days SELECT * FROM counted WHERE starts_at + interval '25 hours' <= $2
    ON CONFLICT DO NOTHING)
  SELECT (starts_at AT TIME ZONE '${JAPAN_ZONE}')::date AS day, started, confirmed, cancelled
  FROM (TABLE counted UNION ALL SELECT * FROM group_days WHERE starts_at BETWEEN $1 AND $2) days
  ORDER BY day`;

const WAITING = `
  SELECT count(*) AS open_cases, count(*) FILTER (WHERE flagged) AS flagged_cases,
    min(waiting_since) AS oldest_case_at,
    (SELECT count(*) FROM payments WHERE attention_at IS NOT NULL) AS payments_needing_attention,
    (SELECT count(DISTINCT wish_key) FROM listing_requests WHERE state = 'open') AS listing_requests
  FROM cases WHERE user_id <> $1`;

export const readOverview = async ({ db, clock }, operatorId) => {
  const now = clock.now();
  const firstDay = startOfJapanDay(japanDay(now - (CHART_DAYS - 1) * DAY));
  const [waiting, days] = await Promise.all([
    db.one(WAITING, [operatorId]),
    db.all(DAYS, [firstDay, now]),
  ]);
  return { ...waiting, days };
};
