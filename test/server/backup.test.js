import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { createDatabaseIfMissing } from '../../dev/databases.js';
import { formGroup, paymentsOf } from '../support/groups.js';
import {
  newDatabaseUrl,
  serverForFile,
  startTestServer,
} from '../support/testServer.js';

const original = serverForFile();
let restored;
afterAll(() => restored?.close());

const followTheManual = async variables => {
  const manual = await readFile('docs/deployment.md', 'utf8');
  const commands = manual.match(/^pg_(dump|restore) .*/gm).join(' && ');
  const cwd = await mkdtemp(join(tmpdir(), 'genchi-backup-'));
  await promisify(execFile)('sh', ['-c', commands], {
    cwd,
    env: { ...process.env, ...variables },
  });
  await rm(cwd, { recursive: true });
};

test('a database dumped and restored as documented serves the same things, and carries on', async () => {
  const {
    group,
    members: [member],
  } = await formGroup(original);
  const socket = await member.connect();
  await socket.emitWithAck('message', {
    channelId: group.id,
    text: '髙橋です👩‍🎤',
  });
  const form = new FormData();
  const photo = sharp({
    create: { width: 9, height: 9, channels: 3, background: 'red' },
  });
  form.append('file', new Blob([await photo.png().toBuffer()]));
  const { avatarUrl } = await member.must.put('/me/avatar', form);
  await original.drainJobs();

  const databaseUrl = newDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await followTheManual({
    DATABASE_URL: original.databaseUrl,
    NEW_DATABASE_URL: databaseUrl,
  });
  restored = await startTestServer({ databaseUrl });

  const paths = [
    '/me',
    `/groups/${group.id}`,
    '/me/payments',
    avatarUrl,
    `/channels/${group.id}/messages`,
    '/events?q=comet',
  ];
  const readAll = client =>
    Promise.all(paths.map(path => client.must.get(path)));
  const afterwards = member.via(restored.url);
  const served = await readAll(afterwards);
  expect(served).toEqual(await readAll(member));
  expect(JSON.stringify(served)).toContain('髙橋です👩‍🎤');

  await afterwards.must.post(`/groups/${group.id}/leave`);
  expect(await paymentsOf(afterwards)).toMatchObject([{ state: 'refunded' }]);
});
