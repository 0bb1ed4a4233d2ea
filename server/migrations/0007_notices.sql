-- Up Migration

CREATE TABLE notices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3)
);

CREATE INDEX ON notices (user_id, id);
CREATE INDEX ON notices (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notices USING brin (created_at);
