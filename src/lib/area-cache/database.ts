import { createDatabase } from '../sqlite/database';
import { messageOf, Problem } from '../problems';

// docs/data.md describes these tables.
const MIGRATIONS = [
  `CREATE TABLE searched_areas (
    bottom INTEGER NOT NULL, "left" INTEGER NOT NULL, top INTEGER NOT NULL, "right" INTEGER NOT NULL,
    searched_at INTEGER NOT NULL
  );
  CREATE TABLE peaks (
    id INTEGER PRIMARY KEY,
    letters TEXT NOT NULL,
    words TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    cell INTEGER NOT NULL,
    elevation_m REAL,
    name TEXT,
    other_names TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  );
  CREATE INDEX peaks_by_cell ON peaks (cell, elevation_m);
  CREATE TABLE block_tops (block INTEGER PRIMARY KEY, peak_id INTEGER NOT NULL, height REAL NOT NULL);
  CREATE TABLE ways (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    cells TEXT NOT NULL,
    length_m REAL NOT NULL,
    grade INTEGER,
    ferrata INTEGER NOT NULL,
    faint INTEGER NOT NULL,
    closed INTEGER NOT NULL,
    bike_run INTEGER NOT NULL,
    letters TEXT NOT NULL,
    words TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    other_names TEXT NOT NULL,
    fetched_at INTEGER NOT NULL,
    points BLOB NOT NULL
  );
  CREATE INDEX way_names ON ways (id, letters, words, lat, lon);
  CREATE TABLE way_cells (
    cell INTEGER NOT NULL, name TEXT NOT NULL, way_id INTEGER NOT NULL,
    PRIMARY KEY (cell, name, way_id)
  ) WITHOUT ROWID;
  CREATE TRIGGER way_added AFTER INSERT ON ways BEGIN
    INSERT INTO way_cells SELECT value, new.name, new.id FROM json_each(new.cells);
  END;
  CREATE TRIGGER way_removed AFTER DELETE ON ways BEGIN
    DELETE FROM way_cells
    WHERE cell IN (SELECT value FROM json_each(old.cells)) AND name = old.name AND way_id = old.id;
  END`,
];

const rebuildListeners = new Set<() => void>();

export function onCacheRebuilt(listener: () => void): void {
  rebuildListeners.add(listener);
}

export const areaCache = createDatabase({
  name: 'area-cache.db',
  migrations: MIGRATIONS,
  explainOpenFailure: (error) =>
    new Problem(`The searched areas could not be opened: ${messageOf(error)}`),
  onRebuilt: () => rebuildListeners.forEach((listener) => listener()),
});

export const eraseAreaCache = (): Promise<void> =>
  areaCache.erase(['searched_areas', 'peaks', 'block_tops', 'way_cells', 'ways']);
