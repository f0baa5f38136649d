CREATE TABLE requests (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  owner_alias text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'selected', 'closed', 'expired')),
  version integer NOT NULL,
  terms jsonb NOT NULL,
  auto_repost boolean NOT NULL,
  repost_of uuid REFERENCES requests ON DELETE SET NULL,
  offer_count integer NOT NULL CHECK (offer_count >= 0),
  offers_seen_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX requests_by_owner ON requests (owner_id, created_at, id);
CREATE INDEX requests_by_original ON requests (repost_of) WHERE repost_of IS NOT NULL;
CREATE INDEX requests_open_by_expiry ON requests (expires_at) WHERE status = 'open';

CREATE TABLE offers (
  id uuid PRIMARY KEY,
  request_id uuid NOT NULL REFERENCES requests,
  offerer_id uuid NOT NULL REFERENCES users,
  offerer_role text NOT NULL,
  alias text NOT NULL,
  status text NOT NULL CHECK (status IN ('sent', 'withdrawn', 'selected', 'declined')),
  terms jsonb NOT NULL,
  -- Copied at withdrawal, since from then on the request can be edited.
  answered jsonb,
  created_at timestamptz(3) NOT NULL,
  amount_krw bigint NOT NULL GENERATED ALWAYS AS (
    coalesce(terms -> 'totalCostKrw', terms -> 'priceKrw')::bigint
  ) STORED
);
CREATE INDEX offers_by_request ON offers (request_id, created_at);
-- With the status in it, a sender's offers are filtered and counted without reading their rows.
CREATE INDEX offers_by_offerer ON offers (offerer_id, created_at, id, status) INCLUDE (request_id);
CREATE UNIQUE INDEX one_active_offer_a_sender ON offers (request_id, offerer_id)
  WHERE status <> 'withdrawn';
CREATE UNIQUE INDEX one_selected_offer_a_request ON offers (request_id) WHERE status = 'selected';

CREATE TABLE deals (
  id uuid PRIMARY KEY,
  request_id uuid NOT NULL UNIQUE REFERENCES requests,
  offer_id uuid NOT NULL UNIQUE REFERENCES offers,
  chat_id uuid NOT NULL UNIQUE,
  owner_id uuid NOT NULL REFERENCES users,
  offerer_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('active', 'completed', 'cancelled')),
  -- Copies made at selection, which later changes to a profile do not touch.
  owner jsonb NOT NULL,
  offerer jsonb NOT NULL,
  request_terms jsonb NOT NULL,
  offer_terms jsonb NOT NULL,
  brokerage boolean NOT NULL DEFAULT false,
  cancellation jsonb,
  -- Raised under this row's lock, so that messages commit in the order of their numbers.
  last_seq integer NOT NULL DEFAULT 0,
  owner_read_seq integer NOT NULL DEFAULT 0,
  offerer_read_seq integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  CHECK (owner_id <> offerer_id)
);
CREATE INDEX deals_by_owner ON deals (owner_id, created_at, id);
CREATE INDEX deals_by_offerer ON deals (offerer_id, created_at, id);

CREATE TABLE messages (
  chat_id uuid NOT NULL REFERENCES deals (chat_id),
  seq integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  client_id text,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (chat_id, seq),
  UNIQUE (chat_id, sender_id, client_id)
);
