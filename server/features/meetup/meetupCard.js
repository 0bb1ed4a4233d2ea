import {
  ARRIVAL_OPENS_HOURS,
  isArrivalOpen,
  meetSpotInput,
  spotMeInput,
} from '@genchi/domain/chat';
import { Refusal } from '@genchi/domain/errors';
import { parseInput } from '@genchi/domain/fields';
import { inTransaction } from '../../platform/database.js';
import { announceChange } from '../../platform/live.js';
import {
  audienceOf,
  EXPIRES_AT,
  isVisibleTo,
  readableChannels,
} from '../chat/access.js';
import { findChannel } from '../chat/channels.js';
import { postSystemMessage } from '../chat/systemMessages.js';
import { notify } from '../notices/notify.js';

const READ = `
  SELECT id AS group_id, title AS event_title, venue_name, meet_at, meet_spot, status,
    is_read_only, expires_at,
    (SELECT json_agg(member ORDER BY joined_at) FROM (
       SELECT people.*, joined_at, people.id = channel.starter_id AS "isStarter",
         coalesce(spot_me, '') AS "spotMe",
         CASE WHEN arrival_for = channel.meet_at THEN arrival END AS arrival
       FROM memberships JOIN people ON people.id = memberships.user_id
       LEFT JOIN meetup_seats ON meetup_seats.membership_id = memberships.id
       WHERE group_id = $2 AND state = 'joined' AND ${isVisibleTo('$1', 'people.id')}) member) AS members
  FROM ${readableChannels('$1', '$3')} channel WHERE id = $2`;

const AUDIENCE = `SELECT id FROM ${audienceOf('$1', '$2')} audience`;

export const readMeetup = async ({ db, clock }, userId, groupId) => {
  const meetup = await db.one(READ, [userId, groupId, clock.now()]);
  if (!meetup) {
    throw new Refusal('not_found');
  }
  return meetup;
};

const listAudience = async ({ db }, groupId, aboutUserId) =>
  (await db.all(AUDIENCE, [groupId, aboutUserId])).map(reader => reader.id);

/** Wraps `change(tx, channel, userId, input)` for a member of a live group, and replies with the card. */
const changingMeetup = change => (services, userId, groupId, input) =>
  inTransaction(services, async tx => {
    // Leaving and closing take this lock too, so the answer below holds until the commit.
    await tx.db.run('SELECT FROM groups WHERE id = $1 FOR NO KEY UPDATE', [
      groupId,
    ]);
    const channel = await findChannel(tx, userId, groupId);
    if (channel.isReadOnly) {
      throw new Refusal('chat_read_only');
    }
    await change(tx, channel, userId, input);
    return readMeetup(tx, userId, groupId);
  });

export const setSpotMe = changingMeetup(async (tx, channel, userId, input) => {
  await tx.db.run(
    `INSERT INTO meetup_seats (membership_id, spot_me) VALUES ($1, $2)
     ON CONFLICT (membership_id) DO UPDATE SET spot_me = $2`,
    [channel.membershipId, parseInput(spotMeInput, input).spotMe],
  );
  // Apps renew their offline copy of the card whenever they fetch their channels.
  announceChange(tx, await listAudience(tx, channel.id, userId), [
    'meetup',
    'channels',
  ]);
});

export const setArrival = changingMeetup(
  async (tx, channel, userId, { arrival }) => {
    if (!isArrivalOpen(channel.meetAt, tx.clock.now())) {
      throw new Refusal('arrival_too_early', {
        values: { hours: ARRIVAL_OPENS_HOURS },
      });
    }
    const isNews = await tx.db.run(
      `INSERT INTO meetup_seats AS old (membership_id, arrival, arrival_for) VALUES ($1, $2, $3)
       ON CONFLICT (membership_id) DO UPDATE SET arrival = $2, arrival_for = $3
       WHERE (old.arrival, old.arrival_for) IS DISTINCT FROM ($2, $3)`,
      [channel.membershipId, arrival, channel.meetAt],
    );
    if (isNews) {
      await postSystemMessage(tx, channel.id, arrival, { userId });
    }
  },
);

export const changeSpot = changingMeetup(async (tx, channel, userId, input) => {
  if (channel.starterId !== userId) {
    throw new Refusal('not_starter');
  }
  const { meetSpot } = parseInput(meetSpotInput, input);
  if (meetSpot === channel.meetSpot) {
    return;
  }
  const groupId = channel.id;
  await tx.db.run('UPDATE groups SET meet_spot = $2 WHERE id = $1', [
    groupId,
    meetSpot,
  ]);
  // It names nobody, so that a member who has blocked the starter still learns where to go.
  await postSystemMessage(tx, groupId, 'spot_changed', {
    values: { meetSpot },
  });
  const memberIds = await listAudience(tx, groupId, null);
  await notify(
    tx,
    memberIds.filter(id => id !== userId),
    'spot_changed',
    { groupId, eventTitle: channel.title, meetAt: channel.meetAt },
  );
  announceChange(tx, memberIds, ['group', 'myGroups']);
});

export const purgeMeetups = ({ db, clock }) =>
  db.run(
    `DELETE FROM meetup_seats USING memberships
     JOIN groups ON groups.id = memberships.group_id JOIN events ON events.id = groups.event_id
     WHERE memberships.id = membership_id AND (state <> 'joined' OR ${EXPIRES_AT} <= $1)`,
    [clock.now()],
  );
