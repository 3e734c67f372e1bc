/**
 * The statements at index N migrate the schema from version N to N + 1.
 * A released migration is never edited: append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE lists (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    notes TEXT NOT NULL,
    warband_id TEXT NOT NULL,
    points_budget INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    data_version INTEGER NOT NULL,
    status TEXT NOT NULL,
    total_points INTEGER NOT NULL,
    error_count INTEGER NOT NULL
  );

  -- profile_name and the *_ids columns hold JSON.
  CREATE TABLE entries (
    list_id TEXT NOT NULL REFERENCES lists (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    profile_id TEXT NOT NULL,
    profile_name TEXT NOT NULL,
    model_name TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    is_warleader INTEGER NOT NULL,
    mount_id TEXT,
    equipment_ids TEXT NOT NULL,
    skill_ids TEXT NOT NULL,
    spell_ids TEXT NOT NULL,
    PRIMARY KEY (list_id, id)
  );

  -- wounds holds JSON keyed by entry id. It has no foreign key to entries, because saving a list
  -- replaces its entry rows.
  CREATE TABLE game_sessions (
    list_id TEXT PRIMARY KEY NOT NULL REFERENCES lists (id) ON DELETE CASCADE,
    round INTEGER NOT NULL,
    wounds TEXT NOT NULL
  );

  -- diagnostics holds the device summary as JSON, or NULL when the player attached none.
  CREATE TABLE feedback_messages (
    id TEXT PRIMARY KEY NOT NULL,
    category TEXT NOT NULL,
    body TEXT NOT NULL,
    reply_to TEXT,
    diagnostics TEXT,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    created_at TEXT NOT NULL
  );
  `,
];
