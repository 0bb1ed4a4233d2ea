import { MINUTE } from '@genchi/domain/time';
import { storedTexts } from '../../support/chat.js';
import { formGroup } from '../../support/groups.js';
import { signUpOperator } from '../../support/people.js';
import {
  addPhoto,
  decide,
  noticeKindsOf,
  readAll,
  report,
  say,
  signUpSeveral,
} from '../../support/safety.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();
let operator;
let colleague;
beforeAll(async () => {
  [operator, colleague] = await Promise.all([
    signUpOperator(server),
    signUpOperator(server),
  ]);
});

const act = (actor, action, target, reports) =>
  actor.post(`/operator/users/${target.id}/${action}`, {
    note: 'Seen.',
    reportIds: reports.map(({ id }) => id),
  });

const actionsIn = async (path, query) =>
  (await readAll(operator, path, query)).map(({ action }) => action);

test('three different reporters flag an account to the top; the rest go by waiting time', async () => {
  const [oldest, nagged, flagged, ...reporters] = await signUpSeveral(
    server,
    6,
  );
  await report(reporters[0], oldest);
  await server.advanceClock(MINUTE);
  for (let count = 0; count < 22; count += 1) {
    await report(reporters[count % 2], nagged, { details: `${count}` });
  }
  await Promise.all(reporters.map(reporter => report(reporter, flagged)));

  expect(await readAll(operator, '/operator/cases')).toMatchObject([
    {
      person: { id: flagged.id },
      flagged: true,
      reporterCount: 3,
      status: 'active',
    },
    { person: { id: oldest.id }, flagged: false, reasons: ['harassment'] },
    {
      person: { id: nagged.id },
      flagged: false,
      reportCount: 22,
      reporterCount: 2,
    },
  ]);
  const reports = await readAll(operator, '/operator/reports');
  expect(reports.map(({ targetUserId }) => targetUserId)).toEqual([
    ...Array(3).fill(flagged.id),
    oldest.id,
    ...Array(22).fill(nagged.id),
  ]);
  expect(
    await readAll(operator, `/operator/users/${nagged.id}/reports`),
  ).toMatchObject(reports.slice(4).map(({ id }) => ({ id })));
  expect(await operator.must.get('/operator/overview')).toMatchObject({
    openCases: 3,
    flaggedCases: 1,
    oldestCaseAt: reports[3].createdAt,
  });
});

test('a long queue pages without skipping or repeating anyone', async () => {
  const people = await signUpSeveral(server, 22);
  await Promise.all(
    people.map((reporter, at) => report(reporter, people.at(at - 1))),
  );
  const listed = (await readAll(operator, '/operator/cases')).map(
    ({ person }) => person.id,
  );
  expect(listed).toEqual([...new Set(listed)]);
  expect(listed).toEqual(expect.arrayContaining(people.map(({ id }) => id)));
});

test('of two operators acting on one report at once, one is told it is handled', async () => {
  const [reporter, target] = await signUpSeveral(server, 2);
  const filed = await report(reporter, target);
  const replies = await Promise.all([
    act(operator, 'warn', target, [filed]),
    act(colleague, 'suspend', target, [filed]),
  ]);

  expect(replies.map(({ code }) => code).sort()).toEqual([
    'already_handled',
    undefined,
  ]);
  expect((await act(colleague, 'ban', target, [filed])).code).toBe(
    'already_handled',
  );
  expect(
    await readAll(operator, `/operator/users/${target.id}/history`),
  ).toMatchObject([{ reports: [{ id: filed.id }] }]);
  expect(await noticeKindsOf(reporter)).toEqual(['report_actioned']);
});

test('a dismissal tells only the reporter, and leaves open a report that the operator has not seen', async () => {
  const [first, second, target] = await signUpSeveral(server, 3);
  const seen = await report(first, target);
  await report(second, target);

  expect((await act(operator, 'dismiss', target, [seen])).body).toMatchObject({
    status: 'active',
    reportCount: 1,
  });
  expect(await operator.must.get(`/operator/reports/${seen.id}`)).toMatchObject(
    { state: 'dismissed', operatorNote: 'Seen.' },
  );
  expect(await Promise.all([first, second, target].map(noticeKindsOf))).toEqual(
    [['report_dismissed'], [], []],
  );
});

