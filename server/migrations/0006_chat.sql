-- Up Migration

-- A channel shares its group's id. Its own row keeps senders off the group's lock.
CREATE TABLE channels (
  id uuid PRIMARY KEY REFERENCES groups,
  last_seq integer NOT NULL
);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  channel_id uuid NOT NULL REFERENCES channels,
  seq integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('user', 'system')),
  -- The sender, or the member whom a system message is about.
  user_id uuid REFERENCES users,
  text text,
  system_kind text,
  system_values jsonb,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (channel_id, seq)
);
