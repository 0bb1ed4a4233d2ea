-- Up Migration

-- A channel shares its group's id. Its own row keeps senders off the group's lock.
CREATE TABLE channels (
  id uuid PRIMARY KEY REFERENCES groups,
  last_seq integer NOT NULL,
  removed_count integer NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  seq integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('user', 'system')),
  -- The sender, or the member whom a system message is about.
  user_id uuid REFERENCES users,
  -- A member's message has none once an operator has removed it.
  text text,
  client_id text,
  system_kind text,
  system_values jsonb,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (channel_id, seq)
);

CREATE UNIQUE INDEX ON messages (client_id, user_id, channel_id) WHERE client_id IS NOT NULL;
CREATE INDEX ON messages (user_id, sent_at) WHERE kind = 'user';

CREATE TABLE read_marks (
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  seq integer NOT NULL,
  PRIMARY KEY (channel_id, user_id)
);

CREATE TABLE meetup_seats (
  membership_id uuid PRIMARY KEY REFERENCES memberships,
  spot_me text NOT NULL DEFAULT '',
  arrival text CHECK (arrival IN ('arrived', 'late')),
  -- The meeting times that the arrival and the reminder were for: a moved event voids both.
  arrival_for timestamptz(3),
  reminded_for timestamptz(3)
);
