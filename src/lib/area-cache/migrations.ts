// docs/area-cache.md describes these tables.
const FORMAT_1 = `CREATE TABLE searched_areas (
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
  END`;

const FORMAT_2 = `
  ALTER TABLE searched_areas ADD COLUMN kind TEXT NOT NULL DEFAULT 'wide';
  ALTER TABLE searched_areas ADD COLUMN data_at INTEGER;
  ALTER TABLE peaks ADD COLUMN prominence_m REAL;

  DROP TRIGGER way_added;
  DROP TRIGGER way_removed;
  DROP TABLE way_cells;
  ALTER TABLE ways RENAME TO format_1_ways;
  CREATE TABLE ways (
    id INTEGER PRIMARY KEY,
    osm_id INTEGER NOT NULL UNIQUE,
    is_close INTEGER NOT NULL,
    is_named_path INTEGER NOT NULL,
    cells TEXT NOT NULL,
    points BLOB NOT NULL,
    -- Last, so that damage to the end of a long row shows.
    facts TEXT NOT NULL
  );
  INSERT INTO ways
  SELECT NULL, id, 0, 1, cells, points,
         json_array(name, other_names, 'path', grade, closed + 2 * ferrata + 4 * faint + 8 * bike_run,
                    NULL, json_array(), length_m)
  FROM format_1_ways ORDER BY fetched_at;
  DROP TABLE format_1_ways;

  CREATE TABLE routes (
    osm_id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    ref TEXT,
    other_names TEXT NOT NULL,
    way_count INTEGER NOT NULL
  );
  CREATE TABLE road_junctions (
    cell INTEGER NOT NULL, lon REAL NOT NULL, lat REAL NOT NULL,
    PRIMARY KEY (cell, lon, lat)
  ) WITHOUT ROWID;
  CREATE TABLE places (
    key TEXT PRIMARY KEY,
    letters TEXT NOT NULL,
    words TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    cell INTEGER NOT NULL,
    kind TEXT NOT NULL,
    name TEXT,
    elevation_m REAL,
    other_names TEXT NOT NULL
  );
  CREATE INDEX places_by_cell ON places (cell);
  CREATE TABLE heights (spot INTEGER PRIMARY KEY, metres REAL NOT NULL);

  CREATE TABLE cell_ways (cell INTEGER PRIMARY KEY, ways TEXT NOT NULL);
  CREATE TABLE cell_lines (
    cell INTEGER NOT NULL,
    detail TEXT NOT NULL,
    standing INTEGER NOT NULL,
    lines BLOB NOT NULL
  );
  CREATE INDEX cell_lines_by_cell ON cell_lines (cell, detail);
  CREATE TABLE trails (
    id INTEGER PRIMARY KEY,
    key TEXT NOT NULL UNIQUE,
    letters TEXT NOT NULL,
    words TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    name TEXT NOT NULL,
    ref TEXT,
    other_names TEXT NOT NULL,
    route_id INTEGER,
    length_m REAL NOT NULL,
    is_partial INTEGER NOT NULL,
    south REAL NOT NULL, west REAL NOT NULL, north REAL NOT NULL, east REAL NOT NULL,
    traits TEXT NOT NULL,
    cells TEXT NOT NULL,
    ways TEXT NOT NULL
  );
  -- All that a search by name reads, in a fraction of the table's size.
  CREATE INDEX trail_names ON trails (id, letters, words, lat, lon, key, other_names);
  CREATE TABLE trail_lines (
    trail INTEGER NOT NULL,
    cell INTEGER NOT NULL,
    coarse BLOB NOT NULL,
    medium BLOB NOT NULL
  );
  CREATE INDEX trail_lines_by_cell ON trail_lines (cell, trail);
  CREATE INDEX trail_lines_by_trail ON trail_lines (trail, cell)`;

const FORMAT_3 = `
  ALTER TABLE cell_lines RENAME COLUMN standing TO way_class;
  ALTER TABLE searched_areas ADD COLUMN has_obstacles INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE searched_areas ADD COLUMN is_outdated INTEGER NOT NULL DEFAULT 0;

  -- A way may now be stored in parts, which share its osm_id.
  ALTER TABLE ways RENAME TO format_2_ways;
  CREATE TABLE ways (
    id INTEGER PRIMARY KEY,
    osm_id INTEGER NOT NULL,
    is_close INTEGER NOT NULL,
    is_named_path INTEGER NOT NULL,
    can_be_in_trail INTEGER NOT NULL,
    cells TEXT NOT NULL,
    points BLOB NOT NULL,
    facts TEXT NOT NULL
  );
  INSERT INTO ways
  SELECT id, osm_id, is_close, is_named_path,
         iif(json_valid(facts), facts ->> 0 NOT NULL OR facts ->> 2 IS 'steps' OR facts -> 6 IS NOT '[]', 0),
         cells, points, facts
  FROM format_2_ways;
  DROP TABLE format_2_ways;
  CREATE INDEX ways_by_osm_id ON ways (osm_id);

  CREATE TABLE obstacles (
    cell INTEGER NOT NULL, lon REAL NOT NULL, lat REAL NOT NULL, flags INTEGER NOT NULL, notes TEXT,
    PRIMARY KEY (cell, lon, lat)
  ) WITHOUT ROWID`;

/** Plain SQL, so that their effect never changes. What follows from the ways is rebuilt after the last. */
export const MIGRATIONS = [FORMAT_1, FORMAT_2, FORMAT_3];
