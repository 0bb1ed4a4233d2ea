-- Up Migration

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  starter_id uuid NOT NULL REFERENCES users,
  part text NOT NULL CHECK (part IN ('before', 'after', 'whole')),
  meet_at timestamptz(3) NOT NULL,
  meet_spot text NOT NULL,
  note text NOT NULL DEFAULT '',
  capacity integer NOT NULL CHECK (capacity BETWEEN 3 AND 6),
  member_count integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'confirmed', 'full', 'cancelled', 'completed')),
  deadline_at timestamptz(3) NOT NULL,
  joins_close_at timestamptz(3) NOT NULL,
  confirmed_at timestamptz(3),
  closed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX ON groups (event_id);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL REFERENCES groups,
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  state text NOT NULL DEFAULT 'joined' CHECK (state IN ('joined', 'left', 'removed')),
  joined_at timestamptz(3) NOT NULL,
  left_at timestamptz(3)
);

CREATE INDEX ON memberships (group_id);
CREATE INDEX ON memberships (user_id);
