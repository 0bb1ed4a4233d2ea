import { Refusal } from '@genchi/domain/errors';
import { inTransaction } from '../../platform/database.js';
import { announceChange } from '../../platform/live.js';
import { lockOwnAccount } from '../safety/accountLocks.js';
import { noteCardFingerprint } from '../safety/identities.js';
import { presentCard } from './cardView.js';

const askProvider = ({ log }, call) =>
  call.catch(err => {
    log.warn({ err }, 'card provider did not answer');
    throw new Refusal('card_provider_unavailable');
  });

const readCustomerId = async ({ db }, userId) =>
  (
    await db.one('SELECT payment_customer_id FROM users WHERE id = $1', [
      userId,
    ])
  ).paymentCustomerId;

const createCustomer = async (services, userId) => {
  const createdId = await askProvider(
    services,
    services.payments.createCustomer({ userId }),
  );
  const { paymentCustomerId } = await services.db.one(
    `UPDATE users SET payment_customer_id = coalesce(payment_customer_id, $2)
     WHERE id = $1 RETURNING payment_customer_id`,
    [userId, createdId],
  );
  return paymentCustomerId;
};

/** Gives the token that the provider's card sheet needs. The card's number goes from there to the provider. */
export const startCardSetup = async (services, userId) => {
  const customerId =
    (await readCustomerId(services, userId)) ??
    (await createCustomer(services, userId));
  return askProvider(services, services.payments.createCardSetup(customerId));
};

const adoptCard = (services, userId, card) =>
  inTransaction(services, async tx => {
    const account = await lockOwnAccount(tx, userId);
    const isNew = await tx.db.run(
      'INSERT INTO saved_cards (card_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [card.id, userId],
    );
    // A late repeat of an earlier confirmation must not bring a replaced card back.
    if (!isNew) {
      return presentCard(account);
    }
    await tx.db.run(
      `WITH replaced AS (
         UPDATE saved_cards SET state = 'replaced'
         WHERE user_id = $1 AND card_id <> $2 AND state = 'in_use')
       UPDATE users SET card_id = $2, card_brand = $3, card_last4 = $4 WHERE id = $1`,
      [userId, card.id, card.brand, card.last4],
    );
    await noteCardFingerprint(tx, userId, card.fingerprint);
    announceChange(tx, [userId], ['me']);
    return card;
  });

/** The app's word is not enough: the provider must say that a card was saved, and for this member. */
export const confirmCardSetup = async (services, userId, setupToken) => {
  const [customerId, setup] = await Promise.all([
    readCustomerId(services, userId),
    askProvider(services, services.payments.readCardSetup(setupToken)),
  ]);
  if (!setup?.card || setup.customerId !== customerId) {
    throw new Refusal('card_not_saved');
  }
  return adoptCard(services, userId, setup.card);
};
