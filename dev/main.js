import closeWithGrace from 'close-with-grace';
import { runCommand } from '../server/platform/command.js';
import { createDatabaseIfMissing, DATABASE_URL } from './databases.js';
import { openKeptClock } from './keptClock.js';
import { buildPages } from './preview/build.js';
import { servePreview } from './preview/serve.js';
import { seedIfEmpty } from './seed/index.js';
import { OPERATOR_EMAIL } from './seed/members.js';
import { startStandInServer } from './standInServer.js';

// The seed moves the clock, so it gets a server that nobody else is using yet.
const seed = async options => {
  const server = await startStandInServer(options);
  await seedIfEmpty(server);
  await server.close();
};

await runCommand(async () => {
  await createDatabaseIfMissing(DATABASE_URL);
  const options = {
    databaseUrl: DATABASE_URL,
    clock: await openKeptClock(DATABASE_URL),
  };
  console.log('Building the preview and preparing the database…');
  await Promise.all([buildPages({ watch: true }), seed(options)]);
  const server = await startStandInServer({
    ...options,
    host: process.env.HOST || undefined,
    port: Number(process.env.PORT || 3000),
    beforeListen: app => app.register(servePreview),
  });
  closeWithGrace(server.close);

  console.log(`
Genchi is running.

  Three phones and the tool panel  ${server.url}/preview/
  Operator console                 ${server.url}/console/

Sign in with any address; its code appears in the tool panel.
mio@genchi.test is in several groups, and ${OPERATOR_EMAIL} is an operator.`);
});
