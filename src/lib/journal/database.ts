import { isOutOfSpace, messageOf, OUT_OF_SPACE, Problem } from '../problems';
import { NewerFormatError } from '../sqlite/connection';
import { createDatabase, isDamaged } from '../sqlite/database';

// docs/data.md describes these tables.
const MIGRATIONS = [
  `CREATE TABLE summits (
    id TEXT PRIMARY KEY,
    osm_id TEXT UNIQUE,
    name TEXT NOT NULL,
    elevation_m REAL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    is_favourite INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('osm', 'manual')),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );
  CREATE TABLE ascents (
    id TEXT PRIMARY KEY,
    summit_id TEXT NOT NULL REFERENCES summits ON DELETE CASCADE,
    date TEXT NOT NULL,
    duration_min INTEGER,
    distance_m REAL,
    gain_m REAL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    notes TEXT NOT NULL
  );
  CREATE INDEX ascents_by_summit ON ascents (summit_id, date);
  CREATE INDEX ascents_by_date ON ascents (date, duration_min, distance_m, gain_m);
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    ascent_id TEXT NOT NULL REFERENCES ascents ON DELETE CASCADE,
    file_uri TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    taken_at INTEGER,
    sort_index INTEGER NOT NULL
  );
  CREATE INDEX photos_by_ascent ON photos (ascent_id, sort_index);
  CREATE TABLE workouts (
    workout_id TEXT PRIMARY KEY,
    ascent_id TEXT NOT NULL UNIQUE REFERENCES ascents ON DELETE CASCADE,
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    duration_min INTEGER NOT NULL,
    distance_m REAL,
    active_kcal REAL,
    hr_avg REAL,
    hr_max REAL,
    route TEXT NOT NULL,
    heart_rate TEXT NOT NULL
  )`,
  `CREATE TABLE loose_photos (file_uri TEXT PRIMARY KEY, is_spared INTEGER NOT NULL DEFAULT 0) WITHOUT ROWID;
  CREATE TRIGGER photo_added AFTER INSERT ON photos BEGIN
    DELETE FROM loose_photos WHERE file_uri = new.file_uri;
  END;
  CREATE TRIGGER photo_removed AFTER DELETE ON photos BEGIN
    INSERT INTO loose_photos (file_uri) VALUES (old.file_uri) ON CONFLICT DO NOTHING;
  END`,
  'ALTER TABLE summits ADD COLUMN merged_keys TEXT',
];

export const JOURNAL_FILE = 'journal.db';

export class DamagedJournal extends Problem {}

function whyUnopened(error: unknown): string {
  if (error instanceof NewerFormatError) {
    return 'It was saved by a newer version of this app. Update the app to open it.';
  }
  if (isDamaged(error))
    return 'Its file is damaged. In Settings, restore a backup, which keeps your photos, or delete all data.';
  if (isOutOfSpace(error)) return OUT_OF_SPACE;
  if (/Access ?Handle|Invalid VFS state/i.test(messageOf(error))) {
    return 'It is open in another tab. Close that tab and reload this one.';
  }
  return `${messageOf(error)}.`;
}

export const journal = createDatabase({
  name: JOURNAL_FILE,
  migrations: MIGRATIONS,
  explainOpenFailure(error) {
    const message = `Your journal could not be opened. ${whyUnopened(error)} Nothing in it was changed.`;
    return isDamaged(error) ? new DamagedJournal(message) : new Problem(message);
  },
});
