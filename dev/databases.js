import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/genchi';

export const databaseName = url =>
  decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same PostgreSQL server. */
export const siblingDatabaseUrl = (name, url = DATABASE_URL) =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

export const queryOnce = async (url, text, values) => {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
};

const administer = (url, text, values) =>
  queryOnce(siblingDatabaseUrl('postgres', url), text, values);

const quotedName = url => pg.escapeIdentifier(databaseName(url));

export const createDatabaseIfMissing = async url => {
  const found = await administer(
    url,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName(url)],
  );
  if (found.length === 0) {
    await administer(
      url,
      `CREATE DATABASE ${quotedName(url)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
};

export const dropDatabase = url =>
  administer(url, `DROP DATABASE IF EXISTS ${quotedName(url)} WITH (FORCE)`);
