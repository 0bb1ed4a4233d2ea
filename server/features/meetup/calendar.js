import { timingSafeEqual } from 'node:crypto';
import { Refusal } from '@genchi/domain/errors';
import { HOUR, MINUTE } from '@genchi/domain/time';
import { createEvent } from 'ics';
import { keyedHash } from '../../platform/keyedHash.js';
import { findChannel } from '../chat/channels.js';

const LINK_LIFETIME = 10 * MINUTE;
const SHORTEST_ENTRY = HOUR;

const WORDING = {
  ja: ({ title, meetSpot }) => ({
    title: `【集合】${title}`,
    description: `集合場所：${meetSpot}\n最新の情報はGenchiアプリでご確認ください。`,
  }),
  en: ({ title, meetSpot }) => ({
    title: `Meetup: ${title}`,
    description: `Meeting spot: ${meetSpot}\nOpen the Genchi app for the latest.`,
  }),
};

const sign = (services, groupId, { user, expires }) =>
  keyedHash(services, 'calendar', `${groupId} ${user} ${expires}`);

/** The phone hands the address to its browser, which has no session, so the link carries its own proof. */
export const createCalendarLink = async (services, userId, groupId) => {
  await findChannel(services, userId, groupId);
  const claim = {
    user: userId,
    expires: services.clock.now().getTime() + LINK_LIFETIME,
  };
  const signature = sign(services, groupId, claim).toString('hex');
  return {
    path: `/calendar/${groupId}?${new URLSearchParams({ ...claim, signature })}`,
  };
};

const entryEnd = ({ part, meetAt, startsAt, endsAt }) =>
  Math.max(
    meetAt.getTime() + SHORTEST_ENTRY,
    part === 'before' ? startsAt : endsAt,
  );

export const writeCalendar = async (services, groupId, link) => {
  const now = services.clock.now();
  const isSigned = timingSafeEqual(
    Buffer.from(link.signature, 'hex'),
    sign(services, groupId, link),
  );
  if (!isSigned || link.expires <= now) {
    throw new Refusal('not_found');
  }
  const meetup = await findChannel(services, link.user, groupId);
  const { language } = await services.db.one(
    'SELECT language FROM users WHERE id = $1',
    [link.user],
  );
  const { error, value } = createEvent({
    ...WORDING[language](meetup),
    productId: 'Genchi',
    uid: `${groupId}@genchi`,
    timestamp: now.getTime(),
    start: meetup.meetAt.getTime(),
    end: entryEnd(meetup),
    location: meetup.venueName,
    alarms: [
      {
        action: 'display',
        description: 'Genchi',
        trigger: { hours: 1, before: true },
      },
    ],
  });
  if (error) {
    throw error;
  }
  return value;
};
