import {
  databaseName,
  dropDatabase,
  queryOnce,
  siblingDatabaseUrl,
} from '../../../dev/databases.js';
import { startStandInServer } from '../../../dev/standInServer.js';
import { listEvent } from '../../support/events.js';
import { signUp } from '../../support/people.js';
import { titlesFound } from '../../support/search.js';
import { newDatabaseUrl } from '../../support/testServer.js';

const databaseUrl = newDatabaseUrl();
let server;

beforeAll(async () => {
  await queryOnce(
    siblingDatabaseUrl('postgres'),
    `CREATE DATABASE ${databaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );
  server = await startStandInServer({ databaseUrl });
});

afterAll(async () => {
  await server?.close();
  await dropDatabase(databaseUrl);
});

test('search works under the C locale, which knows no letter beyond ASCII', async () => {
  const fan = await signUp(server, { card: null });
  await listEvent(server, { title: 'ÉTÉ ЛЕТО 嵐', artistNames: ['ヨルシカ'] });
  for (const q of ['été', 'лето', '嵐', 'ﾖﾙｼｶ']) {
    expect(await titlesFound(fan, { q })).toEqual(['ÉTÉ ЛЕТО 嵐']);
  }
});
