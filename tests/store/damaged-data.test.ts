import { judge } from '@/grammar/rules/judge';
import { readStatistics } from '@/services/database/statistics';
import { check, openRound } from '@/store/challenge-actions';
import { openWorkbench, save } from '@/store/create-actions';
import { deleteSaved } from '@/store/sentence-actions';
import { build, classroom, onBench, place, play, restartAs, saveNew, tagAll } from '@/tests/support/classroom';

const SLOT = '{"id":"n1","type":"V","lexId":null,"children":[]}';

it.each([
  ['tree = \'{"id":\'', false],
  ["tree = 'null'", false],
  ["tree = x'00ff'", false],
  [`tree = '${SLOT}'`, false],
  ["tense = 'pluperfect'", false],
  ["created_at = x'00'", true],
  ['level = 1.5', true],
  ["progressive = 'yes'", true],
])('a sentence with %s keeps its place and its text, and can be deleted', async (damage, hasTree) => {
  const tablet = await classroom();
  await saveNew(tablet, 'dog', { isShared: true });
  const { id } = await saveNew(tablet, 'cat', { isShared: true });
  tablet.disk.rows(`UPDATE sentences SET ${damage} WHERE id = ?`, [id]);
  for (const list of ['saved', 'gallery'] as const) {
    expect((await tablet.list(list)).map(({ text, structure }) => [text, structure !== null])).toEqual([
      ['The cat runs.', hasTree],
      ['The dog runs.', true],
    ]);
  }
  await tablet.do(deleteSaved(id, () => {}));
  expect(await tablet.texts('saved')).toEqual(['The dog runs.']);
});

it('shows the stored text of a sentence with an unknown word, and saves it only once that is replaced', async () => {
  const tablet = await classroom();
  await saveNew(tablet);
  tablet.disk.rows("UPDATE sentences SET tree = replace(tree, 'noun-dog', 'noun-snark')");
  tablet.do(openWorkbench((await tablet.list('saved'))[0]));
  expect(judge(tablet.student.workbench!.editor.sentence).problems).toHaveLength(1);
  await tablet.do(save());
  expect(await tablet.texts('saved')).toEqual(['The dog runs.']);
  await place(tablet, 'noun', 'cat');
  await tablet.do(save());
  expect(await tablet.texts('saved')).toEqual(['The cat runs.']);
});

it.each(["display_name = x'00'", "avatar = 'dragon'", 'level = 1.5', "level_up_pending = 'x'", "created_at = x'00'"])(
  'a student with %s keeps their tile and their sentences',
  async (damage) => {
    const tablet = await classroom();
    await saveNew(tablet, 'dog', { isShared: true });
    tablet.disk.rows(`UPDATE profiles SET ${damage}`);
    await tablet.restart();
    expect(tablet.device.profiles).toMatchObject(Array(2).fill({ level: 1, avatar: 'paw', levelUpPending: false }));
    expect(await tablet.texts('gallery')).toEqual(['The dog runs.']);
  },
);

it.each(["'{'", "'[1]'", `'{"isEdit":false,"item":{},"sentence":{"tree":${SLOT},"tense":"past"}}'`])(
  'drafts and bookmarks that hold %s give a fresh start, and cost no attempt',
  async (body) => {
    const tablet = await classroom();
    await build(tablet);
    await play(tablet, '1');
    tablet.disk.rows(`UPDATE drafts SET body = ${body}; UPDATE bookmarks SET body = ${body}`);
    await restartAs(tablet, 'Sam');
    expect(tablet.student).toMatchObject({ drafts: [], round: null, recentWords: [], window: [true] });
    tablet.do(openWorkbench());
    expect(onBench(tablet)).toMatch(/^[_ ]+$/);
    await play(tablet, '1');
    expect(tablet.student.window).toEqual([true, true]);
  },
);

it('checks a paused sentence whose word is no longer known against its stored answers', async () => {
  const tablet = await classroom();
  await tablet.do(openRound());
  tablet.disk.rows(`UPDATE bookmarks SET body = replace(body, '"noun-', '"noun-gone-')`);
  await restartAs(tablet, 'Sam');
  await tagAll(tablet);
  await tablet.do(check());
  expect(tablet.student.window).toEqual([true]);
});

it('leaves a damaged miss out of the statistics, and keeps the rest', async () => {
  const tablet = await classroom();
  await play(tablet, '00');
  tablet.disk.rows("UPDATE attempts SET answers = '[{' WHERE seq = 2");
  expect(await tablet.services.database.read((sql) => readStatistics(sql, tablet.idOf('Sam')))).toMatchObject({
    sentences: { right: 0, total: 2 },
    latestMisses: [{ tags: ['verb', 'noun', 'verb'] }],
  });
});
