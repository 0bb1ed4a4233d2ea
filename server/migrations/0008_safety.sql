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

-- What operators have done about an account. At most one sanction is in force.
CREATE TABLE decisions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  operator_id uuid NOT NULL REFERENCES users CHECK (operator_id <> user_id),
  action text NOT NULL CHECK (action IN (
    'warn', 'suspend', 'ban', 'dismiss', 'lift', 'remove_message', 'remove_note', 'remove_avatar'
  )),
  note text NOT NULL,
  in_force boolean NOT NULL CHECK (NOT in_force OR action IN ('warn', 'suspend', 'ban')),
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX ON decisions (user_id, id);
CREATE UNIQUE INDEX ON decisions (user_id) WHERE in_force;

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  target_user_id uuid NOT NULL REFERENCES users,
  subject text NOT NULL CHECK (subject IN ('message', 'profile', 'note')),
  group_id uuid REFERENCES groups,
  -- No foreign key: the message goes when its chat does.
  message_id uuid,
  reason text NOT NULL
    CHECK (reason IN ('dating_sexual', 'religious_mlm', 'harassment', 'no_show', 'other')),
  details text NOT NULL,
  evidence jsonb NOT NULL,
  client_key text,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  decision_id bigint REFERENCES decisions CHECK ((decision_id IS NULL) = (state = 'open')),
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  UNIQUE (reporter_id, client_key)
);

CREATE INDEX ON reports (target_user_id, state, created_at, id);
CREATE INDEX ON reports (decision_id);
CREATE INDEX ON reports (closed_at);

-- Keyed hashes of the cards an account has saved and, once it is deleted, of its address.
CREATE TABLE identity_hashes (
  hash bytea NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (hash, user_id)
);

CREATE INDEX ON identity_hashes (user_id);

CREATE TABLE card_matches (
  user_id uuid NOT NULL REFERENCES users,
  earlier_user_id uuid NOT NULL REFERENCES users,
  is_reviewed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, earlier_user_id)
);

-- The queue: one row per person with open reports or card matches, so that a page is one index scan.
CREATE TABLE cases (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- 0 is flagged by reporters, 1 is flagged by a returning card, 2 is not flagged.
  rank smallint NOT NULL,
  waiting_since timestamptz(3) NOT NULL,
  report_count integer NOT NULL,
  reporter_count integer NOT NULL,
  reasons text[] NOT NULL,
  has_returning_card boolean NOT NULL,
  flagged boolean GENERATED ALWAYS AS (rank < 2) STORED
);

CREATE INDEX ON cases (rank, waiting_since, user_id);

-- Operators look members up by the start of a nickname or an address.
CREATE FUNCTION lookup_key(typed text) RETURNS text IMMUTABLE PARALLEL SAFE LANGUAGE sql
RETURN translate(
  lower(normalize(typed, NFKC) COLLATE "C"),
  'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶ',
  'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖ'
);

CREATE INDEX ON users ((lookup_key(nickname) COLLATE "C"), id);
CREATE INDEX ON users ((email COLLATE "C"), id);
CREATE INDEX ON users (signed_up_at, id);

CREATE TABLE refused_words (
  id bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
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

CREATE INDEX ON audit_entries (subject_id, id);
CREATE INDEX ON audit_entries (operator_id, id);

-- For the console's chart of groups per day.
CREATE INDEX ON groups (created_at);
CREATE INDEX ON groups (confirmed_at);
CREATE INDEX ON groups (closed_at) WHERE status = 'cancelled';

-- The chart's days that are over, each counted once.
CREATE TABLE group_days (
  starts_at timestamptz(3) PRIMARY KEY,
  started integer NOT NULL,
  confirmed integer NOT NULL,
  cancelled integer NOT NULL
);
