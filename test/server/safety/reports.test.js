import { DAY } from '@genchi/domain/time';
import { formGroup } from '../../support/groups.js';
import { signUpOperator } from '../../support/people.js';
import {
  addPhoto,
  block,
  decide,
  readAll,
  report,
  reportBody,
  say,
  signUpSeveral,
} from '../../support/safety.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();
let operator;
beforeAll(async () => {
  operator = await signUpOperator(server);
});

const evidenceOf = async ({ id }) =>
  (await operator.must.get(`/operator/reports/${id}`)).evidence;

const spokenIn = ({ messages }) =>
  messages
    .filter(({ system }) => !system)
    .map(({ party, text }) => `${party}: ${text}`);

test('a former member reports with the chat as it was when they left', async () => {
  const {
    group,
    members: [aoi, ben],
  } = await formGroup(server);
  await say(ben, group, 'before');
  await aoi.must.post(`/groups/${group.id}/leave`);
  const unseen = await say(ben, group, 'after');

  expect(
    spokenIn(await evidenceOf(await report(aoi, ben, { groupId: group.id }))),
  ).toEqual(['target: before']);
  expect(
    (await aoi.post('/reports', reportBody(ben, { messageId: unseen.id })))
      .code,
  ).toBe('not_found');
});

test('nobody attaches a chat they were never in, or pins a message on someone else', async () => {
  const {
    group,
    members: [aoi, ben, chie],
  } = await formGroup(server);
  const [stranger] = await signUpSeveral(server, 1);
  const { id: messageId } = await say(ben, group, 'private');

  expect(
    (await stranger.post('/reports', reportBody(ben, { messageId }))).code,
  ).toBe('not_found');
  expect(
    (await aoi.post('/reports', reportBody(chie, { messageId }))).code,
  ).toBe('not_found');
  for (const [reporter, target] of [
    [stranger, ben],
    [aoi, stranger],
  ]) {
    const filed = await report(reporter, target, { groupId: group.id });
    expect((await evidenceOf(filed)).messages).toEqual([]);
  }
});

test('blocking a victim does not stop their report', async () => {
  const {
    group,
    members: [aoi, ben],
  } = await formGroup(server, { size: 2 });
  const message = await say(ben, group, 'cruel');
  await block(ben, aoi);
  expect(
    spokenIn(
      await evidenceOf(await report(aoi, ben, { messageId: message.id })),
    ),
  ).toEqual(['target: cruel']);
});

test('a note leaves with its author, and is never laid to the next starter', async () => {
  const {
    group,
    members: [author, heir, other],
  } = await formGroup(server, { note: 'Spare ticket for sale' });
  const [stranger] = await signUpSeveral(server, 1);
  const aboutNote = { groupId: group.id, subject: 'note', reason: 'other' };
  await other.must.post(`/groups/${group.id}/leave`);
  const filed = await report(stranger, author, aboutNote);

  await author.must.post(`/groups/${group.id}/leave`);

  expect((await stranger.must.get(`/groups/${group.id}`)).note).toBe('');
  expect(
    (await stranger.post('/reports', reportBody(heir, aboutNote))).code,
  ).toBe('not_found');
  expect((await evidenceOf(filed)).group.note).toBe('Spare ticket for sale');
});

test('a reported profile is copied, photo included, before its owner can change it', async () => {
  const [reporter, target] = await signUpSeveral(server, 2, {
    nickname: 'Date me',
    favouriteArtists: ['DM me'],
  });
  await addPhoto(target);
  const filed = await report(reporter, target);
  await target.must.patch('/me', {
    nickname: 'Innocent',
    favouriteArtists: [],
  });
  await target.must.delete('/me/avatar');
  expect((await evidenceOf(filed)).profile).toEqual({
    nickname: 'Date me',
    favouriteArtists: ['DM me'],
    photo: expect.stringMatching(/^data:image\/jpeg;base64,[\w+/=]+$/),
  });
});

test('a report sent again is one report, and can also block', async () => {
  const [reporter, target] = await signUpSeveral(server, 2);
  const send = (details, headers) =>
    reporter.must.post(
      '/reports',
      reportBody(target, { details, alsoBlock: true }),
      headers,
    );
  const first = await send('rude', { 'idempotency-key': 'one' });
  const repeats = await Promise.all([
    send('rude'),
    send('rude!', { 'idempotency-key': 'one' }),
  ]);

  expect(repeats).toEqual([first, first]);
  expect(
    await readAll(operator, `/operator/users/${target.id}/reports`),
  ).toHaveLength(1);
  expect(await readAll(reporter, '/blocks')).toMatchObject([{ id: target.id }]);
});

test.each([
  [{ reason: 'dislike' }, 'invalid_choice'],
  [{ details: 'あ'.repeat(1001) }, 'too_long'],
  [{ subject: 'message' }, 'not_found'],
  [{ subject: 'note' }, 'not_found'],
  [
    { details: 'nul\0 and half \ud83d', groupId: null, messageId: null },
    undefined,
  ],
])('awkward report %# is answered with its cause', async (overrides, code) => {
  const [reporter, target] = await signUpSeveral(server, 2);
  expect(
    (await reporter.post('/reports', reportBody(target, overrides))).code,
  ).toBe(code);
});

test('a member can send twenty reports an hour', async () => {
  const [reporter, target] = await signUpSeveral(server, 2);
  for (let count = 0; count < 20; count += 1) {
    await report(reporter, target, { details: `${count}` });
  }
  expect((await reporter.post('/reports', reportBody(target))).code).toBe(
    'rate_limited',
  );
});

test('evidence outlives the account and the chat, and goes a year after the report closes', async () => {
  const {
    group,
    members: [aoi, ben, chie],
  } = await formGroup(server);
  await say(aoi, group, 'Hello');
  const message = await say(ben, group, 'Come to our seminar');
  await say(chie, group, 'No thanks');
  const filed = await report(aoi, ben, {
    messageId: message.id,
    reason: 'religious_mlm',
  });
  expect(filed).toMatchObject({
    groupId: group.id,
    subject: 'message',
    state: 'open',
  });

  await ben.must.delete('/me');
  await server.advanceClock(8 * DAY);
  await server.advanceClock(31 * DAY);
  expect(
    await server.db.run('SELECT FROM messages WHERE channel_id = $1', [
      group.id,
    ]),
  ).toBe(0);

  await decide(operator, 'ban', ben);
  await server.advanceClock(364 * DAY);
  operator = await signUpOperator(server);
  const evidence = await evidenceOf(filed);
  expect(spokenIn(evidence)).toEqual([
    'reporter: Hello',
    'target: Come to our seminar',
    'other: No thanks',
  ]);
  expect(evidence.profile.nickname).toBe(ben.user.nickname);

  await server.advanceClock(DAY);
  expect((await operator.get(`/operator/reports/${filed.id}`)).code).toBe(
    'not_found',
  );
});
