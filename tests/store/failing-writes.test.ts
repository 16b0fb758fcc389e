import { NOTICES } from '@/constants/strings';
import {
  addStudent,
  chooseLevel,
  choosePace,
  deleteStudent,
  hideEntry,
  renameStudent,
  resetStudent,
} from '@/store/adult-actions';
import { check, nextSentence, openRound, tagWord } from '@/store/challenge-actions';
import { openWorkbench, save, shareJustSaved } from '@/store/create-actions';
import { finishLesson } from '@/store/practice-actions';
import { deleteSaved, setShared } from '@/store/sentence-actions';
import { acknowledgeLevelUp, enter, openStudent } from '@/store/turns';
import { build, classroom, onBench, place, play, restartAs, saveNew, tagAll, turnOf } from '@/tests/support/classroom';
import type { Tablet } from '@/tests/support/tablet';

/** Prepares a tablet, and gives the one write to interrupt. */
type Scene = (tablet: Tablet, onDone: () => void) => Promise<() => Promise<void>>;

function adult(action: (sam: string, sentence: string, onDone: () => void) => any): Scene {
  return async (tablet, onDone) => {
    const { id } = await saveNew(tablet, 'dog', { isShared: true });
    await play(tablet, '10');
    tablet.do(enter('adult'));
    return () => tablet.do(action(tablet.idOf('Sam'), id, onDone));
  };
}

const SCENES: Record<string, Scene> = {
  'a draft': (tablet) => build(tablet).then(() => () => place(tablet, 'noun', 'cat')),
  Save: (tablet, onDone) => build(tablet).then(() => () => tablet.do(save(onDone))),
  async 'Save of an edit'(tablet, onDone) {
    tablet.do(openWorkbench(await saveNew(tablet)));
    await place(tablet, 'noun', 'cat');
    return () => tablet.do(save(onDone));
  },
  async 'Share to gallery'(tablet) {
    await build(tablet);
    await tablet.do(save());
    return () => tablet.do(shareJustSaved());
  },
  'deleting an entry': (tablet, onDone) =>
    saveNew(tablet, 'dog', { isShared: true }).then(
      ({ id }) =>
        () =>
          tablet.do(setShared(id, false, onDone)),
    ),
  async 'deleting a sentence'(tablet, onDone) {
    const saved = await saveNew(tablet);
    tablet.do(openWorkbench(saved));
    await place(tablet, 'noun', 'cat');
    return () => tablet.do(deleteSaved(saved.id, onDone));
  },
  'a tag': (tablet) => tablet.do(openRound()).then(() => () => tablet.do(tagWord(0, 'noun'))),
  async 'a Check that promotes'(tablet, onDone) {
    await play(tablet, '111111111');
    await tagAll(tablet);
    return () => tablet.do(check(onDone));
  },
  async Next(tablet) {
    await tagAll(tablet);
    await tablet.do(check());
    return () => tablet.do(nextSentence());
  },
  'dismissing Level Up': (tablet) => play(tablet, '1111111111').then(() => () => tablet.do(acknowledgeLevelUp())),
  'a finished lesson': async (tablet) => () => tablet.do(finishLesson('noun')),
  'adding a student': adult((_, __, onDone) => addStudent({ displayName: 'Kim', avatar: 'bug' }, onDone)),
  renaming: adult((id, _, onDone) => renameStudent({ id, displayName: 'Samuel', avatar: 'bug' }, onDone)),
  'setting the level': adult((id) => chooseLevel(id, 3)),
  'setting the pace': adult((id) => choosePace(id, 'assigned')),
  resetting: adult((id, _, onDone) => resetStudent(id, onDone)),
  'deleting a student': adult((id, _, onDone) => deleteStudent(id, onDone)),
  hiding: adult((_, id, onDone) => hideEntry(id, true, onDone)),
};

/** Each tablet has its own salt. A retry draws a new id for a new row, and rewrites bookmarks in another order. */
function contents(tablet: Tablet) {
  const { bookmarks, settings: _, ...tables } = tablet.disk.dump();
  const set = bookmarks.filter(({ body }) => !['null', '{}', '[]', '{"done":[],"skipped":false}'].includes(body));
  const rows = [JSON.stringify(tables), ...set.map((row) => JSON.stringify(row)).sort()];
  return rows.map((row) => row.replace(/"id":"id-[\d-]+"/g, '"id":""'));
}

describe.each(Object.entries(SCENES))('%s', (_, scene) => {
  async function prepared() {
    const tablet = await classroom();
    const onDone = jest.fn();
    const write = await scene(tablet, onDone);
    tablet.disk.statements.length = 0;
    return { tablet, onDone, write, before: contents(tablet) };
  }

  it('stores nothing when any statement fails or the app is killed there, and all of it on Retry', async () => {
    const clean = await prepared();
    await clean.write();
    const after = contents(clean.tablet);
    expect(after).not.toEqual(clean.before);

    for (const skipped of clean.tablet.disk.statements.keys()) {
      const { tablet, onDone, write, before } = await prepared();
      tablet.disk.plan('fail', skipped);
      await write();
      await tablet.settle();
      expect(contents(tablet)).toEqual(before);
      expect(tablet.notice).toEqual({ text: NOTICES.writeFailed, retry: expect.any(Function) });
      expect(onDone).not.toHaveBeenCalled();
      await tablet.retry();
      expect(contents(tablet)).toEqual(after);
      expect(tablet.notice).toBeUndefined();
      expect(onDone.mock.calls).toEqual(clean.onDone.mock.calls);

      const killed = await prepared();
      killed.tablet.disk.plan('kill', skipped);
      await killed.write();
      await killed.tablet.restart();
      expect(contents(killed.tablet)).toEqual(before);
    }
  });
});

