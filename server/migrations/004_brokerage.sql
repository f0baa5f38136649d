-- The id and stage of the deal's latest case. It changes under the deal's lock, so whoever holds
-- that lock knows whether the deal may end.
ALTER TABLE deals ADD COLUMN brokerage_case jsonb;

CREATE TABLE staff_numbers (
  user_id uuid PRIMARY KEY REFERENCES users,
  number integer GENERATED ALWAYS AS IDENTITY UNIQUE
);

-- A case holds its parties' aliases and no contacts, so nothing that staff read can leak one.
CREATE TABLE brokerage_cases (
  id uuid PRIMARY KEY,
  deal_id uuid NOT NULL REFERENCES deals,
  subject jsonb NOT NULL,
  client_side text NOT NULL CHECK (client_side IN ('owner', 'offerer')),
  parties jsonb NOT NULL,
  staff_id uuid REFERENCES users,
  staff_alias text,
  waiting_since timestamptz(3),
  stage text NOT NULL CHECK (stage IN ('visit', 'contract', 'registration', 'done', 'cancelled')),
  agreed jsonb NOT NULL,
  transaction jsonb NOT NULL,
  quote jsonb NOT NULL,
  stage_dates jsonb NOT NULL,
  planned_dates jsonb NOT NULL,
  visits jsonb NOT NULL,
  ticked text[] NOT NULL,
  sent_reminders text[] NOT NULL,
  created_at timestamptz(3) NOT NULL,

  -- Worked out by the domain on every write, for the queue and the reminder job to search.
  due_on date,
  queue_at timestamptz(3) NOT NULL,
  remind_at timestamptz(3),

  is_live boolean NOT NULL GENERATED ALWAYS AS (stage NOT IN ('done', 'cancelled')) STORED,

  CONSTRAINT held_or_waiting CHECK (num_nonnulls(staff_id, waiting_since) = 1),
  CONSTRAINT stage_has_its_date CHECK (stage_dates ? stage)
);
CREATE UNIQUE INDEX one_live_case_a_deal ON brokerage_cases (deal_id) WHERE is_live;
CREATE INDEX cases_by_deal ON brokerage_cases (deal_id);
CREATE INDEX cases_by_stage ON brokerage_cases (stage, created_at, id);
CREATE INDEX cases_ended_by_staff ON brokerage_cases (staff_id, stage, created_at, id)
  WHERE NOT is_live;
CREATE INDEX cases_in_queue ON brokerage_cases (queue_at, id, stage, due_on) WHERE is_live;
CREATE INDEX cases_unclaimed ON brokerage_cases (queue_at, id) WHERE is_live AND staff_id IS NULL;
CREATE INDEX cases_in_queue_by_staff ON brokerage_cases (staff_id, queue_at, id) WHERE is_live;
CREATE INDEX cases_by_deadline ON brokerage_cases (due_on) WHERE is_live;
CREATE INDEX cases_by_reminder ON brokerage_cases (remind_at) WHERE remind_at IS NOT NULL;

-- Only added to.
CREATE TABLE case_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES brokerage_cases,
  event jsonb NOT NULL,
  by_alias text NOT NULL,
  text text NOT NULL,
  is_internal boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX case_history_by_case ON case_history (case_id, id);

CREATE TABLE case_messages (
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES brokerage_cases,
  side text NOT NULL CHECK (side IN ('owner', 'offerer')),
  staff_alias text,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX case_messages_by_thread ON case_messages (case_id, side, created_at, id);
