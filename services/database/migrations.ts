/** Migration n brings a database from format n - 1 to format n. A released one is never edited; add the next. */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  CREATE TABLE profiles (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    display_name TEXT NOT NULL,
    avatar TEXT NOT NULL,
    level INTEGER NOT NULL DEFAULT 1 CHECK (level BETWEEN 1 AND 4),
    pace_mode TEXT NOT NULL DEFAULT 'free' CHECK (pace_mode IN ('free', 'assigned')),
    created_at TEXT NOT NULL,
    level_changes INTEGER NOT NULL DEFAULT 0,
    level_up_pending INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE sentences (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    tree TEXT NOT NULL,
    tense TEXT NOT NULL,
    progressive INTEGER NOT NULL,
    text TEXT NOT NULL,
    level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 4),
    hidden INTEGER NOT NULL DEFAULT 0,
    saved_order INTEGER NOT NULL,
    shared_order INTEGER,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX sentences_saved ON sentences (profile_id, saved_order);
  CREATE INDEX sentences_shared ON sentences (shared_order);
  CREATE INDEX sentences_shared_by_author ON sentences (profile_id, shared_order);

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    body TEXT NOT NULL
  );
  CREATE INDEX drafts_by_student ON drafts (profile_id);

  CREATE TABLE challenge_items (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    level INTEGER NOT NULL,
    tree TEXT NOT NULL,
    tense TEXT NOT NULL,
    progressive INTEGER NOT NULL,
    tokens TEXT NOT NULL
  );
  CREATE INDEX challenge_items_by_student ON challenge_items (profile_id);

  CREATE TABLE attempts (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    challenge_item_id TEXT NOT NULL UNIQUE REFERENCES challenge_items (id) ON DELETE CASCADE,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    level INTEGER NOT NULL,
    level_changes INTEGER NOT NULL,
    answers TEXT NOT NULL,
    correct_count INTEGER NOT NULL,
    scored_count INTEGER NOT NULL,
    first_try_correct INTEGER NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE INDEX attempts_window ON attempts (profile_id, level_changes, seq);
  CREATE INDEX attempts_missed ON attempts (profile_id, seq) WHERE first_try_correct = 0;

  CREATE TABLE tallies (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    right_count INTEGER NOT NULL,
    total_count INTEGER NOT NULL,
    PRIMARY KEY (profile_id, name)
  );

  CREATE TABLE bookmarks (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (profile_id, name)
  );
  `,
];
