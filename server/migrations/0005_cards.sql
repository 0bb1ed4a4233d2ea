-- Up Migration

-- Every card that the provider keeps for a member. users.card_id names the one in use.
CREATE TABLE saved_cards (
  card_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  state text NOT NULL DEFAULT 'in_use' CHECK (state IN ('in_use', 'replaced', 'detached'))
);

CREATE INDEX ON saved_cards (user_id);
CREATE INDEX ON saved_cards (card_id) WHERE state = 'replaced';

CREATE INDEX users_with_customer_to_delete ON users (id)
WHERE status = 'deleted' AND payment_customer_id IS NOT NULL;
