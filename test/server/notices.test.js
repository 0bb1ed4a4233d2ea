import { DAY } from '@genchi/domain/time';
import { retryJobsNow } from '../../dev/settle.js';
import { mailNotice } from '../../server/features/notices/mail.js';
import { notify } from '../../server/features/notices/notify.js';
import { inTransaction } from '../../server/platform/database.js';
import { eventually } from '../support/eventually.js';
import { signUp } from '../support/people.js';
import { serverForFile } from '../support/testServer.js';

const server = serverForFile();

const wording = {
  ja: ({ title, opensAt }) => ({ title, body: `開場は${opensAt}です。` }),
  en: ({ title, opensAt }) => ({ title, body: `Doors open ${opensAt}.` }),
};
const DETAILS = { title: 'Doors', opensAt: '2027-08-08T07:00:00Z' };

beforeAll(() => {
  Object.assign(server.services.noticeKinds, {
    vital: { ...wording, mail: 'always' },
    optional: { ...wording, mail: 'reminderMail' },
  });
});

const newMember = profile => signUp(server, { card: null, ...profile });
const lettersTo = member =>
  server.mailbox
    .list(member.email)
    .filter(mail => mail.subject.includes('Doors'));

test("a notice reaches the inbox, the socket and the mailbox in the member's language", async () => {
  const member = await newMember({ language: 'ja' });
  const socket = await member.connect();
  await notify(server.services, [member.id], 'vital', DETAILS);
  await server.drainJobs();

  const { items, unreadCount } = await member.must.get('/me/notices');
  expect({ unreadCount, bodies: items.map(notice => notice.body) }).toEqual({
    unreadCount: 1,
    bodies: ['開場は8月8日(日) 16:00です。'],
  });
  await eventually(() => expect(socket.heard('notice')).toEqual(items));
  expect(lettersTo(member)[0].text).toContain(items[0].body);
});

test('a preference stops only the mail that it governs', async () => {
  const member = await newMember();
  await member.must.patch('/me', { preferences: { reminderMail: false } });
  await notify(server.services, [member.id], 'optional', DETAILS);
  await notify(server.services, [member.id], 'vital', DETAILS);
  await server.drainJobs();
  expect(lettersTo(member)).toHaveLength(1);
  expect((await member.must.get('/me/notices')).unreadCount).toBe(2);
});

test('a notice that is rolled back reaches nobody', async () => {
  const member = await newMember();
  const attempt = inTransaction(server.services, async tx => {
    await notify(tx, [member.id], 'vital', DETAILS);
    throw new Error('changed our mind');
  });
  await expect(attempt).rejects.toThrow('changed our mind');
  await server.drainJobs();
  expect(lettersTo(member)).toEqual([]);
  expect((await member.must.get('/me/notices')).items).toEqual([]);
});

test('mail waits out an outage, and its text adds no header or markup', async () => {
  const member = await newMember();
  server.mailbox.setDown(true);
  await notify(server.services, [member.id], 'vital', {
    ...DETAILS,
    title: '<b>Doors</b>\r\nBcc: spy@genchi.test',
  });
  await server.drainJobs();
  expect(lettersTo(member)).toEqual([]);

  server.mailbox.setDown(false);
  await retryJobsNow(server.services);
  await server.drainJobs();
  expect(lettersTo(member)).toEqual([
    {
      to: member.email,
      subject: 'Genchi: <b>Doors</b> Bcc: spy@genchi.test',
      text: expect.any(String),
    },
  ]);
  expect(server.mailbox.list('spy@genchi.test')).toEqual([]);
});

test('mail is given up only for an address that is refused for good', async () => {
  const member = await newMember();
  await notify(server.services, [member.id], 'vital', DETAILS);
  const { items } = await member.must.get('/me/notices');
  const sendRefused = (command, responseCode) => {
    const error = Object.assign(new Error('Refused'), {
      command,
      responseCode,
    });
    const mailer = { send: () => Promise.reject(error) };
    return mailNotice(
      { ...server.services, mailer },
      { noticeId: items[0].id },
    );
  };
  await expect(sendRefused('RCPT TO', 550)).resolves.toBeUndefined();
  await expect(sendRefused('RCPT TO', 450)).rejects.toThrow('Refused');
  await expect(sendRefused('AUTH PLAIN', 535)).rejects.toThrow('Refused');
});

test('the inbox pages, marks only what was seen, and forgets after 90 days', async () => {
  const member = await newMember();
  for (let sent = 0; sent < 22; sent++) {
    await notify(server.services, [member.id], 'optional', {
      ...DETAILS,
      title: String(sent),
    });
  }
  const first = await member.must.get('/me/notices');
  const rest = await member.must.get(`/me/notices?cursor=${first.nextCursor}`);
  expect(first.items).toHaveLength(20);
  expect(rest).toMatchObject({
    items: [{ title: '1' }, { title: '0' }],
    nextCursor: null,
  });

  await member.must.post('/me/notices/read', { upToId: first.items[1].id });
  expect((await member.must.get('/me/notices')).unreadCount).toBe(1);

  await server.advanceClock(91 * DAY);
  expect((await member.must.get('/me/notices')).items).toEqual([]);
});
