import { readWindow } from '@/services/database/attempts';
import type { Sql } from '@/services/database/connection';
import { dropDraft, writeDraft } from '@/services/database/drafts';
import { findOwnSentence, listSentences } from '@/services/database/sentence-lists';
import { deleteSentence, saveSentence, shareSentence, unshareSentence } from '@/services/database/sentences';
import { readStatistics } from '@/services/database/statistics';
import { addStudent, hideEntry } from '@/store/adult-actions';
import { openWorkbench, save } from '@/store/create-actions';
import { deleteSaved, setShared } from '@/store/sentence-actions';
import { asAdult, classroom, place, restartAs, saveNew, turnOf } from '@/tests/support/classroom';

const nothing = () => {};

it('refuses every change to a sentence or a draft from anyone but its author', async () => {
  const tablet = await classroom();
  const saved = await saveNew(tablet, 'dog', { isShared: true });
  tablet.do(openWorkbench(saved));
  await place(tablet, 'noun', 'cat');
  const { id, structure } = saved;
  const ada = tablet.idOf('Ada');
  const { database } = tablet.services;
  const before = tablet.disk.dump();

  const changes = [
    (sql: Sql) => saveSentence(sql, { ...structure!, id, profileId: ada, text: 'Mine now.', level: 1 }, 'now'),
    ...[shareSentence, unshareSentence, deleteSentence].map((change) => (sql: Sql) => change(sql, ada, id)),
  ];
  for (const change of changes) await expect(database.write(change)).rejects.toThrow('Only its author');
  await database.write((sql) => writeDraft(sql, ada, { id, isEdit: true, sentence: structure! }));
  await database.write((sql) => dropDraft(sql, ada, id));
  expect(await database.read((sql) => findOwnSentence(sql, ada, id))).toBeUndefined();
  expect(tablet.disk.dump()).toEqual(before);
});

it('saves nothing of an incomplete tree', async () => {
  const tablet = await classroom();
  tablet.do(openWorkbench());
  await place(tablet, 'noun', 'dog');
  await tablet.do(save());
  expect(await tablet.texts('saved')).toEqual([]);
});

it('unshares an entry but keeps the sentence, and deletes a sentence with its entry and its edit', async () => {
  const tablet = await classroom();
  const dog = await saveNew(tablet, 'dog', { isShared: true });
  const cat = await saveNew(tablet, 'cat', { isShared: true });
  tablet.do(openWorkbench(cat));
  await place(tablet, 'noun', 'bird');
  await tablet.do(setShared(dog.id, false, nothing));
  await tablet.do(deleteSaved(cat.id, nothing));
  await restartAs(tablet, 'Sam');
  expect([await tablet.texts('saved'), await tablet.texts('gallery'), tablet.student.drafts]).toEqual([
    ['The dog runs.'],
    [],
    [],
  ]);
});

it('keeps an entry hidden through editing and sharing again, until an adult unhides it', async () => {
  const tablet = await classroom();
  const saved = await saveNew(tablet, 'dog', { isShared: true });
  await asAdult(tablet, hideEntry(saved.id, true));
  await turnOf(tablet, 'Sam');
  await tablet.do(setShared(saved.id, false, nothing));
  tablet.do(openWorkbench(saved));
  await place(tablet, 'noun', 'cat');
  await tablet.do(save());
  await tablet.do(setShared(saved.id, true, nothing));
  expect(await tablet.texts('gallery')).toEqual([]);
  for (const list of ['myGallery', 'moderation'] as const) {
    expect(await tablet.list(list)).toMatchObject([{ text: 'The cat runs.', hidden: true }]);
  }
  await asAdult(tablet, hideEntry(saved.id, false));
  expect(await tablet.texts('gallery')).toEqual(['The cat runs.']);
});

it('orders My Sentences by saving and the gallery by sharing, whatever the clock says', async () => {
  const tablet = await classroom();
  const dog = await saveNew(tablet, 'dog');
  for (const [name, noun] of [
    ['Ada', 'cat'],
    ['Sam', 'bird'],
  ]) {
    tablet.time.now -= 86_400_000;
    await turnOf(tablet, name);
    await saveNew(tablet, noun, { isShared: true });
  }
  await tablet.do(setShared(dog.id, true, nothing));
  expect(await tablet.texts('saved')).toEqual(['The bird runs.', 'The dog runs.']);
  expect(await tablet.texts('myGallery')).toEqual(['The dog runs.', 'The bird runs.']);
  expect((await tablet.list('gallery')).map(({ authorName, text }) => `${authorName}: ${text}`)).toEqual([
    'Sam: The dog runs.',
    'Sam: The bird runs.',
    'Ada: The cat runs.',
  ]);
});

it.each(['saved', 'gallery', 'myGallery', 'moderation'] as const)(
  'pages "%s" with no gap or repeat while it grows',
  async (list) => {
    const tablet = await classroom();
    const ids = [];
    for (let count = 0; count < 7; count++) ids.unshift((await saveNew(tablet, 'dog', { isShared: true })).id);
    const pages = [await tablet.list(list, { count: 3 })];
    while (pages.at(-1)!.length === 3) {
      await saveNew(tablet, 'cat', { isShared: true });
      pages.push(await tablet.list(list, { count: 3, before: pages.at(-1)![2].position }));
    }
    expect(pages.map((page) => page.map(({ id }) => id))).toEqual([ids.slice(0, 3), ids.slice(3, 6), ids.slice(6)]);
  },
);

describe('names', () => {
  it.each(["O'Neil", 'José', '李明', 'عبد الرحمن', '👨‍👩‍👧‍👦'.repeat(20), "<b>'; DROP", '007'])(
    'stores and shows %s as typed',
    async (displayName) => {
      const tablet = await classroom();
      await asAdult(tablet, addStudent({ displayName: `  ${displayName} `, avatar: 'fish' }));
      await restartAs(tablet, displayName);
      await saveNew(tablet, 'dog', { isShared: true });
      expect(await tablet.list('gallery')).toMatchObject([{ authorName: displayName, authorAvatar: 'fish' }]);
    },
  );

  it.each(['', '  ', '\u200b', 'a'.repeat(21)])('refuses %j below the form too', async (displayName) => {
    const tablet = await classroom();
    await asAdult(tablet, addStudent({ displayName, avatar: 'fish' }));
    expect(tablet.disk.rows('SELECT id FROM profiles')).toHaveLength(2);
  });
});

describe('query plans', () => {
  const page = { profileId: 'sam', count: 20 };
  it.each<[string, (sql: Sql) => Promise<unknown>]>([
    ['sentences_saved', (sql) => listSentences(sql, 'saved', page)],
    ['sentences_shared', (sql) => listSentences(sql, 'gallery', page)],
    ['sentences_shared', (sql) => listSentences(sql, 'moderation', page)],
    ['sentences_shared_by_author', (sql) => listSentences(sql, 'myGallery', page)],
    ['attempts_window', (sql) => readWindow(sql, 'sam')],
    ['attempts_missed', (sql) => readStatistics(sql, 'sam')],
  ])('go by %s, with no scan and no sort', async (index, query) => {
    const { disk, services } = await classroom();
    disk.statements.length = 0;
    await services.database.read(query);
    const plan = disk.statements
      .flatMap(({ source, params }) => disk.rows(`EXPLAIN QUERY PLAN ${source}`, params))
      .map(({ detail }) => detail)
      .join('\n');
    expect(plan).toContain(`INDEX ${index} (`);
    expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
  });
});
