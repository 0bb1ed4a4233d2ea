import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { pageRoutes } from '../../server/features/console/pages.js';
import { createClient } from '../support/client.js';

const app = Fastify();

let folder;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'genchi-console-'));
});
afterAll(() => Promise.all([app.close(), rm(folder, { recursive: true })]));

test('a server starts before the console is built, and serves it once it is', async () => {
  const dist = join(folder, 'dist');
  await pageRoutes(app, dist);
  const visitor = createClient(
    await app.listen({ host: '127.0.0.1', port: 0 }),
  );
  expect((await visitor.get('/console/queue')).status).toBe(404);

  await mkdir(dist);
  await writeFile(join(dist, 'index.html'), 'Built');
  expect(await visitor.must.get('/console/queue')).toBe('Built');
});
