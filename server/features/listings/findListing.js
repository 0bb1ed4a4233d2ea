import { Refusal } from '@genchi/domain/errors';

const readOne =
  query =>
  async ({ db }, eventId) => {
    const event = await db.one(query, [eventId]);
    if (!event) {
      throw new Refusal('not_found');
    }
    return event;
  };

export const findListing = readOne('SELECT * FROM events WHERE id = $1');

export const lockListing = readOne(
  'SELECT * FROM events WHERE id = $1 FOR NO KEY UPDATE',
);
