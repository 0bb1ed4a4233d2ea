import { DAY, HOUR } from '@genchi/domain/time';
import { newId } from './standInCards.js';
import { TEST_CARDS } from './testCards.js';

const HOLD_LIFETIME = 7 * DAY;
/** How long the slow card's refund stays pending, and the failing card's looks successful. */
export const REFUND_SETTLING_TIME = HOUR;

export const INTENTS_TABLE = `CREATE TABLE IF NOT EXISTS stand_in.intents (
  id text PRIMARY KEY, key text UNIQUE, "customerId" text, "amountYen" integer, number text, state text,
  "actionToken" text UNIQUE, "createdAt" timestamptz, "holdExpiresAt" timestamptz,
  "refundedAt" timestamptz, "refundKeys" text[] DEFAULT '{}', disputed boolean DEFAULT false,
  "captureFails" boolean DEFAULT false, version integer DEFAULT 0)`;

const firstState = (number, offSession) => {
  if (number === TEST_CARDS.asksFor3DSecure) {
    return offSession ? 'failed' : 'requires_action';
  }
  return number === TEST_CARDS.declinesAtJoin ? 'failed' : 'authorized';
};

/** What time alone has made of a stored intent. */
const standing = ({ state, number, holdExpiresAt, refundedAt }, now) => {
  if (state === 'authorized' && holdExpiresAt <= now) {
    return { state: 'released', refund: null };
  }
  if (state === 'refunded') {
    const hasSettled = now - refundedAt >= REFUND_SETTLING_TIME;
    if (number === TEST_CARDS.refundIsSlow && !hasSettled) {
      return { state: 'captured', refund: 'pending' };
    }
    if (number === TEST_CARDS.refundFails && hasSettled) {
      return { state: 'captured', refund: 'failed' };
    }
  }
  return { state, refund: null };
};

/** The stand-in processor's holds, charges and refunds. */
export const createStandInIntents = ({ rows, clock, findNumber }) => {
  const present = row => {
    if (!row) {
      return null;
    }
    const { id, key, customerId, amountYen, disputed } = row;
    const { state, refund } = standing(row, clock.now());
    return {
      id,
      key,
      customerId,
      amountYen,
      state,
      actionToken: state === 'requires_action' ? row.actionToken : null,
      holdExpiresAt: state === 'authorized' ? row.holdExpiresAt : null,
      refund,
      disputed,
    };
  };

  const findRow = async (column, value) =>
    (
      await rows(`SELECT * FROM stand_in.intents WHERE "${column}" = $1`, [
        value,
      ])
    )[0];
  const findBy = async (column, value) => present(await findRow(column, value));

  /** `decide` gives the columns to change, or false to refuse. It decides again if another caller got there first. */
  const change = async (id, decide) => {
    const row = await findRow('id', id);
    const changes = row && decide(present(row), row);
    if (!changes) {
      return present(row);
    }
    const assignments = Object.keys(changes).map(
      (column, index) => `"${column}" = $${index + 3}`,
    );
    const [changed] = await rows(
      `UPDATE stand_in.intents SET ${assignments}, version = version + 1
       WHERE id = $1 AND version = $2 RETURNING *`,
      [id, row.version, ...Object.values(changes)],
    );
    return changed ? present(changed) : change(id, decide);
  };

  const authorize = async request => {
    const { key, customerId, amountYen, offSession } = request;
    const number = await findNumber(request);
    const now = clock.now();
    const [created] = number
      ? await rows(
          `INSERT INTO stand_in.intents VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
           ON CONFLICT (key) DO NOTHING RETURNING *`,
          [
            newId('pi'),
            key,
            customerId,
            amountYen,
            number,
            firstState(number, offSession),
            newId('secret'),
            now,
            new Date(now.getTime() + HOLD_LIFETIME),
          ],
        )
      : [];
    const neverMade = {
      ...request,
      id: null,
      state: 'failed',
      disputed: false,
    };
    return present(created ?? (await findRow('key', key)) ?? neverMade);
  };

  const refund = async (id, key) => {
    const intent = await change(
      id,
      (current, { refundKeys }) =>
        current.state === 'captured' &&
        current.refund !== 'pending' &&
        !current.disputed &&
        !refundKeys.includes(key) && {
          state: 'refunded',
          refundedAt: clock.now(),
          refundKeys: [...refundKeys, key],
        },
    );
    return intent?.state === 'captured' && !intent.refund
      ? { ...intent, refund: 'failed' }
      : intent;
  };

  const ledger = async () =>
    (await rows('SELECT * FROM stand_in.intents ORDER BY "createdAt", id')).map(
      present,
    );

  async function* listIntents({ createdSince, afterId }) {
    const found = await rows(
      `SELECT * FROM stand_in.intents WHERE "createdAt" >= $1 AND ($2::text IS NULL
         OR ("createdAt", id) < (SELECT "createdAt", id FROM stand_in.intents WHERE id = $2))
       ORDER BY "createdAt" DESC, id DESC`,
      [createdSince, afterId],
    );
    yield* found.map(present);
  }

  return {
    listIntents,
    calls: {
      authorize,
      findIntent: ({ key }) => findBy('key', key),
      readIntent: id => findBy('id', id),
      capture: id =>
        change(
          id,
          ({ state }, { captureFails }) =>
            state === 'authorized' && {
              state: captureFails ? 'failed' : 'captured',
            },
        ),
      release: id =>
        change(
          id,
          ({ state }) =>
            ['authorized', 'requires_action'].includes(state) && {
              state: 'released',
            },
        ),
      refund,
    },

    controls: {
      ledger,
      /** What the member does in a 3-D Secure challenge. */
      answerChallenge: async (actionToken, passes) =>
        change(
          (await findRow('actionToken', actionToken))?.id,
          ({ state }) =>
            state === 'requires_action' && {
              state: passes ? 'authorized' : 'failed',
            },
        ),
      // What a card's issuer can do unasked.
      lapseHold: id =>
        change(
          id,
          ({ state }) => state === 'authorized' && { state: 'released' },
        ),
      failCapture: id => change(id, () => ({ captureFails: true })),
      dispute: id =>
        change(id, ({ state }) => state === 'captured' && { disputed: true }),
    },
  };
};
