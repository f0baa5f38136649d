CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('licence', 'post')),
  is_public boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- Null for as long as a post or a verification uses the image.
  remove_at timestamptz(3),
  CONSTRAINT licences_stay_private CHECK (NOT (purpose = 'licence' AND is_public))
);
CREATE INDEX uploads_by_uploader ON uploads (uploader_id);
CREATE INDEX uploads_by_removal ON uploads (remove_at) WHERE remove_at IS NOT NULL;

CREATE TABLE verifications (
  id uuid PRIMARY KEY,
  -- Applying again replaces the last application, so that old licence images are not kept.
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  upload_id uuid NOT NULL UNIQUE REFERENCES uploads,
  business_name text NOT NULL,
  registration_number text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'revoked')),
  reason text,
  created_at timestamptz(3) NOT NULL,
  decided_at timestamptz(3),
  CONSTRAINT refusals_give_a_reason
    CHECK ((status IN ('rejected', 'revoked')) = (reason IS NOT NULL))
);
CREATE INDEX verifications_pending ON verifications (created_at, id) WHERE status = 'pending';
