import { readStatistics } from '@/services/database/statistics';
import { chooseLevel, choosePace } from '@/store/adult-actions';
import { check, nextSentence, tagWord } from '@/store/challenge-actions';
import { openWorkbench, save } from '@/store/create-actions';
import { edit } from '@/store/editor-actions';
import { notePractice } from '@/store/practice-actions';
import { acknowledgeLevelUp } from '@/store/turns';
import { asAdult, build, classroom, place, play, restartAs, tagAll, turnOf } from '@/tests/support/classroom';

it.each([
  ['111111111', 1],
  ['1111111000', 1],
  ['1111111100', 2],
  ['0011111111', 2],
  ['0001111111', 1],
  ['00011111111', 2],
  ['11100011111', 1],
])('after first tries of %s a student is at Level %i', async (results, level) => {
  const tablet = await classroom();
  await play(tablet, results);
  expect(tablet.profile).toMatchObject({ level, levelUpPending: level === 2 });
});

it('counts neither a correction, nor practice, nor another student’s attempts', async () => {
  const tablet = await classroom();
  await play(tablet, '11111');
  await turnOf(tablet, 'Ada');
  await tagAll(tablet, false);
  for (const step of [
    check(),
    tagWord(0, 'article'),
    check(),
    notePractice([{ topic: 'skill:noun', isRight: true }]),
  ]) {
    await tablet.do(step);
  }
  await restartAs(tablet, 'Ada');
  expect(tablet.student.window).toEqual([false]);
});

it('finishes the round at the new level, and keeps the overlay pending until it is dismissed', async () => {
  const tablet = await classroom();
  await play(tablet, '0001111111');
  await play(tablet, '1');
  expect(tablet.student).toMatchObject({ window: [], round: { item: { level: 2 }, outcomes: [expect.anything()] } });
  await restartAs(tablet, 'Sam');
  expect(tablet.profile.levelUpPending).toBe(true);
  await tablet.do(acknowledgeLevelUp());
  await restartAs(tablet, 'Sam');
  expect(tablet.profile).toMatchObject({ level: 2, levelUpPending: false });
});

it('holds an assigned student, and promotes at the next attempt once the pace is free', async () => {
  const tablet = await classroom();
  await asAdult(tablet, choosePace(tablet.idOf('Sam'), 'assigned'));
  await turnOf(tablet, 'Sam');
  await play(tablet, '11111111111');
  await asAdult(tablet, choosePace(tablet.idOf('Sam'), 'free'));
  await turnOf(tablet, 'Sam');
  expect(tablet.profile.level).toBe(1);
  await play(tablet, '0');
  expect(tablet.profile.level).toBe(2);
});

it('does not bounce back a student whom an adult moved down', async () => {
  const tablet = await classroom();
  await play(tablet, '1111111111');
  await asAdult(tablet, chooseLevel(tablet.idOf('Sam'), 1));
  await turnOf(tablet, 'Sam');
  await play(tablet, '111111111');
  expect(tablet.profile).toMatchObject({ level: 1, levelUpPending: false });
  await play(tablet, '1');
  expect(tablet.profile.level).toBe(2);
});

it('climbs a level for each ten and stops at Level 4', async () => {
  const tablet = await classroom();
  for (const level of [2, 3, 4, 4]) {
    await tablet.do(acknowledgeLevelUp());
    await play(tablet, '1111111111');
    expect(tablet.profile.level).toBe(level);
  }
  expect(tablet.profile.levelUpPending).toBe(false);
  expect(tablet.student.window).toEqual(Array(10).fill(true));
});

it('keeps the window in order when the clock is set back', async () => {
  const tablet = await classroom();
  await play(tablet, '00');
  tablet.time.now -= 86_400_000;
  await play(tablet, '1');
  await restartAs(tablet, 'Sam');
  expect(tablet.student.window).toEqual([false, false, true]);
});

it('still edits and saves a sentence from above the student’s level', async () => {
  const tablet = await classroom();
  await asAdult(tablet, chooseLevel(tablet.idOf('Sam'), 4));
  await turnOf(tablet, 'Sam');
  await build(tablet);
  await tablet.do(edit({ type: 'tense', tense: 'past', progressive: true }));
  await tablet.do(save());
  await asAdult(tablet, chooseLevel(tablet.idOf('Sam'), 1));
  await turnOf(tablet, 'Sam');
  tablet.do(openWorkbench((await tablet.list('saved'))[0]));
  await place(tablet, 'noun', 'cat');
  await tablet.do(save());
  expect(await tablet.list('saved')).toMatchObject([{ text: 'The cat was running.', level: 4 }]);
});

it('gives each student’s first tries by sentence and by tag, with the five latest misses', async () => {
  const tablet = await classroom();
  const missed = [];
  await play(tablet, '11');
  for (let count = 0; count < 6; count++) {
    await tagAll(tablet, false);
    missed.unshift({ tokens: tablet.student.round!.item.tokens, tags: ['verb', 'noun', 'verb'] });
    for (const step of [check(), tagWord(0, 'article'), check(), nextSentence()]) await tablet.do(step);
  }
  const of = (name: string) => tablet.services.database.read((sql) => readStatistics(sql, tablet.idOf(name)));
  const none = { right: 0, total: 0 };
  expect(await of('Sam')).toEqual({
    sentences: { right: 2, total: 8 },
    byTag: {
      article: { right: 2, total: 8 },
      noun: { right: 8, total: 8 },
      verb: { right: 8, total: 8 },
      adjective: none,
      preposition: none,
    },
    latestMisses: missed.slice(0, 5),
  });
  expect(await of('Ada')).toMatchObject({ sentences: none, latestMisses: [] });
});
