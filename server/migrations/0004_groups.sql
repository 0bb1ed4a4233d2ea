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
  member_count integer NOT NULL DEFAULT 0 CHECK (member_count >= 0),
  reserved_count integer NOT NULL DEFAULT 0 CHECK (reserved_count >= 0),
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'confirmed', 'full', 'cancelled', 'completed')),
  cancel_reason text,
  deadline_at timestamptz(3) NOT NULL,
  joins_close_at timestamptz(3) NOT NULL,
  confirmed_at timestamptz(3),
  closed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  -- An event lists the groups closest to confirming first.
  list_rank integer NOT NULL GENERATED ALWAYS AS (
    CASE status WHEN 'open' THEN 3 - member_count WHEN 'confirmed' THEN 4 ELSE 5 END
  ) STORED,
  CONSTRAINT seats_within_capacity CHECK (member_count + reserved_count <= capacity),
  CONSTRAINT status_follows_count CHECK (
    CASE status
      WHEN 'open' THEN member_count < 3 AND confirmed_at IS NULL
      WHEN 'confirmed' THEN member_count < capacity AND confirmed_at IS NOT NULL
      WHEN 'full' THEN member_count = capacity AND confirmed_at IS NOT NULL
      ELSE closed_at IS NOT NULL
    END
  )
);

CREATE INDEX ON groups (event_id, list_rank, meet_at, id);
CREATE INDEX ON groups (deadline_at) WHERE status = 'open';
CREATE INDEX ON groups (meet_at) WHERE status IN ('confirmed', 'full');

CREATE FUNCTION refuse_group_reversal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = 'A group confirms once, and stays closed once closed.';
END $$;

CREATE TRIGGER groups_never_go_back BEFORE UPDATE ON groups FOR EACH ROW
WHEN (
  (OLD.status IN ('cancelled', 'completed') AND NEW.status <> OLD.status)
  OR (OLD.confirmed_at IS NOT NULL AND NEW.confirmed_at IS DISTINCT FROM OLD.confirmed_at)
)
EXECUTE FUNCTION refuse_group_reversal();

-- One row per intent at the provider. Its id is the idempotency key of the hold.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- An intent that reconciliation finds may have no known member, and has no event.
  user_id uuid REFERENCES users,
  event_id uuid REFERENCES events,
  group_id uuid REFERENCES groups,
  membership_id uuid,
  amount_yen integer NOT NULL,
  customer_id text,
  card_id text,

  -- What the rules want to become of the money. 'return' is final.
  goal text NOT NULL CHECK (goal IN ('hold', 'charge', 'return')),
  reason text,

  -- What the provider last confirmed. There is no state until it has held or declined.
  provider_intent_id text UNIQUE,
  state text CHECK (state IN ('authorized', 'captured', 'released', 'refunded', 'failed')),
  refund text CHECK (refund IN ('pending', 'failed')),
  disputed boolean NOT NULL DEFAULT false,
  never_arrived boolean NOT NULL DEFAULT false,
  -- Counts recorded answers, so that a slow one cannot replace a newer one.
  version integer NOT NULL DEFAULT 0,

  refunds_wanted integer NOT NULL DEFAULT 1,
  refunds_sent integer NOT NULL DEFAULT 0,
  -- What takes the state toward the goal. Being derived, it cannot be lost in a crash.
  next_step text GENERATED ALWAYS AS (
    CASE goal
      WHEN 'charge' THEN CASE
        WHEN state IS NULL THEN 'authorize'
        WHEN state = 'authorized' THEN 'capture'
        WHEN state = 'released' THEN 'renew'
        WHEN state = 'failed' THEN 'chase'
      END
      WHEN 'return' THEN CASE
        WHEN provider_intent_id IS NULL THEN CASE WHEN NOT never_arrived THEN 'check' END
        WHEN state IS NULL OR state = 'authorized' THEN 'release'
        WHEN state = 'captured' AND refunds_sent < refunds_wanted THEN 'refund'
      END
    END
  ) STORED,
  -- When to ask the provider again, in case its webhook never comes.
  check_at timestamptz(3),
  -- What is wrong, and since when it has waited for an operator.
  attention text,
  attention_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CONSTRAINT only_seats_are_charged CHECK (goal <> 'charge' OR membership_id IS NOT NULL)
);

CREATE UNIQUE INDEX one_fee_per_membership ON payments (membership_id) WHERE goal <> 'return';
CREATE INDEX ON payments (user_id, created_at, id);
CREATE INDEX ON payments (created_at);
CREATE INDEX fees_for_seats ON payments (event_id, state)
WHERE membership_id IS NOT NULL AND goal <> 'return' AND reason IS DISTINCT FROM 'left_late';
CREATE INDEX ON payments (id) WHERE next_step IS NOT NULL;
CREATE INDEX ON payments (check_at) WHERE check_at IS NOT NULL;
CREATE INDEX ON payments (attention_at, id) WHERE attention_at IS NOT NULL;

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL REFERENCES groups,
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  payment_id uuid UNIQUE REFERENCES payments,
  state text NOT NULL DEFAULT 'joined' CHECK (state IN ('joined', 'left', 'removed')),
  -- Members of a cancelled group stay joined, to read its chat, but may join another.
  group_cancelled boolean NOT NULL DEFAULT false,
  -- The event's day or venue changed after this member joined.
  plans_changed boolean NOT NULL DEFAULT false,
  pay_by timestamptz(3),
  -- Breaks ties between joins in one millisecond, or on servers whose clocks differ.
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  joined_at timestamptz(3) NOT NULL,
  left_at timestamptz(3)
);

CREATE UNIQUE INDEX one_seat_per_event ON memberships (user_id, event_id)
WHERE state = 'joined' AND NOT group_cancelled;
CREATE INDEX ON memberships (group_id, join_order);
CREATE INDEX ON memberships (user_id, group_id);
CREATE INDEX ON memberships (pay_by) WHERE pay_by IS NOT NULL;

ALTER TABLE payments ADD FOREIGN KEY (membership_id) REFERENCES memberships;

-- A request for a seat while its hold is placed, and afterwards the result that a repeat is given.
CREATE TABLE reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  purpose text NOT NULL CHECK (purpose IN ('start', 'join', 'pay')),
  user_id uuid NOT NULL REFERENCES users,
  event_id uuid NOT NULL REFERENCES events,
  -- A group being started is only a draft until its starter's hold is placed.
  group_id uuid REFERENCES groups,
  draft jsonb,
  payment_id uuid NOT NULL UNIQUE REFERENCES payments,
  request_keys text[] NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'fulfilled', 'refused')),
  refusal text CHECK ((refusal IS NOT NULL) = (state = 'refused')),
  expires_at timestamptz(3) NOT NULL
);

CREATE UNIQUE INDEX one_reservation_per_event ON reservations (user_id, event_id)
WHERE state = 'pending';
CREATE INDEX ON reservations (user_id, event_id);
CREATE INDEX ON reservations (expires_at);
CREATE INDEX ON reservations (group_id) WHERE state = 'pending';

-- The latest moment given out for a job's call to the provider.
CREATE UNLOGGED TABLE provider_pace (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  turn_at timestamptz NOT NULL
);
