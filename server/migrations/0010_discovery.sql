-- Up Migration

CREATE INDEX users_favourite_keys ON users USING gin (favourite_keys);

-- Tours whose fans have been told. A row goes once the tour's last listed date is over.
CREATE TABLE announced_tours (
  artist_id uuid NOT NULL REFERENCES artists ON DELETE CASCADE,
  tour_key text COLLATE "C" NOT NULL,
  listed_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  PRIMARY KEY (artist_id, tour_key)
);

CREATE TABLE event_watches (
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (event_id, user_id)
);

CREATE INDEX ON event_watches (user_id);

CREATE TABLE listing_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  details text NOT NULL,
  area text,
  day date,
  -- Equal for requests that ask for the same thing, which are answered together.
  wish_key text COLLATE "C" NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'listed', 'declined')),
  event_id uuid REFERENCES events,
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  CHECK ((state = 'open') = (closed_at IS NULL)),
  CHECK ((state = 'listed') = (event_id IS NOT NULL))
);

CREATE UNIQUE INDEX ON listing_requests (wish_key, user_id) WHERE state = 'open';
CREATE INDEX ON listing_requests (state, created_at, id);
CREATE INDEX ON listing_requests (user_id);