test('an operator neither sees nor judges a report about themselves', async () => {
  const [reporter] = await signUpSeveral(server, 1);
  const { openCases } = await colleague.must.get('/operator/overview');
  const filed = await report(reporter, colleague);
  await operator.must.get(`/operator/reports/${filed.id}`);

  const own = `/operator/users/${colleague.id}`;
  const replies = await Promise.all([
    ...[
      own,
      `${own}/reports`,
      `${own}/history`,
      `/operator/reports/${filed.id}`,
    ].map(path => colleague.get(path)),
    colleague.delete(`/operator/reports/${filed.id}/note`),
    act(colleague, 'dismiss', colleague, [filed]),
  ]);
  expect(replies.map(({ code }) => code)).toEqual(Array(6).fill('own_case'));
  for (const list of ['/operator/cases', '/operator/reports']) {
    expect(JSON.stringify(await readAll(operator, list))).toContain(
      colleague.id,
    );
    expect(JSON.stringify(await readAll(colleague, list))).not.toContain(
      colleague.id,
    );
  }
  expect(
    await readAll(colleague, '/operator/audit', { subjectId: colleague.id }),
  ).toEqual([]);
  expect(await colleague.must.get('/operator/overview')).toMatchObject({
    openCases,
  });
});

test("operators remove a reported person's message, note and photo, once, and the evidence stays", async () => {
  const {
    group,
    members: [ben, aoi],
  } = await formGroup(server, { size: 2, note: 'Join my seminar' });
  const innocent = await say(aoi, group, 'Hello');
  const message = await say(ben, group, 'Easy money');
  await addPhoto(ben);
  const path = `/operator/reports/${(await report(aoi, ben, { messageId: message.id })).id}`;

  for (const removal of [
    `${path}/messages/${message.id}`,
    `${path}/note`,
    `/operator/users/${ben.id}/avatar`,
  ]) {
    await operator.must.delete(removal);
    expect((await colleague.delete(removal)).code).toBe('already_handled');
  }
  expect(
    (await operator.delete(`${path}/messages/${innocent.id}`)).status,
  ).toBe(409);

  expect(await storedTexts(aoi, group.id)).toEqual(['Hello', '']);
  expect(await aoi.must.get(`/groups/${group.id}`)).toMatchObject({
    note: '',
    starter: { avatarUrl: null },
  });
  const { evidence } = await operator.must.get(path);
  expect([evidence.messages.at(-1).text, evidence.group.note]).toEqual([
    'Easy money',
    'Join my seminar',
  ]);
  expect(await noticeKindsOf(ben)).toEqual(Array(3).fill('content_removed'));
  expect(await actionsIn(`/operator/users/${ben.id}/history`)).toEqual([
    'remove_avatar',
    'remove_note',
    'remove_message',
  ]);
});

test('every read and action is in the audit log, and a refused action is not', async () => {
  const [reporter, target] = await signUpSeveral(server, 2);
  const newcomer = await signUpOperator(server);
  const filed = await report(reporter, target);
  const member = `users/${target.id}`;
  for (const path of [
    'reports',
    'users?q=fan',
    member,
    `${member}/history`,
    `${member}/payments`,
    `${member}/reports`,
    `reports/${filed.id}`,
  ]) {
    await newcomer.must.get(`/operator/${path}`);
  }
  await decide(newcomer, 'warn', target, 'Be kind.');
  await act(newcomer, 'ban', target, [filed]);

  expect(
    (await actionsIn('/operator/audit', { operatorId: newcomer.id })).reverse(),
  ).toEqual([
    'list_reports',
    'look_up_members',
    'read_member',
    'read_history',
    'read_payments',
    'read_reports',
    'read_reports',
    'warn',
  ]);
  expect(
    (await readAll(operator, '/operator/audit', { subjectId: target.id }))[0],
  ).toMatchObject({
    operatorEmail: newcomer.email,
    subjectName: target.user.nickname,
    details: { note: 'Be kind.', reportIds: [filed.id] },
  });
});
