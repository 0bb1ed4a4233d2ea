import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
const NO_SUCH_DATABASE = '3D000';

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

const administer = (url, text) =>
  queryOnce(siblingDatabaseUrl('postgres', url), text);

const quotedName = url => pg.escapeIdentifier(databaseName(url));

export const createDatabaseIfMissing = url =>
  queryOnce(url, 'SELECT').catch(error => {
    if (error.code !== NO_SUCH_DATABASE) {
      throw new Error(
        `Can't use PostgreSQL at ${new URL(url).host} (${error.message || error.code}): start it, or set DATABASE_URL=postgres://user:password@host:port/genchi`,
      );
    }
    return administer(
      url,
      `CREATE DATABASE ${quotedName(url)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });

export const dropDatabase = url =>
  administer(url, `DROP DATABASE IF EXISTS ${quotedName(url)} WITH (FORCE)`);
