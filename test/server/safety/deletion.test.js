import { DAY, HOUR } from '@genchi/domain/time';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { storedTexts } from '../../support/chat.js';
import { eveningIn, listEvent } from '../../support/events.js';
import { eventually } from '../../support/eventually.js';
import { formGroup, startGroup } from '../../support/groups.js';
import {
  addCard,
  signIn,
  signUp,
  signUpOperator,
} from '../../support/people.js';
import {
  addPhoto,
  block,
  decide,
  readAll,
  report,
  say,
  signUpSeveral,
} from '../../support/safety.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();
let operator;
beforeAll(async () => {
  operator = await signUpOperator(server);
});

const hashesKeptOf = ({ id }) =>
  server.db.run('SELECT FROM identity_hashes WHERE user_id = $1', [id]);

const tablesHolding = async text => {
  const rows = await server.db.all(
    `SELECT tablename FROM pg_tables WHERE CASE WHEN schemaname = 'public'
       THEN strpos(query_to_xml(format('TABLE %I', tablename), false, false, '')::text, $1) > 0 END`,
    [text],
  );
  return rows.map(row => row.tablename);
};

test('deletion does to each fee what its preview said', async () => {
  const member = await signUp(server);
  const startsAt = new Date(server.clock.now().getTime() + 40 * HOUR);
  const soon = await formGroup(server, {
    size: 2,
    event: await listEvent(server, { startsAt }),
  });
  const later = await formGroup(server, { size: 2 });
  await member.must.post(`/groups/${soon.group.id}/join`);
  await member.must.post(`/groups/${later.group.id}/join`);
  const alone = await startGroup(
    member,
    await listEvent(server, { startsAt: eveningIn(server, 6) }),
  );

  expect((await member.must.get('/me/deletion')).seats).toMatchObject([
    {
      groupId: soon.group.id,
      leaveOutcome: 'no_refund',
      event: { title: soon.event.title },
    },
    { groupId: later.group.id, leaveOutcome: 'refund' },
    { groupId: alone.id, leaveOutcome: 'release' },
  ]);
  expect((await member.delete('/me')).status).toBe(204);
  await server.settle();

  expect(
    await server.db.all(
      `SELECT state, payment_customer_id FROM payments JOIN users ON users.id = user_id
       WHERE user_id = $1 ORDER BY payments.created_at`,
      [member.id],
    ),
  ).toEqual(
    ['captured', 'refunded', 'released'].map(state => ({
      state,
      paymentCustomerId: null,
    })),
  );
  expect(
    (await soon.members[0].must.get(`/groups/${soon.group.id}`)).memberCount,
  ).toBe(2);
});

test('nothing personal is left, while messages stay under no name', async () => {
  const {
    group,
    members: [aoi],
  } = await formGroup(server, { size: 2 });
  const member = await signUp(server, {
    nickname: 'Zephyrine',
    birthDate: '1987-06-05',
    favouriteArtists: ['quillharbour'],
  });
  await member.must.post(`/groups/${group.id}/join`);
  await member.must.put(`/groups/${group.id}/meetup/spot-me`, {
    spotMe: 'Mustard beret',
  });
  await say(member, group, 'Goodbye');
  const { avatarUrl } = await addPhoto(member);
  const socket = await member.connect();
  const personal = [
    member.email,
    'Zephyrine',
    '1987-06-05',
    'quillharbour',
    'Mustard beret',
  ];
  expect(await Promise.all(personal.map(tablesHolding))).not.toContainEqual([]);

  await member.must.delete('/me');

  expect((await Promise.all(personal.map(tablesHolding))).flat()).toEqual([]);
  expect(await tablesHolding(member.id)).not.toContain('notices');
  expect(await hashesKeptOf(member)).toBe(0);
  expect((await aoi.get(avatarUrl)).status).toBe(404);
  expect((await member.get('/me')).status).toBe(401);
  await eventually(() => expect(socket.connected).toBe(false));
  expect(await storedTexts(aoi, group.id)).toEqual(['Goodbye']);
  expect(
    (await aoi.must.get(`/channels/${group.id}/messages`)).people,
  ).toContainEqual(expect.objectContaining({ id: member.id, nickname: null }));
  expect((await signUp(server, { email: member.email })).id).not.toBe(
    member.id,
  );
});

test('notes go too, from a group that has closed and from one that never began', async () => {
  const note = 'Ask for Ottoline';
  const {
    event,
    group,
    members: [member],
  } = await formGroup(server, { size: 2, note });
  await member.must.post(`/groups/${group.id}/cancel`);
  await addCard(server, member, TEST_CARDS.declinesAtJoin);
  await expect(startGroup(member, event, { note })).rejects.toThrow(
    'card_declined',
  );

  await member.must.delete('/me');

  expect(await tablesHolding(note)).toEqual([]);
});

test('a suspension, its history, open reports and blocks follow the address to a new account', async () => {
  const [victim, member] = await signUpSeveral(server, 2);
  await decide(operator, 'suspend', member, 'Recruiting.');
  await report(victim, member, { alsoBlock: true });
  await member.must.delete('/me');

  const returned = await signUp(server, { email: member.email, card: null });
  expect(returned.user.status).toBe('suspended');
  expect((await returned.must.get('/me/sanction')).sanction.note).toBe(
    'Recruiting.',
  );
  expect(
    await readAll(operator, `/operator/users/${returned.id}/reports`),
  ).toHaveLength(1);

  await decide(operator, 'lift', returned);
  expect((await returned.get(`/users/${victim.id}`)).code).toBe('not_found');
});

test('a returning card is flagged for review once, and nothing more', async () => {
  const card = TEST_CARDS.refundIsSlow;
  const [reporter] = await signUpSeveral(server, 1);
  const earlier = await signUp(server, { card });
  await report(reporter, earlier);
  await earlier.must.delete('/me');

  const newcomer = await signUp(server, { card });
  expect(
    await operator.must.get(`/operator/users/${newcomer.id}`),
  ).toMatchObject({
    status: 'active',
    flagged: true,
    sameCardAs: [{ id: earlier.id, status: 'deleted' }],
  });
  expect(await decide(operator, 'dismiss', newcomer)).toMatchObject({
    hasOpenCase: false,
    sameCardAs: [],
  });
});

test("a blocked member's messages stay hidden after they delete, and the block goes with the chat", async () => {
  const {
    group,
    members: [aoi, ben],
  } = await formGroup(server);
  await say(ben, group, 'unwelcome');
  await block(aoi, ben);
  await ben.must.delete('/me');
  await server.settle();
  expect(await storedTexts(aoi, group.id)).toEqual([]);
  expect(await readAll(aoi, '/blocks')).toEqual([]);

  await server.advanceClock(8 * DAY);
  await server.advanceClock(31 * DAY);
  expect(await tablesHolding(ben.id)).not.toContain('blocks');
});

test('a ban given after deletion holds for good, while a cleared account is forgotten with its report', async () => {
  const [reporter, guilty, cleared] = await signUpSeveral(server, 3);
  for (const member of [guilty, cleared]) {
    await report(reporter, member);
    await member.must.delete('/me');
  }
  await decide(operator, 'ban', guilty);
  await decide(operator, 'dismiss', cleared);
  expect(await hashesKeptOf(cleared)).toBe(1);

  await server.advanceClock(366 * DAY);
  expect(await hashesKeptOf(cleared)).toBe(0);
  await expect(signIn(server, guilty.email)).rejects.toThrow('"banned"');
  expect(await tablesHolding(guilty.email)).toEqual([]);
});
