import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { disk } from '@tools/node-twins/disk';
import { createDatabase, parseStored } from './database';

const file = () => join(disk.folder, 'test.db');
const FILLED = `CREATE TABLE t (id INTEGER PRIMARY KEY, json TEXT);
  CREATE INDEX by_json ON t (json);
  WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 2000)
  INSERT INTO t SELECT i, json_array('edelweiss ' || i) FROM n`;

let database;
function open(migrations, options = {}) {
  database = createDatabase({
    name: 'test.db',
    migrations,
    explainOpenFailure: (error) => error,
    ...options,
  });
  return database;
}
afterEach(() => database.close());

const select = (source = 'SELECT * FROM t') => database.read((sql) => sql.all(source));

async function spoil(change) {
  await select();
  await database.close();
  const bytes = readFileSync(file());
  change(bytes);
  writeFileSync(file(), bytes);
}

test('migrations run in order from where the file is, and a failed one leaves it there', async () => {
  const rowsAfter = (...migrations) => open(migrations) && select().finally(database.close);
  const first = 'CREATE TABLE t (a); INSERT INTO t VALUES (1)';
  await rowsAfter(first);
  await expect(rowsAfter(first, 'DELETE FROM t; NONSENSE')).rejects.toThrow('syntax');
  const inCode = (sql) => sql.run('UPDATE t SET b = ?', [2]);
  expect(await rowsAfter(first, 'ALTER TABLE t ADD b', inCode)).toEqual([{ a: 1, b: 2 }]);
});

test('with no byte free a write says so, and shrinking and erasing still give space back', async () => {
  open([FILLED]);
  const before = await database.bytes();
  disk.leaveFree(0);
  await expect(database.write((sql) => sql.run('DELETE FROM t'))).rejects.toThrow('disk is full');
  await database.shrink((sql) => sql.run('DELETE FROM t WHERE id > 1'));
  expect(await select()).toHaveLength(1);
  expect(statSync(file()).size).toBeLessThan(before / 5);
  expect(readFileSync(file(), 'latin1')).not.toMatch('edelweiss 2');
  expect(await select('PRAGMA journal_mode')).toEqual([{ journal_mode: 'delete' }]);
  disk.leaveFree(0);
  await database.erase();
  await database.erase();
  expect(disk.free()).toBeGreaterThan(0);
});

describe('data that can be fetched again', () => {
  const onErased = jest.fn();
  beforeEach(() => {
    onErased.mockClear();
    const damagedRows = 'SELECT id FROM t NOT INDEXED WHERE NOT json_valid(json)';
    const repair = (sql) => sql.run(`DELETE FROM t WHERE id IN (${damagedRows})`);
    open([FILLED], { recovery: { damagedRows, repair, onErased } });
  });

  test('is rebuilt by the check when rows have gone without an error, and not before', async () => {
    const [, rows] = await Promise.all([
      database.check(),
      select(),
      database.write((sql) => sql.run('UPDATE t SET id = id')),
    ]);
    expect([rows.length, onErased.mock.calls]).toEqual([2000, []]);
    await spoil((bytes) => {
      // The first page of rows forgets all but one of them.
      let page = 4096;
      while (bytes[page] !== 0x0d) page += 4096;
      bytes.writeUInt16BE(1, page + 3);
    });
    expect((await select()).length).toBeLessThan(2000);
    await database.check();
    expect([(await select()).length, onErased.mock.calls]).toEqual([2000, [[]]]);
  });

  test.each([
    ['SQLite', (sql) => sql.all('SELECT value FROM t NOT INDEXED, json_each(t.json)')],
    [
      'the app',
      async (sql) =>
        (await sql.all('SELECT * FROM t NOT INDEXED')).map(({ json }) => parseStored(json)),
    ],
  ])('is repaired when %s meets malformed JSON', async (_, task) => {
    await spoil((bytes) =>
      bytes.write(bytes.toString('latin1').replaceAll('weiss 7"]', 'weiss 7!!'), 'latin1'),
    );
    expect(await database.read(task)).toHaveLength(1999);
    expect(onErased).not.toHaveBeenCalled();
  });

  test.each([new SyntaxError('Invalid regular expression'), new URIError('URI malformed')])(
    'is not touched for a %s',
    async (error) => {
      const task = jest.fn().mockRejectedValueOnce(error);
      await expect(database.read(task)).rejects.toBe(error);
      expect(onErased).not.toHaveBeenCalled();
    },
  );
});
