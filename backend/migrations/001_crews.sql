-- Up Migration

CREATE TABLE authors (
  author_ref text PRIMARY KEY,
  token_hash text NOT NULL
);

CREATE TABLE crews (
  id text PRIMARY KEY,
  owner_ref text NOT NULL REFERENCES authors,
  profile jsonb NOT NULL,
  photo_ref text,
  invite_token_hash text NOT NULL,
  encrypted_invite_token jsonb NOT NULL,
  last_sequence integer NOT NULL,
  storage_bytes bigint NOT NULL,
  created_at bigint NOT NULL
);

CREATE TABLE members (
  crew_id text NOT NULL REFERENCES crews ON DELETE CASCADE,
  author_ref text NOT NULL REFERENCES authors,
  status text NOT NULL CHECK (status IN ('active', 'left', 'removed')),
  profile jsonb NOT NULL,
  joined_at bigint NOT NULL,
  PRIMARY KEY (crew_id, author_ref)
);
CREATE INDEX members_by_author ON members (author_ref) WHERE status = 'active';

-- A deleted post keeps its row with a null ciphertext and a new sequence, so
-- that catch-up reports the deletion and a late resend cannot restore the post.
CREATE TABLE posts (
  crew_id text NOT NULL REFERENCES crews ON DELETE CASCADE,
  id integer NOT NULL,
  sequence integer NOT NULL,
  author_ref text NOT NULL,
  client_id text NOT NULL,
  ciphertext text,
  asset_ref text,
  created_at bigint NOT NULL,
  PRIMARY KEY (crew_id, id),
  UNIQUE (crew_id, sequence),
  UNIQUE (crew_id, author_ref, client_id)
);

CREATE TABLE media (
  crew_id text NOT NULL REFERENCES crews ON DELETE CASCADE,
  id text NOT NULL,
  author_ref text NOT NULL,
  byte_count integer NOT NULL,
  is_attached boolean NOT NULL,
  created_at bigint NOT NULL,
  PRIMARY KEY (crew_id, id)
);
CREATE INDEX unattached_media ON media (created_at) WHERE NOT is_attached;

CREATE TABLE reports (
  crew_id text NOT NULL,
  client_id text NOT NULL,
  post_id integer NOT NULL,
  reporter_ref text NOT NULL,
  ciphertext text NOT NULL,
  is_dismissed boolean NOT NULL DEFAULT false,
  created_at bigint NOT NULL,
  PRIMARY KEY (crew_id, client_id),
  UNIQUE (crew_id, post_id, reporter_ref),
  FOREIGN KEY (crew_id, post_id) REFERENCES posts ON DELETE CASCADE
);
