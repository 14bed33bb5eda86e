export const CONTENT_AND_POINTS = `
CREATE TABLE notes (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  class_id uuid NOT NULL REFERENCES classes,
  from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (to_id <> from_id),
  body text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('public', 'private')),
  gif_item_id uuid REFERENCES shop_items,
  strength text,
  read_at timestamptz,
  is_hidden boolean NOT NULL DEFAULT false,
  is_on_display boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notes (class_id, seq) WHERE visibility = 'public' AND NOT is_hidden;
CREATE INDEX ON notes (from_id, to_id, seq);
CREATE INDEX ON notes (to_id, seq);

CREATE TABLE posts (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  class_id uuid NOT NULL REFERENCES classes,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('tip', 'question')),
  title text NOT NULL,
  body text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON posts (class_id, seq);
CREATE INDEX ON posts (class_id, seq) WHERE status = 'pending';
CREATE INDEX ON posts (author_id);

CREATE TABLE point_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid REFERENCES users,
  anonymous_id uuid,
  class_id uuid NOT NULL REFERENCES classes,
  term_id uuid NOT NULL REFERENCES terms,
  type text NOT NULL CHECK (type IN ('kudos', 'props')),
  amount integer NOT NULL,
  reason text NOT NULL CHECK (reason IN
    ('homework_on_time', 'note_exchange', 'post_approved', 'report_upheld', 'adjustment')),
  source_id text COLLATE "C",
  reverses_id bigint REFERENCES point_events,
  is_reversed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CHECK ((user_id IS NULL) <> (anonymous_id IS NULL)),
  CHECK ((user_id IS NULL) = (source_id IS NULL)),
  CHECK (CASE WHEN reason = 'adjustment' THEN amount < 0 AND reverses_id IS NOT NULL
              ELSE amount > 0 AND reverses_id IS NULL END)
);
CREATE UNIQUE INDEX point_events_paid_once ON point_events (source_id, user_id)
  WHERE amount > 0 AND NOT is_reversed;
CREATE UNIQUE INDEX point_events_reversed_once ON point_events (reverses_id)
  WHERE reverses_id IS NOT NULL;
CREATE INDEX ON point_events (user_id, id);
CREATE INDEX ON point_events (term_id, class_id);
CREATE INDEX ON point_events (class_id, id) WHERE type = 'props';

CREATE TABLE balances (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  term_id uuid REFERENCES terms ON DELETE CASCADE,
  kudos integer NOT NULL DEFAULT 0,
  props integer NOT NULL DEFAULT 0,
  spent integer NOT NULL DEFAULT 0 CHECK (spent >= 0),
  total integer GENERATED ALWAYS AS (kudos + props) STORED,
  coins integer GENERATED ALWAYS AS (kudos + props - spent) STORED,
  PRIMARY KEY (user_id, term_id)
) WITH (fillfactor = 70);

CREATE TABLE class_scores (
  class_id uuid REFERENCES classes,
  term_id uuid REFERENCES terms,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  kudos integer NOT NULL,
  props integer NOT NULL,
  total integer GENERATED ALWAYS AS (kudos + props) STORED,
  last_earning_id bigint,
  PRIMARY KEY (class_id, term_id, user_id)
) WITH (fillfactor = 70);
CREATE INDEX ON class_scores (user_id);

CREATE TABLE ownerships (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  item_id uuid REFERENCES shop_items,
  term_id uuid REFERENCES terms ON DELETE SET NULL,
  price_paid integer NOT NULL CHECK (price_paid >= 0),
  bought_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, item_id)
);

CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  note_id uuid REFERENCES notes ON DELETE CASCADE,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON notifications (note_id);
`;
