import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { DAY, HOUR } from '@genchi/domain/time';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { openMailbox } from '../stand-ins/mailbox.js';
import { createClient } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { freePort } from '../support/freePort.js';
import { signIn } from '../support/people.js';
import { productionEnvironment } from '../support/productionEnvironment.js';
import { newDatabaseUrl } from '../support/testServer.js';

const OPERATOR = 'first.operator@genchi.test';
const BOOT_PATIENCE_MS = 50_000;

const databaseUrl = newDatabaseUrl();
const servers = [];
let mailbox;
let env;

const runScript = (args, overrides) =>
  promisify(execFile)(process.execPath, args, {
    env: { ...env, ...overrides },
  });

const startProductionServer = async () => {
  const [PORT, METRICS_PORT] = await Promise.all([freePort(), freePort()]);
  const child = spawn(process.execPath, ['server/main.js'], {
    env: { ...env, PORT, METRICS_PORT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = `http://127.0.0.1:${PORT}`;
  const server = {
    child,
    url,
    mailbox,
    visitor: createClient(url),
    metricsUrl: `http://127.0.0.1:${METRICS_PORT}/metrics`,
    log: '',
  };
  servers.push(server);
  child.stdout.setEncoding('utf8').on('data', text => {
    server.log += text;
  });
  await eventually(() => server.visitor.must.get('/health'), BOOT_PATIENCE_MS);
};

beforeAll(async () => {
  mailbox = await openMailbox();
  env = productionEnvironment({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
  });
  await createDatabaseIfMissing(databaseUrl);
  // Both find an empty database, and both migrate it.
  await Promise.all([startProductionServer(), startProductionServer()]);
});

afterAll(async () => {
  servers.forEach(({ child }) => child.kill('SIGKILL'));
  await mailbox.close();
  await dropDatabase(databaseUrl);
});

test('missing settings stop the server, each named', async () => {
  await expect(
    runScript(['server/main.js'], { HASH_SECRET: '', MAIL_FROM: '' }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: 'HASH_SECRET is not set\nMAIL_FROM is not set\n',
  });
});

test('the first operator is named by command, signs in by mail, lists an event and can be revoked', async () => {
  await runScript(['server/grantOperator.js', OPERATOR.toUpperCase()]);
  const operator = await signIn(servers[0], OPERATOR);
  const startsAt = new Date(Date.now() + 30 * DAY);
  const event = await operator
    .via(servers[1].url)
    .must.post('/operator/events', {
      title: 'Opening Night',
      artistNames: ['Blue Comet'],
      category: 'concert',
      venueName: '東京ドーム',
      area: 'tokyo',
      startsAt,
      endsAt: new Date(startsAt.getTime() + 2 * HOUR),
    });
  expect(event).toMatchObject({
    title: 'Opening Night',
    startsAt: startsAt.toJSON(),
  });

  await runScript(['server/grantOperator.js', OPERATOR, '--revoke']);
  expect((await operator.get('/operator/me')).code).toBe('forbidden');
});

test.each([
  'get /dev/mail',
  'post /dev/card',
  'post /dev/challenge',
  'get /dev/ledger',
  'get /dev/clock',
  'post /dev/clock',
  'get /preview/',
  'get /metrics',
])('%s does not exist', async route => {
  const [method, path] = route.split(' ');
  expect((await servers[0].visitor[method](path)).status).toBe(404);
});

test('metrics are served on their own port', async () => {
  const metrics = await (await fetch(servers[0].metricsUrl)).text();
  expect(metrics).toMatch(
    /^genchi_request_seconds_count\{method="GET",route="\/health",status="200"\} \d+$/m,
  );
  expect(metrics).toMatch(/^genchi_jobs_due \d+$/m);
});

test('replies carry security headers', async () => {
  expect(
    Object.fromEntries((await servers[0].visitor.get('/health')).headers),
  ).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('the log names each request, and holds no address, code or token', async () => {
  const [server] = servers;
  const person = await signIn(server);
  const { headers } = await person.get(`/health?q=${person.email}`);
  const reqId = headers.get('x-request-id');
  await eventually(() => expect(server.log).toContain(reqId));
  expect(server.log.trim().split('\n').map(JSON.parse)).toContainEqual(
    expect.objectContaining({ reqId, route: '/health', status: 200 }),
  );
  expect(server.log).not.toMatch(
    new RegExp(
      `@genchi|${person.token}|[^:\\w]${mailbox.lastCode(person.email)}\\b`,
    ),
  );
});

test('SIGTERM ends a server cleanly while the other serves on', async () => {
  servers[0].child.kill('SIGTERM');
  expect(await once(servers[0].child, 'exit')).toEqual([0, null]);
  expect((await servers[1].visitor.get('/health')).status).toBe(200);
});
