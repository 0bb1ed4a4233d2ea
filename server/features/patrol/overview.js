import { DAY, japanDay, startOfJapanDay } from '@genchi/domain/time';

const CHART_DAYS = 30;

const countOnDay = (column, condition = 'true') =>
  `(SELECT count(*) FROM groups
    WHERE ${column} >= day_start AND ${column} < day_start + interval '24 hours' AND ${condition})`;

export const readOverview = async ({ db, clock }, operatorId) => {
  const today = startOfJapanDay(japanDay(clock.now()));
  const { days, ...attention } = await db.one(
    `SELECT count(*) AS open_cases, count(*) FILTER (WHERE flagged) AS flagged_cases,
       min(waiting_since) AS oldest_case_at,
       (SELECT count(*) FROM payments WHERE attention IS NOT NULL) AS payments_needing_attention,
       (SELECT count(DISTINCT wish_key) FROM listing_requests WHERE state = 'open') AS listing_requests,
       ARRAY(
         SELECT json_build_object('startsAt', day_start,
           'started', ${countOnDay('created_at')},
           'confirmed', ${countOnDay('confirmed_at')},
           'cancelled', ${countOnDay('closed_at', "status = 'cancelled'")})
         FROM generate_series($2::timestamptz, $3, interval '24 hours') day_start ORDER BY day_start
       ) AS days
     FROM cases WHERE user_id <> $1`,
    [operatorId, new Date(today - (CHART_DAYS - 1) * DAY), today],
  );
  return {
    ...attention,
    days: days.map(counts => ({ ...counts, day: japanDay(counts.startsAt) })),
  };
};
