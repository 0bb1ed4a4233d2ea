import { Refusal } from '@genchi/domain/errors';
import { nameKey } from '@genchi/domain/fold';

/** Across a block, a member looks just like a deleted account. */
export const readMemberCard = async ({ db }, viewer, userId) => {
  const card = await db.one(
    `SELECT people.*, favourite_artists,
       ARRAY(
         SELECT name FROM unnest(favourite_artists, favourite_keys) AS favourite (name, key)
         WHERE $1::uuid <> $2::uuid AND (key = ANY ($3) OR EXISTS (
           SELECT FROM artist_synonyms known WHERE known.key = favourite.key AND synonym = ANY ($3)))
       ) AS artists_in_common,
       (SELECT count(*) FROM memberships JOIN groups ON groups.id = group_id
        WHERE user_id = $2 AND state = 'joined' AND groups.status = 'completed') AS meetups_completed
     FROM people JOIN users USING (id)
     WHERE id = $2 AND people.nickname IS NOT NULL
       AND NOT EXISTS (SELECT FROM hidden_people WHERE viewer_id = $1 AND user_id = $2)`,
    [viewer.id, userId, viewer.favouriteArtists.map(nameKey)],
  );
  if (!card) {
    throw new Refusal('not_found');
  }
  return card;
};
