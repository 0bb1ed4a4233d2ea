-- Up Migration

-- A row exists from the first sign-in, so that a card can be saved before sign-up ends.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  nickname text,
  birth_date date,
  avatar_id uuid,
  avatar_preset smallint NOT NULL DEFAULT 0,
  favourite_artists text[] NOT NULL DEFAULT '{}',
  -- favourite_artists after nameKey(), for matching.
  favourite_keys text[] NOT NULL DEFAULT '{}',
  home_area text,
  language text NOT NULL DEFAULT 'ja' CHECK (language IN ('ja', 'en')),
  reminder_mail boolean NOT NULL DEFAULT true,
  discovery_mail boolean NOT NULL DEFAULT false,
  artist_notices boolean NOT NULL DEFAULT true,
  payment_customer_id text UNIQUE,
  card_id text,
  card_brand text,
  card_last4 text,
  status text NOT NULL DEFAULT 'active'
    CHECK (status IN ('active', 'warned', 'suspended', 'banned', 'deleted')),
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'operator')),
  signed_up_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT deleted_users_are_anonymous CHECK (
    status <> 'deleted' OR num_nonnulls(email, nickname, birth_date, avatar_id, home_area) = 0
  )
);

CREATE TABLE avatars (
  user_id uuid PRIMARY KEY REFERENCES users,
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  image bytea NOT NULL
);

ALTER TABLE users ADD FOREIGN KEY (avatar_id) REFERENCES avatars (id) ON DELETE SET NULL;
CREATE INDEX ON users (avatar_id) WHERE avatar_id IS NOT NULL;

-- All that one member may see of another in a list.
CREATE VIEW people AS
SELECT id, nickname, '/avatars/' || avatar_id AS "avatarUrl", avatar_preset AS "avatarPreset"
FROM users;

CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX ON sessions (user_id);
