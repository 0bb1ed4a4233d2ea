import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from './testCards.js';

export const newId = prefix => `${prefix}_${randomUUID().replaceAll('-', '')}`;

export const SETUPS_TABLE = `CREATE TABLE IF NOT EXISTS stand_in.setups (
  token text PRIMARY KEY, customer_id text, card_id text UNIQUE, number text)`;

const canBeSaved = number =>
  Object.values(TEST_CARDS).includes(number) &&
  number !== TEST_CARDS.refusedWhenSaved;

const presentSetup = setup => ({
  customerId: setup.customer_id,
  card: setup.card_id && {
    id: setup.card_id,
    brand: 'visa',
    last4: setup.number.slice(-4),
    fingerprint: `fp_${setup.number.slice(-8)}`,
  },
});

/** The stand-in processor's customers and their cards. */
export const createStandInCards = rows => ({
  calls: {
    createCustomer: async ({ userId }) => `cus_${userId}`,
    deleteCustomer: async customerId => {
      await rows(
        'UPDATE stand_in.setups SET card_id = NULL WHERE customer_id = $1',
        [customerId],
      );
    },
    createCardSetup: async customerId => {
      const token = newId('seti');
      await rows('INSERT INTO stand_in.setups VALUES ($1, $2)', [
        token,
        customerId,
      ]);
      return token;
    },
    readCardSetup: async token => {
      const [setup] = await rows(
        'SELECT * FROM stand_in.setups WHERE token = $1',
        [token],
      );
      return setup ? presentSetup(setup) : null;
    },
    detachCard: async cardId => {
      await rows(
        'UPDATE stand_in.setups SET card_id = NULL WHERE card_id = $1',
        [cardId],
      );
    },
  },

  /** What the card sheet does. Gives false for a card that the processor refuses. */
  enterCard: async (token, number) => {
    if (!canBeSaved(number)) {
      return false;
    }
    const saved = await rows(
      'UPDATE stand_in.setups SET card_id = $2, number = $3 WHERE token = $1 AND number IS NULL RETURNING token',
      [token, newId('pm'), number],
    );
    return saved.length > 0;
  },

  findNumber: async ({ customerId, cardId }) => {
    const [card] = await rows(
      'SELECT number FROM stand_in.setups WHERE card_id = $1 AND customer_id = $2',
      [cardId, customerId],
    );
    return card?.number;
  },
});
