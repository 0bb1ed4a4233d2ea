import { hash } from 'node:crypto';
import { foldText } from '@genchi/domain/fold';

/** Equal for two spellings of one show; different for its matinée and its evening. */
export const listingKey = ({ title, venueName, area, startsAt }) =>
  hash(
    'sha256',
    JSON.stringify([
      foldText(title) || title,
      foldText(venueName) || venueName,
      area,
      startsAt,
    ]),
    'base64url',
  );

export const rememberKeys = ({ db }, events) =>
  db.run(
    `INSERT INTO listing_keys (key, event_id) SELECT * FROM unnest($1::text[], $2::uuid[])
     ON CONFLICT DO NOTHING`,
    [events.map(listingKey), events.map(event => event.id)],
  );
