/** The fixture was written by the first release. It is never remade: a release that fails here needs a migration. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { wordSentence } from '@/grammar/wording';
import { MIGRATIONS } from '@/services/database/migrations';
import { readStatistics } from '@/services/database/statistics';
import { check, nextSentence, tagWord } from '@/store/challenge-actions';
import { openWorkbench } from '@/store/create-actions';
import { onBench, play, saveNew, turnOf } from '@/tests/support/classroom';
import { openTablet } from '@/tests/support/tablet';

// The file's ids come from seed 1, so new ones need another.
const open = () =>
  openTablet({ file: new Uint8Array(readFileSync(join(__dirname, '../fixtures/format-1.db'))), seed: 2 });

it('opens with every row, in the current format', async () => {
  const { disk } = await open();
  expect(disk.rows('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  expect(disk.rows('PRAGMA foreign_key_check')).toEqual([]);
  expect(Object.fromEntries(Object.entries(disk.dump()).map(([table, rows]) => [table, rows.length]))).toMatchObject({
    settings: 1,
    profiles: 3,
    sentences: 4,
    drafts: 2,
    challenge_items: 13,
    attempts: 13,
    tallies: 8,
    bookmarks: 7,
  });
});

it('has its students, a pending Level Up and a working recovery code', async () => {
  const tablet = await open();
  expect(tablet.device.area).toBe('picker');
  expect(tablet.device.profiles).toMatchObject([
    {
      displayName: 'Sam',
      avatar: 'paw',
      level: 1,
      paceMode: 'free',
      levelUpPending: false,
      createdAt: '2026-09-01T09:00:00.000Z',
    },
    { displayName: 'Ada', avatar: 'paw', level: 2, paceMode: 'free', levelUpPending: true },
    { displayName: '李明', avatar: 'rocket', level: 4, paceMode: 'assigned', levelUpPending: false },
  ]);
  expect(await tablet.services.pin.tryRecoveryCode('WS0F-Y7HT-SXY2')).toEqual({ kind: 'right' });
});

it('has its sentences with their trees, shared and hidden, and goes on from them', async () => {
  const tablet = await open();
  const entries = await tablet.list('moderation');
  expect(
    entries.map((each) => [each.authorName, each.text, wordSentence(each.structure!).text, each.level, each.hidden]),
  ).toEqual([
    ['李明', 'The pig was running.', 'The pig was running.', 4, false],
    ['Sam', 'The cat runs.', 'The cat runs.', 1, true],
    ['Sam', 'The dog runs.', 'The dog runs.', 1, false],
  ]);
  await turnOf(tablet, 'Sam');
  expect(await tablet.texts('saved')).toEqual(['The bird runs.', 'The cat runs.', 'The dog runs.']);
  await saveNew(tablet, 'frog', { isShared: true });
  expect(await tablet.texts('gallery')).toEqual(['The frog runs.', 'The pig was running.', 'The dog runs.']);
});

it('has its draft, its unfinished edit and its bookmarks', async () => {
  const tablet = await open();
  await turnOf(tablet, 'Sam');
  tablet.do(openWorkbench());
  expect(onBench(tablet)).toBe('An owl ___');
  tablet.do(openWorkbench((await tablet.list('saved'))[2]));
  expect(onBench(tablet)).toBe('The frog runs.');
  expect(tablet.student).toMatchObject({
    memory: { 'skill:article': '110', 'skill:noun': '111', 'skill:verb': '111' },
    lessons: { done: ['noun'], skipped: false },
    recentWords: ['noun-owl', 'article-a', 'noun-frog', 'verb-run', 'noun-bird', 'article-the', 'noun-cat', 'noun-dog'],
  });
});

it('has its statistics, and resumes its round in the correction', async () => {
  const tablet = await open();
  await turnOf(tablet, 'Sam');
  const missed = { tokens: [{ text: 'A' }, { text: 'bunny' }, { text: 'runs' }], tags: ['verb', 'noun', 'verb'] };
  expect(await tablet.services.database.read((sql) => readStatistics(sql, tablet.idOf('Sam')))).toMatchObject({
    sentences: { right: 2, total: 3 },
    byTag: { article: { right: 2, total: 3 }, noun: { right: 3, total: 3 }, verb: { right: 3, total: 3 } },
    latestMisses: [missed],
  });
  expect(tablet.student.round).toMatchObject({ phase: 'correcting', tags: missed.tags, outcomes: [{}, {}, missed] });
  expect(wordSentence(tablet.student.round!.item).text).toBe('A bunny runs.');

  await tablet.do(tagWord(0, 'article'));
  await tablet.do(check());
  await tablet.do(nextSentence());
  await play(tablet, '1');
  expect(tablet.student.window).toEqual([true, true, false, true]);
});
