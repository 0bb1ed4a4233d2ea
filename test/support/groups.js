import { HOUR } from '@genchi/domain/time';
import { listEvent } from './events.js';
import { signUp } from './people.js';

export const shifted = (instant, ms) =>
  new Date(new Date(instant).getTime() + ms).toISOString();

/** A group that meets an hour before the show. */
export const groupInput = (event, overrides) => ({
  eventId: event.id,
  part: 'before',
  meetAt: shifted(event.startsAt, -HOUR),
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

/** The state of each member's latest payment. */
export const feeStates = members =>
  Promise.all(members.map(async one => (await paymentsOf(one))[0]?.state));

/** The provider's own record of a member's intents, oldest first. */
export const intentsOf = async ({ db, provider }, member) => {
  const { paymentCustomerId } = await db.one(
    'SELECT payment_customer_id FROM users WHERE id = $1',
    [member.id],
  );
  return (await provider.ledger()).filter(
    intent => intent.customerId === paymentCustomerId,
  );
};

export const intentStates = async (server, member) =>
  (await intentsOf(server, member)).map(intent => intent.state);

/** The subjects of the mail that a member has had since signing in, newest first. */
export const mailSubjects = async (server, member) => {
  await server.drainJobs();
  return server.mailbox
    .list(member.email)
    .slice(0, -1)
    .map(mail => mail.subject);
};

/** The kinds of system message in a group's chat, oldest first. */
export const systemKinds = async (member, group) =>
  (await member.must.get(`/channels/${group.id}/messages`)).items
    .flatMap(message => message.system?.kind ?? [])
    .reverse();

const act = verb => (member, group, body, headers) =>
  member.post(`/groups/${group.id}/${verb}`, body, headers);

// These give the whole reply, refusals included.
export const join = (member, group, key) =>
  act('join')(member, group, undefined, key && { 'idempotency-key': key });
export const leave = act('leave');
export const cancel = act('cancel');
export const payAgain = act('pay');

export const viewGroup = (member, group) =>
  member.must.get(`/groups/${group.id}`);
