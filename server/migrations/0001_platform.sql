-- Up Migration

-- Counters may be lost in a crash, which spares them the write-ahead log.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  hits integer NOT NULL,
  resets_at timestamptz(3) NOT NULL
);

-- The Socket.IO adapter passes payloads too large for NOTIFY through this table.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
