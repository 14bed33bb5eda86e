// `seq` columns define order: the injected clock can stand still or move backwards.
export const ACCOUNTS_AND_CLASSES = `
CREATE TABLE schools (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  time_zone text NOT NULL,
  safeguarding_contact text NOT NULL DEFAULT '',
  calendar_version uuid NOT NULL DEFAULT gen_random_uuid(),
  case_mail_sent_at timestamptz,
  is_mail_failing boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE TABLE terms (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL REFERENCES schools,
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  UNIQUE (school_id, start_date)
);

CREATE TABLE images (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL REFERENCES schools,
  content bytea NOT NULL,
  still_content bytea,
  created_at timestamptz NOT NULL
);

CREATE TABLE shop_items (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  school_id uuid NOT NULL REFERENCES schools,
  kind text NOT NULL CHECK (kind IN ('avatar', 'frame', 'gif')),
  name text NOT NULL,
  image_id uuid REFERENCES images,
  image_url text NOT NULL,
  still_url text NOT NULL,
  price integer NOT NULL CHECK (price >= 0),
  is_active boolean NOT NULL DEFAULT true
);
CREATE INDEX ON shop_items (school_id);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  google_sub text NOT NULL,
  subject_hash text NOT NULL UNIQUE,
  email text NOT NULL,
  display_name text NOT NULL,
  birth_year integer,
  role text NOT NULL DEFAULT 'student' CHECK (role IN ('student', 'teacher', 'admin', 'moderator')),
  school_id uuid REFERENCES schools,
  suspended_until timestamptz,
  suspension_reason text,
  muted_notifications text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  CHECK (role = 'student' OR school_id IS NOT NULL),
  CHECK ((suspended_until IS NULL) = (suspension_reason IS NULL))
);
CREATE INDEX ON users (email);
CREATE INDEX ON users (school_id, role);

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  zodiac text,
  mbti text,
  interests text[] NOT NULL DEFAULT '{}',
  activities text[] NOT NULL DEFAULT '{}',
  music text NOT NULL DEFAULT '',
  goals text NOT NULL DEFAULT '',
  default_avatar_url text NOT NULL,
  avatar_item_id uuid REFERENCES shop_items,
  frame_item_id uuid REFERENCES shop_items,
  is_hidden boolean NOT NULL DEFAULT false,
  report_revision integer NOT NULL DEFAULT 0,
  is_revision_decided boolean NOT NULL DEFAULT false
);

CREATE VIEW people AS
SELECT users.id AS user_id,
       json_build_object(
         'userId', users.id,
         'displayName', users.display_name,
         'avatarUrl', coalesce(
           (SELECT image_url FROM shop_items WHERE id = avatar_item_id), default_avatar_url),
         'frameUrl', (SELECT image_url FROM shop_items WHERE id = frame_item_id)
       ) AS person
FROM users JOIN profiles ON profiles.user_id = users.id;

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE age_blocks (
  subject_hash text PRIMARY KEY,
  email_hash text NOT NULL,
  eligible_on date NOT NULL
);

CREATE TABLE staff_invitations (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  school_id uuid NOT NULL REFERENCES schools,
  role text NOT NULL CHECK (role IN ('teacher', 'admin', 'moderator')),
  accepted_by uuid REFERENCES users ON DELETE CASCADE
);

CREATE TABLE classes (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL REFERENCES schools,
  name text NOT NULL,
  code text NOT NULL UNIQUE CHECK (length(code) = 6),
  is_archived boolean NOT NULL DEFAULT false,
  classroom_course_id text,
  last_sync_at timestamptz,
  last_sync_attempt_at timestamptz,
  is_first_sync boolean NOT NULL DEFAULT true,
  sheet_digest text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON classes (school_id);

CREATE TABLE class_versions (
  class_id uuid PRIMARY KEY REFERENCES classes,
  roster integer NOT NULL DEFAULT 0,
  scores integer NOT NULL DEFAULT 0,
  feed integer NOT NULL DEFAULT 0
) WITH (fillfactor = 30);

CREATE TABLE class_teachers (
  class_id uuid REFERENCES classes,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (class_id, user_id)
);
CREATE INDEX ON class_teachers (user_id);

CREATE SEQUENCE membership_approvals;
CREATE TABLE memberships (
  class_id uuid REFERENCES classes,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  approval_seq bigint,
  joined_at timestamptz,
  PRIMARY KEY (class_id, user_id),
  CHECK (status = 'pending' OR joined_at IS NOT NULL)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE code_failures (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON code_failures (user_id);

CREATE TABLE daily_counts (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  action text CHECK (action IN ('note', 'report')),
  day date,
  count integer NOT NULL,
  PRIMARY KEY (user_id, action, day)
) WITH (fillfactor = 70);

CREATE TABLE idempotency_keys (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  key text,
  request_hash text NOT NULL,
  response json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);

CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
`;
