import { Refusal } from '@genchi/domain/errors';
import { eventInput } from '@genchi/domain/events';
import { parseInput } from '@genchi/domain/fields';
import { inTransaction } from '../../platform/database.js';
import { fulfilListingRequest } from '../discovery/requests.js';
import { auditListing } from './audit.js';
import { findListing } from './findListing.js';
import { insertEvents } from './insertEvents.js';
import { isListedNow, lockListings, separateListed } from './listingKeys.js';

export const addListing = (
  services,
  operatorId,
  { requestId, unlessListed, ...input },
) =>
  inTransaction(services, async tx => {
    const listing = parseInput(eventInput, input);
    if (unlessListed) {
      await lockListings(tx);
      if (await isListedNow(tx, listing)) {
        throw new Refusal('already_listed');
      }
    }
    const [event] = await insertEvents(tx, operatorId, [listing]);
    if (requestId) {
      await fulfilListingRequest(tx, requestId, event);
    }
    await auditListing(tx, event, { operatorId, action: 'create_event' });
    return event;
  });

/** Lists whichever of these are new, all or none, as one audited `action`. */
export const addUnlisted = (services, listings, { operatorId, action }) =>
  inTransaction(services, async tx => {
    await lockListings(tx);
    const { items, skipped } = await separateListed(tx, listings);
    if (items.length === 0) {
      return { items, skipped };
    }
    const events = await insertEvents(tx, operatorId, items);
    await auditListing(tx, events[0], {
      operatorId,
      action,
      count: events.length,
    });
    return { items: events, skipped };
  });

/** Each of `dates` has a `startsAt`, and may have a venue and area of its own. */
export const copyListing = async (services, operatorId, eventId, dates) => {
  const original = await findListing(services, eventId);
  const duration = original.endsAt - original.startsAt;
  const copies = dates.map(date =>
    parseInput(eventInput, {
      ...original,
      ...date,
      endsAt: new Date(Date.parse(date.startsAt) + duration),
    }),
  );
  return addUnlisted(services, copies, { operatorId, action: 'copy_event' });
};
