-- Up Migration

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);

CREATE INDEX ON blocks (blocked_id, blocker_id);

-- A block hides people in both directions.
CREATE VIEW hidden_people AS
SELECT blocker_id AS viewer_id, blocked_id AS user_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;

-- A group is hidden with its hidden member, unless the viewer sits in it too.
CREATE VIEW hidden_groups AS
SELECT hidden.viewer_id, theirs.group_id
FROM hidden_people hidden
JOIN memberships theirs ON theirs.user_id = hidden.user_id AND theirs.state = 'joined'
WHERE NOT EXISTS (
  SELECT FROM memberships mine
  WHERE mine.group_id = theirs.group_id AND mine.user_id = hidden.viewer_id AND mine.state = 'joined'
);

CREATE TABLE refused_words (
  folded text PRIMARY KEY CHECK (folded <> ''),
  word text NOT NULL
);

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  operator_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  subject_type text NOT NULL,
  subject_id text,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);
