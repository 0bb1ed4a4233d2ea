import { inJapan, JAPAN_ZONE } from '@genchi/domain/time';
import { inTransaction } from '../../platform/database.js';
import { notify } from '../notices/notify.js';

const CIVIL_HOURS = { from: 9, until: 21 };
const MEMBERS_PER_BATCH = 500;

// Whoever joins on the day itself needs no reminding.
const CLAIM = `
  WITH due AS (
    SELECT memberships.id, user_id, group_id, groups.event_id, meet_at
    FROM groups
    JOIN memberships ON memberships.group_id = groups.id AND state = 'joined'
    LEFT JOIN meetup_seats ON membership_id = memberships.id
    WHERE status IN ('confirmed', 'full') AND meet_at > $1 AND meet_at <= $2
      AND reminded_for IS DISTINCT FROM meet_at AND joined_at < date_trunc('day', meet_at, '${JAPAN_ZONE}')
    ORDER BY meet_at, group_id, memberships.id LIMIT ${MEMBERS_PER_BATCH}),
  claimed AS (
    INSERT INTO meetup_seats AS old (membership_id, reminded_for) SELECT id, meet_at FROM due
    ON CONFLICT (membership_id) DO UPDATE SET reminded_for = excluded.reminded_for
    WHERE old.reminded_for IS DISTINCT FROM excluded.reminded_for
    RETURNING membership_id AS id)
  SELECT group_id, meet_at, title AS event_title, venue_name, array_agg(user_id) AS member_ids
  FROM claimed JOIN due USING (id) JOIN events ON events.id = event_id
  GROUP BY group_id, meet_at, events.id`;

/** Reminds confirmed groups on the morning of the day before, or at the first civil hour after that. */
export const sendReminders = async services => {
  const now = inJapan(services.clock.now());
  if (now.hour() < CIVIL_HOURS.from || now.hour() >= CIVIL_HOURS.until) {
    return;
  }
  const endOfTomorrow = now.clone().add(1, 'day').endOf('day');
  const sentAny = await inTransaction(services, async tx => {
    const groups = await tx.db.all(CLAIM, [
      now.toDate(),
      endOfTomorrow.toDate(),
    ]);
    for (const { memberIds, ...details } of groups) {
      await notify(tx, memberIds, 'meetup_reminder', details);
    }
    return groups.length > 0;
  });
  if (sentAny) {
    await sendReminders(services);
  }
};