describe('a draft that could not be stored', () => {
  async function withUnstoredCat() {
    const tablet = await classroom();
    await build(tablet);
    tablet.disk.plan('fail', 1);
    await place(tablet, 'noun', 'cat');
    expect(onBench(tablet)).toBe('The cat runs.');
    return tablet;
  }

  it.each<[string, (tablet: Tablet) => Promise<unknown>]>([
    ['the end of the turn', (tablet) => turnOf(tablet, 'Ada')],
    ['the next change elsewhere', (tablet) => tablet.do(openRound())],
    ['the next task, which takes its Retry away', (tablet) => tablet.do(acknowledgeLevelUp())],
  ])('is stored at %s', async (_, next) => {
    const tablet = await withUnstoredCat();
    await next(tablet);
    expect(tablet.notice).toBeUndefined();
    await restartAs(tablet, 'Sam');
    tablet.do(openWorkbench());
    expect(onBench(tablet)).toBe('The cat runs.');
  });

  it('is not revived by a Retry during its Save, to be overwritten by the next sentence', async () => {
    const tablet = await withUnstoredCat();
    const { retry } = tablet.notice!;
    await Promise.all([tablet.do(save()), retry!()]);
    await tablet.settle();
    await restartAs(tablet, 'Sam');
    await saveNew(tablet, 'bird');
    expect(await tablet.texts('saved')).toEqual(['The bird runs.', 'The cat runs.']);
  });
});

it('does not let a tag’s Retry undo the Check under way', async () => {
  const tablet = await classroom();
  await tagAll(tablet, false);
  tablet.disk.plan('fail', 1);
  await tablet.do(tagWord(0, 'article'));
  const { retry } = tablet.notice!;
  await Promise.all([tablet.do(check()), retry!()]);
  await tablet.settle();
  await restartAs(tablet, 'Sam');
  expect(tablet.student.round!.phase).toBe('revealed');
});

it('does not let one sentence’s Retry save an unfinished edit of another', async () => {
  const tablet = await classroom();
  const saved = await saveNew(tablet);
  tablet.do(openWorkbench(saved));
  await place(tablet, 'noun', 'cat');
  await build(tablet, 'bird');
  tablet.disk.plan('fail', 1);
  await tablet.do(save());
  expect(tablet.notice).toBeDefined();
  tablet.do(openWorkbench(saved));
  expect(tablet.notice).toBeUndefined();
});

it('closes Level Up even when nothing can be stored, and shows it again after a restart', async () => {
  const tablet = await classroom();
  await play(tablet, '1111111111');
  tablet.disk.refuses = (operation) => operation.startsWith('UPDATE');
  await tablet.do(acknowledgeLevelUp());
  expect(tablet.profile).toMatchObject({ level: 2, levelUpPending: false });
  await restartAs(tablet, 'Sam');
  expect(tablet.profile).toMatchObject({ level: 2, levelUpPending: true });
});

it('stays at the picker with Retry when a student’s work cannot be read', async () => {
  const tablet = await classroom();
  tablet.do(enter('picker'));
  tablet.disk.plan('fail', 0);
  await tablet.do(openStudent(tablet.idOf('Ada')));
  expect([tablet.device.area, tablet.notice!.text]).toEqual(['picker', NOTICES.readFailed]);
  await tablet.retry();
  expect(tablet.profile.displayName).toBe('Ada');
});

describe('a database that is really full', () => {
  async function full(tablet: Tablet) {
    const [{ page_count: pages }] = tablet.disk.rows('PRAGMA page_count');
    tablet.disk.rows(`PRAGMA max_page_count = ${pages}`);
  }

  it('never says Saved, keeps the work on screen, and saves on Retry once there is room', async () => {
    const tablet = await classroom();
    await full(tablet);
    const onSaved = jest.fn();
    for (let count = 0; count < 100 && !tablet.notice; count++) {
      await build(tablet);
      await tablet.do(save(onSaved));
    }
    const stored = onSaved.mock.calls.length;
    expect(tablet.notice!.text).toBe(NOTICES.writeFailed);
    expect([tablet.student.justSaved, onBench(tablet)]).toEqual([null, 'The dog runs.']);
    expect(await tablet.texts('saved')).toHaveLength(stored);

    tablet.disk.rows('PRAGMA max_page_count = 100000');
    await tablet.retry();
    expect(await tablet.texts('saved')).toHaveLength(stored + 1);
    expect(tablet.disk.rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  });

  it('shows no marks for a Check that it cannot store, and lets an adult delete to make room', async () => {
    const tablet = await classroom();
    await full(tablet);
    for (let count = 0; count < 100 && !tablet.notice; count++) await play(tablet, '0');
    expect(tablet.student.round!.phase).toBe('tagging');
    const { attempts, challenge_items: items, tallies } = tablet.disk.dump();
    expect(items).toHaveLength(attempts.length);
    expect(tallies.map((row) => row.total_count)).toEqual(Array(4).fill(attempts.length));

    tablet.do(enter('adult'));
    await tablet.do(deleteStudent(tablet.idOf('Sam')));
    await turnOf(tablet, 'Ada');
    await play(tablet, '1');
    expect(tablet.student.window).toEqual([true]);
  });
});
