/** Removes what a deleted member was watching and had asked us to list. */
export const eraseDiscoveryData = ({ db }, userId) =>
  db.run(
    `WITH watches AS (DELETE FROM event_watches WHERE user_id = $1)
     DELETE FROM listing_requests WHERE user_id = $1`,
    [userId],
  );
