import { DAY, HOUR } from '@genchi/domain/time';
import { ME } from '../support/render';

export const REN = {
  id: 'ren',
  nickname: 'Ren',
  avatarUrl: null,
  avatarPreset: 1,
};

const fromNow = ms => new Date(Date.now() + ms).toISOString();
const channelState = () => ({
  revision: 'a',
  isReadOnly: false,
  expiresAt: fromNow(20 * DAY),
});

export const said = (seq, text, changes) => ({
  id: `m${seq}`,
  channelId: 'g1',
  seq,
  kind: 'user',
  senderId: REN.id,
  text,
  sentAt: '2026-08-08T07:00:00.000Z',
  ...changes,
});

export const page = (items, changes) => ({
  ...channelState(),
  items,
  nextCursor: null,
  people: [ME, REN],
  lastSeq: Math.max(0, ...items.map(message => message.seq)),
  ...changes,
});

export const channelList = (lastMessage, changes) => ({
  items: [
    {
      ...channelState(),
      id: 'g1',
      lastSeq: lastMessage.seq,
      unreadCount: 0,
      lastMessage: { ...lastMessage, person: REN },
      ...changes,
    },
  ],
});

export const meetup = changes => ({
  ...channelState(),
  groupId: 'g1',
  eventTitle: 'Blue Comet Arena Tour',
  venueName: 'Harbour Arena',
  meetAt: fromNow(2 * HOUR),
  meetSpot: 'Gate 2',
  status: 'confirmed',
  members: [
    { ...REN, isStarter: true, spotMe: 'Red cap', arrival: null },
    { ...ME, isStarter: false, spotMe: '', arrival: null },
  ],
  ...changes,
});
