import type { Sql } from '@/services/database/connection';
import { MIGRATIONS } from '@/services/database/migrations';
import { prepareDatabase } from '@/services/database/prepare';
import { StartupError } from '@/services/startup-error';
import { classroom, saveNew } from '@/tests/support/classroom';
import { openDisk } from '@/tests/support/disk';

describe('the connection', () => {
  async function opened() {
    const disk = await openDisk();
    const database = await prepareDatabase(disk.connect().sql, ['CREATE TABLE notes (text TEXT NOT NULL)']);
    return { disk, database, notes: () => disk.rows('SELECT text FROM notes').map(({ text }) => text) };
  }
  const note = (sql: Sql, text: string | null) => sql.runAsync('INSERT INTO notes VALUES (?)', [text]);
  const settle = () => new Promise((resolve) => setImmediate(resolve));

  it('keeps overlapping transactions apart', async () => {
    const { database, notes } = await opened();
    const results = await Promise.allSettled([
      database.write((sql) => note(sql, 'lost').then(() => note(sql, null))),
      database.write((sql) => note(sql, 'kept')),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(notes()).toEqual(['kept']);
  });

  it.each<[string, (sql: Sql) => Promise<unknown>]>([
    ['a statement', (sql) => note(sql, null)],
    ['code', () => Promise.reject(new Error('No'))],
  ])('lets no statement land after the rollback when %s beside it fails', async (_, failing) => {
    const { database, notes } = await opened();
    const slow = (sql: Sql) => note(sql, 'first').then(() => note(sql, 'second'));
    await expect(database.write((sql) => Promise.all([failing(sql), slow(sql)]))).rejects.toThrow();
    await settle();
    expect(notes()).toEqual([]);
  });

  it('recovers from a rollback that itself failed', async () => {
    const { disk, database, notes } = await opened();
    disk.refuses = (operation) => operation === 'COMMIT' || operation === 'ROLLBACK';
    await expect(database.write((sql) => note(sql, 'lost'))).rejects.toThrow();
    disk.heal();
    expect(await database.read((sql) => sql.getAllAsync('SELECT * FROM notes', []))).toEqual([]);
    await database.write((sql) => note(sql, 'kept'));
    expect(notes()).toEqual(['kept']);
  });
});

describe('migrating', () => {
  async function used() {
    const tablet = await classroom();
    await saveNew(tablet);
    const { disk } = tablet;
    disk.close();
    return { disk, version: () => disk.rows('PRAGMA user_version')[0].user_version };
  }

  it('rolls all steps back when one fails, says so, and can be tried again', async () => {
    const { disk, version } = await used();
    const before = disk.dump();
    const steps = [...MIGRATIONS, 'DELETE FROM sentences', 'ALTER TABLE nowhere ADD COLUMN x'];
    const failure = await prepareDatabase(disk.connect().sql, steps).catch((error) => error);
    expect(failure).toBeInstanceOf(StartupError);
    expect(failure.message).toMatch(/could not be updated/);
    expect([disk.dump(), version()]).toEqual([before, MIGRATIONS.length]);

    await prepareDatabase(disk.connect().sql, [...MIGRATIONS, 'CREATE TABLE extra (x)']);
    expect([disk.dump(), version()]).toEqual([{ ...before, extra: [] }, MIGRATIONS.length + 1]);
  });

  it('stops at a database from a newer release, and leaves every byte of it', async () => {
    const { disk } = await used();
    disk.rows(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const file = disk.close();
    const failure = await prepareDatabase(disk.connect().sql).catch((error) => error);
    expect(failure).toBeInstanceOf(StartupError);
    expect(failure.message).toMatch(/newer version/);
    expect(Buffer.compare(disk.close(), file)).toBe(0);
  });

  it('loses no sentence to a step that rebuilds the students’ table', async () => {
    const { disk } = await used();
    const rebuild =
      'CREATE TABLE copy AS SELECT * FROM profiles; DROP TABLE profiles; ALTER TABLE copy RENAME TO profiles';
    await prepareDatabase(disk.connect().sql, [...MIGRATIONS, rebuild]);
    expect(disk.rows('SELECT text FROM sentences')).toEqual([{ text: 'The dog runs.' }]);
  });

  it('starts again after a kill in the very first migration', async () => {
    const disk = await openDisk();
    disk.refuses = (operation) => operation === 'COMMIT' || operation === 'ROLLBACK';
    await expect(prepareDatabase(disk.connect().sql)).rejects.toThrow(StartupError);
    disk.close();
    expect(disk.tables()).toEqual([]);
    await prepareDatabase(disk.connect().sql);
    expect(disk.tables()).toContain('profiles');
  });

  it('does not replace a file that is no database', async () => {
    const disk = await openDisk(new Uint8Array(4096).fill(7));
    await expect(prepareDatabase(disk.connect().sql)).rejects.toThrow('not a database');
    expect(() => disk.tables()).toThrow('not a database');
  });
});
