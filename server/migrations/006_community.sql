-- Each letter of a text, and each pair of neighbouring letters within a word. Trigram indexes
-- cannot find the two-syllable words that Korean is full of, and need an extension and a locale.
CREATE FUNCTION search_keys(words text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 10000 AS $$
  SELECT ARRAY(
    SELECT key
    FROM unnest(string_to_array(words, NULL), string_to_array(substr(words, 2), NULL))
        AS neighbours (letter, next_letter),
      unnest(ARRAY[letter, letter || next_letter]) AS key
    WHERE strpos(key, ' ') = 0
  )
$$;

CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES users,
  topic text NOT NULL CHECK (topic IN ('apartment', 'phone')),
  kind text NOT NULL CHECK (kind IN ('review', 'info')),
  title text NOT NULL,
  body text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  photo_urls text[] NOT NULL CHECK (cardinality(photo_urls) <= 5),
  deal_id uuid REFERENCES deals ON DELETE SET NULL,
  is_edited boolean NOT NULL,
  hidden_at timestamptz(3),
  hidden_reason text,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT hidden_posts_say_why CHECK ((hidden_at IS NULL) = (hidden_reason IS NULL))
);
CREATE INDEX posts_by_age ON posts (created_at, id);
CREATE INDEX posts_by_author ON posts (author_id, created_at, id);
CREATE INDEX posts_hidden ON posts (hidden_at, id) WHERE hidden_at IS NOT NULL;
-- Posts are indexed without their spaces, so that a word is found where a post splits it.
-- With fastupdate on, every search would also read through the keys not yet merged.
CREATE INDEX posts_by_letters ON posts USING gin (search_keys(replace(search_text, ' ', '')))
  WITH (fastupdate = off);
CREATE UNIQUE INDEX one_review_a_party ON posts (deal_id, author_id) WHERE deal_id IS NOT NULL;

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  body text NOT NULL,
  is_edited boolean NOT NULL,
  hidden_at timestamptz(3),
  hidden_reason text,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT hidden_comments_say_why CHECK ((hidden_at IS NULL) = (hidden_reason IS NULL))
);
CREATE INDEX comments_by_post ON comments (post_id, created_at, id);
CREATE INDEX comments_hidden ON comments (hidden_at, id) WHERE hidden_at IS NOT NULL;

CREATE TABLE likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_by_user ON likes (user_id);

CREATE TABLE blocks (
  id uuid PRIMARY KEY,
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'offer', 'request')),
  target_id uuid NOT NULL,
  reporter_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'resolved')),
  created_at timestamptz(3) NOT NULL,
  outcome text CHECK (outcome IN ('upheld', 'dismissed')),
  moderator_id uuid REFERENCES users,
  resolved_at timestamptz(3),

  -- These make a report go when its target does.
  post_id uuid REFERENCES posts ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'post' THEN target_id END) STORED,
  comment_id uuid REFERENCES comments ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'comment' THEN target_id END) STORED,
  offer_id uuid REFERENCES offers ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'offer' THEN target_id END) STORED,
  request_id uuid REFERENCES requests ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE target_type WHEN 'request' THEN target_id END) STORED,

  CONSTRAINT one_report_a_person UNIQUE (target_id, reporter_id),
  CONSTRAINT resolved_reports_have_an_outcome CHECK ((status = 'resolved') = (outcome IS NOT NULL))
);
CREATE INDEX reports_open_by_age ON reports (created_at, target_id) WHERE status = 'open';
CREATE INDEX reports_open_by_target ON reports (target_id, created_at, id) WHERE status = 'open';
CREATE INDEX reports_by_post ON reports (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX reports_by_comment ON reports (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX reports_by_offer ON reports (offer_id) WHERE offer_id IS NOT NULL;
CREATE INDEX reports_by_request ON reports (request_id) WHERE request_id IS NOT NULL;

CREATE TABLE suspensions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  moderator_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  lifted_at timestamptz(3)
);
CREATE UNIQUE INDEX one_suspension_in_force ON suspensions (user_id) WHERE lifted_at IS NULL;
CREATE INDEX suspensions_in_force ON suspensions (created_at, id) WHERE lifted_at IS NULL;
