-- Times keep milliseconds only, so that one read into JavaScript still equals its row.

CREATE TABLE users (
  id uuid PRIMARY KEY,
  role text NOT NULL
    CHECK (role IN ('consumer', 'agent', 'phone_seller', 'provider', 'staff', 'moderator')),
  provider_category text CHECK (provider_category IN ('internet', 'moving')),
  display_name text,
  nickname text,
  phone text UNIQUE,
  email text UNIQUE,
  verification text NOT NULL CHECK (verification IN ('none', 'pending', 'approved', 'rejected')),
  plus_until timestamptz(3),
  completed_deals integer NOT NULL DEFAULT 0,
  consented_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  suspended_at timestamptz(3),
  -- A deleted account leaves a row with no personal details, for other people's records to name.
  deleted_at timestamptz(3),
  CONSTRAINT live_users_can_be_reached
    CHECK (deleted_at IS NOT NULL OR num_nulls(display_name, nickname, phone) = 0),
  CONSTRAINT deleted_users_keep_nothing
    CHECK (deleted_at IS NULL OR num_nonnulls(display_name, nickname, phone, email) = 0)
);
CREATE INDEX users_by_role ON users (role);

CREATE TABLE one_time_codes (
  contact_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  tries_left integer NOT NULL,
  sent_at timestamptz(3) NOT NULL
);
CREATE INDEX one_time_codes_by_age ON one_time_codes (sent_at);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES users,
  -- Until sign-up, the contact lives here and so reserves nothing.
  proven_contact text,
  generation integer NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(user_id, proven_contact) = 1)
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  calls integer NOT NULL,
  resets_at timestamptz(3) NOT NULL
);
CREATE INDEX rate_limits_by_reset ON rate_limits (resets_at);

CREATE TABLE attempts (
  user_id uuid NOT NULL REFERENCES users,
  route text NOT NULL,
  key text NOT NULL,
  body_hash text NOT NULL,
  created_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, route, key)
);
CREATE INDEX attempts_by_age ON attempts (created_at);

-- Only added to. A setting is its latest change, or its default if it has none.
CREATE TABLE setting_changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  value double precision NOT NULL,
  changed_at timestamptz(3) NOT NULL
);

CREATE TABLE notifications (
  id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  notice jsonb NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  -- Nothing looks one up by its id alone, and one listing can add dozens.
  PRIMARY KEY (user_id, created_at, id)
);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT is_read;

-- Socket.IO's adapter passes events too large for NOTIFY through this table.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
