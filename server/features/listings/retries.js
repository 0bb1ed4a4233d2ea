import { inTransaction } from '../../platform/database.js';
import { addListing } from './addListings.js';
import { lockListings } from './listingKeys.js';

/** A repeat of an operator's `clientKey` gives the event that its first use listed. */
export const addListingOnce = (services, operatorId, input, clientKey) =>
  inTransaction(services, async tx => {
    await lockListings(tx);
    const first = await tx.db.one(
      `SELECT events.* FROM listing_retries JOIN events ON events.id = event_id
       WHERE operator_id = $1 AND client_key = $2`,
      [operatorId, clientKey],
    );
    if (first) {
      return first;
    }
    const event = await addListing(tx, operatorId, input);
    await tx.db.run(
      'INSERT INTO listing_retries (operator_id, client_key, event_id) VALUES ($1, $2, $3)',
      [operatorId, clientKey, event.id],
    );
    return event;
  });
