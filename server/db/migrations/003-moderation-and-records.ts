// Rows keyed by a subject hash outlive the account, so that signing up again does not reset them.
export const MODERATION_AND_RECORDS = `
CREATE TABLE report_cases (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  school_id uuid NOT NULL REFERENCES schools,
  target_type text NOT NULL CHECK (target_type IN ('note', 'post', 'profile')),
  target_id uuid NOT NULL,
  author_subject_hash text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'upheld', 'dismissed')),
  is_mailed boolean NOT NULL DEFAULT false,
  action text CHECK (action IN ('hide', 'dismiss', 'suspend')),
  suspension_days integer,
  reviewer_id uuid REFERENCES users ON DELETE SET NULL,
  decision_seq bigint,
  resolved_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((status = 'open') = (resolved_at IS NULL))
);
CREATE SEQUENCE case_decisions;
CREATE UNIQUE INDEX ON report_cases (target_id) WHERE status = 'open';
CREATE INDEX ON report_cases (school_id, seq) WHERE status = 'open';
CREATE INDEX ON report_cases (school_id, decision_seq);
CREATE INDEX ON report_cases (target_id);
CREATE INDEX ON report_cases (author_subject_hash);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  case_id uuid NOT NULL REFERENCES report_cases,
  target_id uuid NOT NULL,
  target_revision integer NOT NULL,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  class_id uuid NOT NULL REFERENCES classes,
  reason text NOT NULL CHECK (reason IN ('bullying', 'inappropriate', 'spam', 'other')),
  text text,
  copy jsonb,
  created_at timestamptz NOT NULL,
  UNIQUE (reporter_id, target_id, target_revision)
);
CREATE INDEX ON reports (case_id);

CREATE TABLE blocks (
  id uuid PRIMARY KEY,
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_subject_hash text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (blocker_id, blocked_subject_hash)
);

CREATE TABLE suspensions (
  id uuid PRIMARY KEY,
  subject_hash text NOT NULL UNIQUE,
  school_id uuid NOT NULL REFERENCES schools,
  reason text NOT NULL,
  ends_at timestamptz NOT NULL
);

CREATE TABLE assignments (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  class_id uuid NOT NULL REFERENCES classes,
  name text NOT NULL,
  name_key text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (class_id, name_key)
);

CREATE TABLE recorded_submissions (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  source_id text COLLATE "C",
  PRIMARY KEY (user_id, source_id)
);

CREATE TABLE sync_logs (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  class_id uuid NOT NULL REFERENCES classes,
  started_at timestamptz NOT NULL,
  finished_at timestamptz,
  result text NOT NULL CHECK (result IN ('ok', 'partial', 'failed')),
  message text NOT NULL,
  unmatched_emails text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX ON sync_logs (class_id, seq);
CREATE INDEX ON sync_logs USING gin (unmatched_emails);

CREATE TABLE awards (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  term_id uuid NOT NULL REFERENCES terms,
  class_id uuid NOT NULL REFERENCES classes,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  rank integer NOT NULL CHECK (rank > 0),
  prize text NOT NULL,
  given_at timestamptz NOT NULL,
  UNIQUE (class_id, term_id, user_id)
);

CREATE TABLE class_goals (
  class_id uuid REFERENCES classes,
  term_id uuid REFERENCES terms ON DELETE CASCADE,
  target_points integer NOT NULL CHECK (target_points > 0),
  reward text NOT NULL,
  PRIMARY KEY (class_id, term_id)
);
`;
