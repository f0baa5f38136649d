-- The end date of which the member has been told. A renewal moves the date, and so earns a new notice.
ALTER TABLE users ADD COLUMN plus_reminded_of timestamptz(3);
CREATE INDEX users_by_plus_end ON users (plus_until) WHERE plus_until IS NOT NULL;

CREATE INDEX requests_holding_a_slot ON requests (owner_id, expires_at) WHERE status = 'open';
CREATE INDEX requests_awaiting_repost ON requests (expires_at)
  WHERE status = 'expired' AND auto_repost;

CREATE TABLE plus_requests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  alias text NOT NULL,
  months integer NOT NULL CHECK (months IN (1, 3, 12)),
  status text NOT NULL CHECK (status IN ('pending', 'granted', 'declined', 'withdrawn')),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX plus_requests_by_user ON plus_requests (user_id);
CREATE INDEX plus_requests_pending_by_age ON plus_requests (created_at, id)
  WHERE status = 'pending';
CREATE UNIQUE INDEX one_pending_plus_request_a_user ON plus_requests (user_id)
  WHERE status = 'pending';

-- Only added to, until the account is deleted.
CREATE TABLE membership_history (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  change jsonb NOT NULL,
  staff_id uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX membership_history_by_user ON membership_history (user_id, created_at, id);
