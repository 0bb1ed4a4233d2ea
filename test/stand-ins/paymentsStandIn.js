import { createHmac, hash } from 'node:crypto';
import { Refusal } from '@genchi/domain/errors';
import pg from 'pg';
import { withCallFaults } from './callFaults.js';
import { createStandInCards, SETUPS_TABLE } from './standInCards.js';
import { createStandInIntents, INTENTS_TABLE } from './standInIntents.js';

const SIGNATURE_HEADER = 'stand-in-signature';

const sign = body =>
  createHmac('sha256', 'payments stand-in').update(body).digest('hex');

const readWebhook = (rawBody, headers) => {
  if (headers[SIGNATURE_HEADER] !== sign(rawBody)) {
    throw new Refusal('invalid_signature');
  }
  return JSON.parse(rawBody);
};

const sendWebhook = async (serverUrl, intentId) => {
  const body = JSON.stringify({ intentId });
  const response = await fetch(`${serverUrl}/payments/webhook`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      [SIGNATURE_HEADER]: sign(body),
    },
    body,
  });
  if (!response.ok) {
    throw new Error(`The webhook was answered with ${response.status}.`);
  }
};

/** A card processor of our own. Its books are in PostgreSQL, so they outlive a server and can serve several. */
export const openPaymentsStandIn = async ({ databaseUrl, clock }) => {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 4 });
  pool.on('error', () => {});
  await pool.query(`
    SELECT pg_advisory_xact_lock(hashtext('payments stand-in'));
    CREATE SCHEMA IF NOT EXISTS stand_in; ${SETUPS_TABLE}; ${INTENTS_TABLE}`);
  const rows = async (text, values) =>
    (await pool.query({ name: hash('sha1', text), text, values })).rows;

  const { enterCard, findNumber, ...cards } = createStandInCards(rows);
  const intents = createStandInIntents({ rows, clock, findNumber });
  const faults = withCallFaults({ ...cards.calls, ...intents.calls });

  return {
    payments: {
      publishableKey: 'pk_test_stand_in',
      callsPerSecond: 5000,
      ...faults.calls,
      listIntents: intents.listIntents,
      readWebhook,
    },
    enterCard,
    ...intents.controls,
    ...faults.controls,
    sendWebhook,
    close: () => pool.end(),
  };
};
