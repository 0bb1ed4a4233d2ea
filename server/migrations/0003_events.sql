-- Up Migration

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  artist_names text[] NOT NULL,
  keywords text[] NOT NULL DEFAULT '{}',
  category text NOT NULL
    CHECK (category IN ('concert', 'festival', 'fan_activity', 'entertainment')),
  venue_name text NOT NULL,
  area text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  cancelled_at timestamptz(3),
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL
);

-- Every title, place and start that a listing has had, so that importing a file again
-- adds nothing even after one of its listings was corrected or cancelled.
CREATE TABLE listing_keys (
  key text NOT NULL,
  event_id uuid NOT NULL REFERENCES events,
  PRIMARY KEY (key, event_id)
);

-- The event that each Idempotency-Key produced, so that a retried request lists nothing twice.
CREATE TABLE listing_retries (
  operator_id uuid NOT NULL REFERENCES users,
  client_key text NOT NULL,
  event_id uuid NOT NULL REFERENCES events,
  PRIMARY KEY (operator_id, client_key)
);
