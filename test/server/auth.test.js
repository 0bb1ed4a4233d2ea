import { once } from 'node:events';
import { DAY, MINUTE } from '@genchi/domain/time';
import { newEmail, signIn, signUp } from '../support/people.js';
import { serverForFile } from '../support/testServer.js';

const server = serverForFile();

const askForCode = async email => {
  await server.visitor.must.post('/auth/code', { email });
  return server.mailbox.lastCode(email);
};
const verify = (email, code) =>
  server.visitor.post('/auth/verify', { email, code });
const otherThan = code => (code === '000000' ? '000001' : '000000');
const fullWidth = text =>
  text.replace(/[!-~]/g, sign =>
    String.fromCharCode(sign.charCodeAt(0) + 0xfee0),
  );

test('a mailed code signs in once', async () => {
  const email = newEmail();
  const code = await askForCode(email);
  const replies = await Promise.all([1, 2, 3].map(() => verify(email, code)));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 400, 400]);
  expect(replies.find(reply => reply.status === 200).body).toEqual({
    token: expect.stringMatching(/^[\w-]{43}$/),
    user: null,
  });
});

test('case, outer spaces and full-width characters do not matter', async () => {
  const member = await signUp(server, { card: null });
  await server.visitor.must.post('/auth/code', {
    email: ` ${member.email.toUpperCase()} `,
  });
  const { body } = await verify(
    fullWidth(member.email),
    fullWidth(server.mailbox.lastCode(member.email)),
  );
  expect(body.user.id).toBe(member.id);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i wrong tries the right code gives %i',
  async (wrongTries, status) => {
    const email = newEmail();
    const code = await askForCode(email);
    for (let tried = 0; tried < wrongTries; tried++) {
      expect((await verify(email, otherThan(code))).code).toBe('invalid_code');
    }
    expect((await verify(email, code)).status).toBe(status);
  },
);

test('a code lasts ten minutes', async () => {
  const [prompt, late] = [newEmail(), newEmail()];
  const codes = [await askForCode(prompt), await askForCode(late)];
  server.clock.set(server.clock.now().getTime() + 9 * MINUTE);
  expect((await verify(prompt, codes[0])).status).toBe(200);
  server.clock.set(server.clock.now().getTime() + MINUTE);
  expect((await verify(late, codes[1])).code).toBe('invalid_code');
});

test('one address is limited while its neighbours on the same IP are not', async () => {
  const email = newEmail();
  for (let asked = 0; asked < 5; asked++) {
    await askForCode(email);
  }
  expect((await server.visitor.post('/auth/code', { email })).code).toBe(
    'rate_limited',
  );
  expect(
    (await server.visitor.post('/auth/code', { email: newEmail() })).status,
  ).toBe(204);
});

test.each([
  '',
  'fan',
  'fan@genchi',
  'a@genchi.test\r\nBcc: b@genchi.test',
  'a@genchi.test, b@genchi.test',
])('%j is no address', async email => {
  expect((await server.visitor.post('/auth/code', { email })).code).toBe(
    'invalid_email',
  );
});

test("the code is mailed in the device's language, and in Japanese otherwise", async () => {
  const subjectFor = async language => {
    const email = newEmail();
    await server.visitor.must.post(
      '/auth/code',
      { email },
      { 'accept-language': language },
    );
    return server.mailbox.list(email)[0].subject;
  };
  expect(await subjectFor('en-GB,en;q=0.9')).toBe('Your Genchi sign-in code');
  expect(await subjectFor('fr')).toBe('【Genchi】認証コードのお知らせ');
});

test('a mail outage is told to the person who waits for a code', async () => {
  server.mailbox.setDown(true);
  const { code } = await server.visitor.post('/auth/code', {
    email: newEmail(),
  });
  server.mailbox.setDown(false);
  expect(code).toBe('unavailable');
});

test('neither codes nor tokens are stored as they were sent', async () => {
  const { token, email } = await signIn(server);
  const code = await askForCode(email);
  const stored = await server.db.all(
    'SELECT token_hash AS secret FROM sessions UNION ALL SELECT code_hash FROM sign_in_codes',
  );
  expect(stored.length).toBeGreaterThan(1);
  expect(
    stored.filter(
      ({ secret }) =>
        secret.includes(token) ||
        secret.includes(code) ||
        secret.toString('base64url') === token,
    ),
  ).toEqual([]);
});

test("signing out ends that session and its socket, and leaves the member's other phone alone", async () => {
  const phone = await signUp(server, { card: null });
  const otherPhone = await signIn(server, phone.email);
  const [socket, otherSocket] = await Promise.all([
    phone.connect(),
    otherPhone.connect(),
  ]);
  await Promise.all([
    once(socket, 'disconnect'),
    phone.must.post('/auth/sign-out'),
  ]);
  expect((await phone.get('/me')).code).toBe('unauthorized');
  await expect(phone.connect()).rejects.toThrow('unauthorized');
  expect((await otherPhone.get('/me')).status).toBe(200);
  expect(otherSocket.connected).toBe(true);
});

test('a session lasts a year', async () => {
  const member = await signUp(server, { card: null });
  await server.advanceClock(364 * DAY);
  expect((await member.get('/me')).status).toBe(200);
  await server.advanceClock(DAY);
  expect((await member.get('/me')).code).toBe('unauthorized');
  expect(
    await server.db.all(
      'SELECT 1 FROM sessions UNION ALL SELECT 1 FROM sign_in_codes UNION ALL SELECT 1 FROM rate_limits',
    ),
  ).toEqual([]);
});
