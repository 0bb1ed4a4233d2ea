import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateSchema } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 10_000;

/** Servers that start together take turns, and the later ones find nothing to do. */
export const migrate = async databaseUrl => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(
      "SELECT pg_advisory_lock(hashtext('genchi migrations'))",
    );
    await migrateJobQueue({ connectionString: databaseUrl });
    await migrateSchema({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
  } finally {
    await client.end();
  }
};
