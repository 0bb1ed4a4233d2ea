import { HOUR } from '@genchi/domain/time';
import { listEvent } from './events.js';
import { signUp } from './people.js';

/** A group that meets an hour before the show. */
export const groupInput = (event, overrides) => ({
  eventId: event.id,
  part: 'before',
  meetAt: new Date(new Date(event.startsAt) - HOUR),
  meetSpot: 'Gate 3, by the clock',
  capacity: 6,
  note: '',
  ...overrides,
});

export const startGroup = (member, event, overrides) =>
  member.must.post('/groups', groupInput(event, overrides));

/** A group of new members, the starter first. `group` is as the starter sees it once all have joined. */
export const formGroup = async (
  server,
  { size = 3, event: given, ...overrides } = {},
) => {
  const [event, ...members] = await Promise.all([
    given ?? listEvent(server),
    ...Array.from({ length: size }, () => signUp(server)),
  ]);
  const [starter, ...joiners] = members;
  const { id } = await startGroup(starter, event, overrides);
  for (const joiner of joiners) {
    await joiner.must.post(`/groups/${id}/join`);
  }
  return { event, group: await starter.must.get(`/groups/${id}`), members };
};

/** A member's payment history, newest first. */
export const paymentsOf = async member =>
  (await member.must.get('/me/payments')).items;
