import { HOUR } from '@genchi/domain/time';
import { enter } from '../../support/chat.js';
import { listEvent } from '../../support/events.js';
import { eventually } from '../../support/eventually.js';
import { formGroup, paymentsOf } from '../../support/groups.js';
import { signIn, signUp, signUpOperator } from '../../support/people.js';
import { decide, readAll, say, signUpSeveral } from '../../support/safety.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();
let operator;
beforeAll(async () => {
  operator = await signUpOperator(server);
});

const acknowledge = (member, { id }) =>
  member.post(`/me/sanction/acknowledge?id=${id}`);

test('a warning arrives at once, holds up joining until acknowledged, and stays in the history', async () => {
  const { group } = await formGroup(server, { size: 1 });
  const member = await signUp(server);
  const socket = await member.connect();
  const { sanction } = await decide(operator, 'warn', member, 'No recruiting.');

  await eventually(() =>
    expect(socket.heard('changed')[0].topics).toContain('me'),
  );
  socket.close();
  expect((await member.must.get('/me/sanction')).sanction).toMatchObject({
    action: 'warn',
    note: 'No recruiting.',
  });
  expect((await member.post(`/groups/${group.id}/join`)).code).toBe(
    'warning_unread',
  );

  expect((await acknowledge(member, sanction)).body).toEqual({
    sanction: null,
  });
  expect((await member.must.post(`/groups/${group.id}/join`)).isMember).toBe(
    true,
  );
  expect(
    await readAll(operator, `/operator/users/${member.id}/history`),
  ).toMatchObject([
    {
      action: 'warn',
      note: 'No recruiting.',
      inForce: false,
      operatorEmail: operator.email,
    },
  ]);
});

test('acknowledging one warning ends neither a newer one nor a suspension', async () => {
  const [member] = await signUpSeveral(server, 1);
  const first = await decide(operator, 'warn', member);
  await acknowledge(member, first.sanction);
  await decide(operator, 'warn', member, 'Again.');
  expect((await acknowledge(member, first.sanction)).body.sanction.note).toBe(
    'Again.',
  );

  const { sanction } = await decide(operator, 'suspend', member);
  expect((await acknowledge(member, sanction)).code).toBe('suspended');
});

test.each([
  ['suspend', 'suspended'],
  ['ban', 'unauthorized'],
])(
  'to %s refunds inside 48 hours and closes sockets, and lifting restores no seat',
  async (action, refusal) => {
    const startsAt = new Date(server.clock.now().getTime() + 30 * HOUR);
    const {
      group,
      members: [aoi, ben],
    } = await formGroup(server, {
      event: await listEvent(server, { startsAt }),
    });
    const socket = await ben.connect();

    await decide(operator, action, ben);
    await eventually(() => expect(socket.connected).toBe(false));
    await expect(ben.connect()).rejects.toThrow(refusal);

    await decide(operator, 'lift', ben);
    await server.drainJobs();
    const back = await signIn(server, ben.email);
    expect(back.user.status).toBe('active');
    expect(await paymentsOf(back)).toMatchObject([{ state: 'refunded' }]);
    expect(await aoi.must.get(`/groups/${group.id}`)).toMatchObject({
      status: 'confirmed',
      memberCount: 2,
    });
  },
);

test('a suspended member sees why and their payments, and can delete the account', async () => {
  const {
    members: [member],
  } = await formGroup(server, { size: 1 });
  await decide(operator, 'suspend', member, 'Harassment.');
  await server.drainJobs();
  const again = await signIn(server, member.email);

  expect((await again.must.get('/me/sanction')).sanction).toMatchObject({
    action: 'suspend',
    note: 'Harassment.',
  });
  expect(await paymentsOf(again)).toMatchObject([{ state: 'released' }]);
  expect((await again.get('/events')).code).toBe('suspended');
  expect((await again.delete('/me')).status).toBe(204);
});

test('a banned member cannot sign in, and is mailed why with any markup as text', async () => {
  const [member] = await signUpSeveral(server, 1);
  const note = '<img src=x onerror=alert(1)>\nBcc: other@genchi.test';
  await decide(operator, 'ban', member, note);
  await server.drainJobs();

  expect(server.mailbox.list(member.email)[0]).toMatchObject({
    subject: 'Genchi: Your account is banned',
    text: expect.stringContaining(note),
    html: undefined,
  });
  expect(server.mailbox.list('other@genchi.test')).toEqual([]);
  await expect(signIn(server, member.email)).rejects.toThrow('"banned"');
});

test('a sanction needs a note, and only lifting makes one milder', async () => {
  const [member] = await signUpSeveral(server, 1);
  const codeFor = async (action, note) =>
    (await operator.post(`/operator/users/${member.id}/${action}`, { note }))
      .code;
  expect(await codeFor('ban', ' \u200b')).toBe('required');
  expect(await codeFor('lift', 'Nothing to lift.')).toBe('already_handled');
  await decide(operator, 'ban', member);
  expect(await codeFor('warn', 'Milder.')).toBe('already_handled');
});

test("a suspended member's socket on another process goes silent, even in a group that has already met", async () => {
  const {
    group,
    members: [aoi, ben, chie],
  } = await formGroup(server);
  await server.moveClock(group.meetAt);
  const other = await startServerProcess(server);
  try {
    const [suspended, bystander] = await Promise.all(
      [ben, chie].map(member => enter(member.via(other.url), group.id)),
    );
    await say(aoi, group, 'before');
    await suspended.hears(['before']);

    await decide(operator, 'suspend', ben);
    await say(aoi, group, 'after');
    await bystander.hears(['before', 'after']);
    await eventually(() => expect(suspended.connected).toBe(false));
    expect(suspended.texts()).toEqual(['before']);
  } finally {
    await other.stop();
  }
});
