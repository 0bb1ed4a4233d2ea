import { randomUUID } from 'node:crypto';
import { DAY } from '@genchi/domain/time';
import pg from 'pg';
import { TEST_CARDS } from './testCards.js';

const HOLD_LIFETIME = 7 * DAY;

const TABLES = `
  SELECT pg_advisory_xact_lock(hashtext('payments stand-in'));
  CREATE SCHEMA IF NOT EXISTS stand_in;
  CREATE TABLE IF NOT EXISTS stand_in.setups (token text PRIMARY KEY, customer_id text, card_id text UNIQUE, number text);
  CREATE TABLE IF NOT EXISTS stand_in.intents (
    id text PRIMARY KEY, key text UNIQUE, "customerId" text, "amountYen" integer, state text,
    "actionToken" text UNIQUE, "holdExpiresAt" timestamptz, refund text, disputed boolean DEFAULT false);`;

const newId = prefix => `${prefix}_${randomUUID().replaceAll('-', '')}`;

const firstState = (number, offSession) => {
  if (number === TEST_CARDS.asksFor3DSecure) {
    return offSession ? 'failed' : 'requires_action';
  }
  return !number || number === TEST_CARDS.declinesAtJoin
    ? 'failed'
    : 'authorized';
};

/** A card processor of our own. Its books are in PostgreSQL, so they outlive a server and can serve several. */
export const openPaymentsStandIn = async ({ databaseUrl, clock }) => {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 4 });
  pool.on('error', () => {});
  await pool.query(TABLES);
  const rows = async (text, values) => (await pool.query(text, values)).rows;

  const withLapse = intent =>
    intent?.state === 'authorized' && intent.holdExpiresAt <= clock.now()
      ? { ...intent, state: 'released' }
      : (intent ?? null);
  const findBy = async (column, value) =>
    withLapse(
      (
        await rows(`SELECT * FROM stand_in.intents WHERE "${column}" = $1`, [
          value,
        ])
      )[0],
    );
  const ledger = async () =>
    (await rows('SELECT * FROM stand_in.intents')).map(withLapse);

  const move = async (id, from, to) => {
    const { state } = await findBy('id', id);
    if (from.includes(state)) {
      await rows(
        'UPDATE stand_in.intents SET state = $3 WHERE id = $1 AND state = $2',
        [id, state, to],
      );
    }
    return findBy('id', id);
  };

  const payments = {
    publishableKey: 'pk_test_stand_in',
    createCustomer: async ({ userId }) => `cus_${userId}`,
    deleteCustomer: customerId =>
      rows('DELETE FROM stand_in.setups WHERE customer_id = $1', [customerId]),
    createCardSetup: async customerId =>
      (
        await rows(
          'INSERT INTO stand_in.setups VALUES ($1, $2) RETURNING token',
          [newId('seti'), customerId],
        )
      )[0].token,
    readCardSetup: async token => {
      const [setup] = await rows(
        'SELECT * FROM stand_in.setups WHERE token = $1',
        [token],
      );
      return setup
        ? {
            customerId: setup.customer_id,
            card: setup.card_id && {
              id: setup.card_id,
              brand: 'visa',
              last4: setup.number.slice(-4),
              fingerprint: `fp_${setup.number.slice(-8)}`,
            },
          }
        : null;
    },
    detachCard: cardId =>
      rows('DELETE FROM stand_in.setups WHERE card_id = $1', [cardId]),
    authorize: async ({ key, customerId, cardId, amountYen, offSession }) => {
      const [card] = await rows(
        'SELECT number FROM stand_in.setups WHERE card_id = $1',
        [cardId],
      );
      const state = firstState(card?.number, offSession);
      await rows(
        'INSERT INTO stand_in.intents VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (key) DO NOTHING',
        [
          newId('pi'),
          key,
          customerId,
          amountYen,
          state,
          state === 'requires_action' ? newId('secret') : null,
          new Date(clock.now().getTime() + HOLD_LIFETIME),
        ],
      );
      return findBy('key', key);
    },
    findIntent: ({ key }) => findBy('key', key),
    readIntent: id => findBy('id', id),
    capture: id => move(id, ['authorized'], 'captured'),
    release: id => move(id, ['authorized', 'requires_action'], 'released'),
    refund: id => move(id, ['captured'], 'refunded'),
  };

  return {
    payments,
    ledger,
    /** What the card sheet does. Gives false for a card that the processor refuses. */
    enterCard: async (token, number) => {
      if (
        !Object.values(TEST_CARDS).includes(number) ||
        number === TEST_CARDS.refusedWhenSaved
      ) {
        return false;
      }
      const saved = await rows(
        'UPDATE stand_in.setups SET card_id = $2, number = $3 WHERE token = $1 AND card_id IS NULL RETURNING token',
        [token, newId('pm'), number],
      );
      return saved.length > 0;
    },
    /** What the member does in a 3-D Secure challenge. */
    answerChallenge: async (actionToken, passes) =>
      move(
        (await findBy('actionToken', actionToken)).id,
        ['requires_action'],
        passes ? 'authorized' : 'failed',
      ),
    close: () => pool.end(),
  };
};
