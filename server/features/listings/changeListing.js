import { Refusal } from '@genchi/domain/errors';
import { cancellationInput, eventInput } from '@genchi/domain/events';
import { parseInput } from '@genchi/domain/fields';
import { inTransaction } from '../../platform/database.js';
import { cancelEventGroups, moveEventGroups } from '../groups/eventChanges.js';
import { indexEvents } from '../search/indexing.js';
import { auditListing } from './audit.js';
import { lockListing } from './findListing.js';
import { rememberKeys } from './listingKeys.js';

const updateEvent = ({ db }, eventId, listing) =>
  db.one(
    `UPDATE events SET title = $2, artist_names = $3, keywords = $4, category = $5,
       venue_name = $6, area = $7, starts_at = $8, ends_at = $9
     WHERE id = $1 RETURNING *`,
    [
      eventId,
      listing.title,
      listing.artistNames,
      listing.keywords,
      listing.category,
      listing.venueName,
      listing.area,
      listing.startsAt,
      listing.endsAt,
    ],
  );

/** Groups move with the event's time and place. */
export const editListing = (services, operatorId, eventId, changes) =>
  inTransaction(services, async tx => {
    const before = await lockListing(tx, eventId);
    if (before.cancelledAt) {
      throw new Refusal('listing_cancelled');
    }
    const listing = parseInput(eventInput, { ...before, ...changes });
    const after = await updateEvent(tx, eventId, listing);
    await rememberKeys(tx, [after]);
    await indexEvents(tx, [eventId]);
    await moveEventGroups(tx, { before, after });
    await auditListing(tx, after, { operatorId, action: 'edit_event' });
    return after;
  });

/** Cancels its groups and returns their fees. A repeat changes nothing. */
export const cancelListing = (services, operatorId, eventId, input) =>
  inTransaction(services, async tx => {
    const { note } = parseInput(cancellationInput, input);
    const before = await lockListing(tx, eventId);
    if (before.cancelledAt) {
      return before;
    }
    const event = await tx.db.one(
      'UPDATE events SET cancelled_at = $2 WHERE id = $1 RETURNING *',
      [eventId, tx.clock.now()],
    );
    await indexEvents(tx, [eventId]);
    await cancelEventGroups(tx, event);
    await auditListing(tx, event, { operatorId, action: 'cancel_event', note });
    return event;
  });
