import { chooseLevel, addStudent, deleteStudent, hideEntry, resetStudent } from '@/store/adult-actions';
import { check, nextSentence, openRound, skipCorrection, tagWord } from '@/store/challenge-actions';
import { openWorkbench, save, shareJustSaved } from '@/store/create-actions';
import { finishLesson } from '@/store/practice-actions';
import { deleteSaved, setShared, shareOutside } from '@/store/sentence-actions';
import { say } from '@/store/sound-actions';
import { studentSlice } from '@/store/student-slice';
import { enter, openStudent } from '@/store/turns';
import {
  asAdult,
  build,
  classroom,
  onBench,
  place,
  play,
  restartAs,
  saveNew,
  tagAll,
  turnOf,
} from '@/tests/support/classroom';

const untouched = (profileId: string) => ({ ...studentSlice.getInitialState(), profileId });

describe('switching student', () => {
  it('gives a save under way to the student who began it, and shows the next nothing', async () => {
    const tablet = await classroom();
    const onSaved = jest.fn();
    await build(tablet);
    await Promise.all([tablet.do(save(onSaved)), turnOf(tablet, 'Ada')]);
    expect(tablet.student).toEqual(untouched(tablet.idOf('Ada')));
    expect(await tablet.texts('saved')).toEqual([]);
    expect(onSaved).not.toHaveBeenCalled();
    await turnOf(tablet, 'Sam');
    expect(await tablet.texts('saved')).toEqual(['The dog runs.']);
    expect(tablet.student.drafts).toEqual([]);
  });

  it('gives a Check under way, and its promotion, to the student who began it', async () => {
    const tablet = await classroom();
    const onMarked = jest.fn();
    await play(tablet, '111111111');
    await tagAll(tablet);
    await Promise.all([tablet.do(check(onMarked)), turnOf(tablet, 'Ada')]);
    expect(tablet.student).toEqual(untouched(tablet.idOf('Ada')));
    expect(tablet.profile).toMatchObject({ level: 1, levelUpPending: false });
    expect(onMarked).not.toHaveBeenCalled();
    await turnOf(tablet, 'Sam');
    expect(tablet.profile).toMatchObject({ level: 2, levelUpPending: true });
    expect(tablet.student.round!.phase).toBe('revealed');
  });

  it('keeps a word dropped at the last moment for its own student', async () => {
    const tablet = await classroom();
    await build(tablet);
    await Promise.all([place(tablet, 'noun', 'cat'), turnOf(tablet, 'Ada')]);
    expect(tablet.student).toEqual(untouched(tablet.idOf('Ada')));
    await turnOf(tablet, 'Sam');
    tablet.do(openWorkbench());
    expect(onBench(tablet)).toBe('The cat runs.');
  });

  it('stops what was being read aloud', async () => {
    const tablet = await classroom();
    tablet.do(say('The dog runs.'));
    expect(tablet.speaking).toEqual(['The dog runs.']);
    tablet.do(enter('picker'));
    expect(tablet.speaking).toEqual([]);
  });

  it('leaves the next child no notice, and no Retry that works', async () => {
    const tablet = await classroom();
    await build(tablet);
    tablet.disk.plan('fail', 1);
    await tablet.do(save());
    const { retry } = tablet.notice!;
    await turnOf(tablet, 'Ada');
    expect(tablet.notice).toBeUndefined();
    await build(tablet, 'cat');
    retry!();
    await tablet.settle();
    expect(tablet.disk.rows('SELECT * FROM sentences')).toEqual([]);

    await Promise.all([tablet.do(shareOutside({ text: 'The cat runs.' })), turnOf(tablet, 'Sam')]);
    expect(tablet.notice).toBeUndefined();
  });

  it('opens the first of two tiles tapped together', async () => {
    const tablet = await classroom();
    tablet.do(enter('picker'));
    await Promise.all(['Ada', 'Sam'].map((name) => tablet.do(openStudent(tablet.idOf(name)))));
    expect(tablet.profile.displayName).toBe('Ada');
  });
});

describe('a kill', () => {
  it('in Create brings the draft back', async () => {
    const tablet = await classroom();
    tablet.do(openWorkbench());
    await place(tablet, 'article', 'the');
    await place(tablet, 'noun', 'dog');
    await restartAs(tablet, 'Sam');
    tablet.do(openWorkbench());
    expect(onBench(tablet)).toBe('The dog ___');
  });

  it('in an edit keeps the saved sentence, the edit and the new sentence apart', async () => {
    const tablet = await classroom();
    const saved = await saveNew(tablet);
    await build(tablet, 'bird');
    tablet.do(openWorkbench(saved));
    await place(tablet, 'noun', 'cat');
    await restartAs(tablet, 'Sam');
    expect(await tablet.texts('saved')).toEqual(['The dog runs.']);
    tablet.do(openWorkbench(saved));
    expect(onBench(tablet)).toBe('The cat runs.');
    tablet.do(openWorkbench());
    expect(onBench(tablet)).toBe('The bird runs.');
  });

  it('resumes a round in each phase, with one first try', async () => {
    const tablet = await classroom();
    const steps = [
      ['tagging', () => tagAll(tablet, false)],
      ['correcting', () => tablet.do(check())],
      ['correcting', () => tablet.do(tagWord(0, 'article'))],
      ['revealed', () => tablet.do(check())],
    ] as const;
    for (const [phase, step] of steps) {
      await step();
      const { round } = tablet.student;
      await restartAs(tablet, 'Sam');
      await tablet.do(openRound());
      expect(tablet.student.round).toEqual({ ...round, phase });
    }
    expect(tablet.disk.rows('SELECT first_try_correct, correct_count FROM attempts')).toEqual([
      { first_try_correct: 0, correct_count: 2 },
    ]);
  });
});

describe('frantic taps', () => {
  it('on Check store one attempt, and neither spend the correction nor pass the sentence', async () => {
    const tablet = await classroom();
    await tagAll(tablet, false);
    const taps = [check(), check(), tagWord(0, 'article'), skipCorrection(), nextSentence()];
    await Promise.all(taps.map(tablet.do));
    await tablet.do(check());
    await restartAs(tablet, 'Sam');
    expect(tablet.student.round).toMatchObject({ phase: 'correcting', tags: ['verb', 'noun', 'verb'] });
    expect(tablet.student.window).toEqual([false]);
  });

  it('on Next deal one sentence', async () => {
    const tablet = await classroom();
    await tagAll(tablet);
    await tablet.do(check());
    await tablet.do(nextSentence());
    const { round } = tablet.student;
    await tablet.do(nextSentence());
    expect(tablet.student.round).toBe(round);
  });

  it('on Save and Share make one sentence and one entry', async () => {
    const tablet = await classroom();
    const onSaved = jest.fn();
    await build(tablet);
    await Promise.all([tablet.do(save(onSaved)), tablet.do(save(onSaved)), place(tablet, 'noun', 'cat')]);
    await tablet.do(save(onSaved));
    await Promise.all([shareJustSaved(), shareJustSaved()].map(tablet.do));
    await tablet.do(shareJustSaved());
    expect(onSaved).toHaveBeenCalledTimes(1);
    expect(await tablet.list('gallery')).toMatchObject([{ text: 'The dog runs.', position: 1 }]);
    expect(tablet.disk.rows('SELECT * FROM drafts')).toEqual([]);
  });

  it('on Add make one student', async () => {
    const tablet = await classroom();
    tablet.do(enter('adult'));
    const add = addStudent({ displayName: 'Kim', avatar: 'star' });
    await Promise.all([add, add].map(tablet.do));
    expect(tablet.device.profiles.map(({ displayName }) => displayName)).toEqual(['Sam', 'Ada', 'Kim']);
  });

  it('on Challenge during another write still open a round', async () => {
    const tablet = await classroom();
    const { id } = await saveNew(tablet);
    await Promise.all([setShared(id, true, () => {}), openRound()].map(tablet.do));
    expect(tablet.student.round).toMatchObject({ phase: 'tagging' });
  });
});

describe('an adult, with a student’s round paused', () => {
  async function busyClass() {
    const tablet = await classroom();
    for (const name of ['Ada', 'Sam']) {
      await asAdult(tablet, chooseLevel(tablet.idOf(name), 2));
      await turnOf(tablet, name);
      await saveNew(tablet, name === 'Sam' ? 'dog' : 'cat', { isShared: true });
      await build(tablet, 'bird');
      await tablet.do(finishLesson('noun'));
      await play(tablet, '10');
    }
    return tablet;
  }

  it('drops it by lowering the level, but not by choosing the same one', async () => {
    const tablet = await busyClass();
    await asAdult(tablet, chooseLevel(tablet.idOf('Sam'), 1), chooseLevel(tablet.idOf('Ada'), 2));
    await turnOf(tablet, 'Sam');
    expect(tablet.student).toMatchObject({ round: null, window: [] });
    expect(await tablet.texts('saved')).toEqual(['The dog runs.']);
    await turnOf(tablet, 'Ada');
    expect(tablet.student).toMatchObject({ round: { phase: 'tagging' }, window: [true, false] });
  });

  it('resets progress and keeps sentences and drafts', async () => {
    const tablet = await busyClass();
    await asAdult(tablet, resetStudent(tablet.idOf('Sam')));
    await turnOf(tablet, 'Sam');
    expect(tablet.profile.level).toBe(1);
    const { drafts, recentWords } = tablet.student;
    expect(tablet.student).toEqual({ ...untouched(tablet.idOf('Sam')), drafts, recentWords });
    expect(drafts).toHaveLength(1);
    expect(await tablet.texts('myGallery')).toEqual(['The dog runs.']);
    for (const table of ['attempts', 'challenge_items', 'tallies']) {
      expect(tablet.disk.rows(`SELECT DISTINCT profile_id AS id FROM ${table}`)).toEqual([{ id: tablet.idOf('Ada') }]);
    }
  });

  it('deletes all of a student from every table and from the file, also after a restart', async () => {
    const tablet = await busyClass();
    await tablet.restart();
    const sam = tablet.idOf('Sam');
    const isSams = (row: any) => row.id === sam || row.profile_id === sam;
    const before = Object.entries(tablet.disk.dump());
    expect(before.filter(([, rows]) => !rows.some(isSams)).map(([table]) => table)).toEqual(['settings']);

    await asAdult(tablet, deleteStudent(sam));
    expect(Object.entries(tablet.disk.dump())).toEqual(
      before.map(([table, rows]) => [table, rows.filter((row) => !isSams(row))]),
    );
    const file = Buffer.from(tablet.disk.close());
    expect(['Sam', 'The dog runs.', 'Ada', 'The cat runs.'].filter((text) => file.includes(text))).toEqual([
      'Ada',
      'The cat runs.',
    ]);
  });
});

it('does nothing of the adult’s in a student’s turn, and nothing to another student’s sentence', async () => {
  const tablet = await classroom();
  const { id } = await saveNew(tablet, 'dog', { isShared: true });
  await turnOf(tablet, 'Ada');
  const before = tablet.disk.dump();
  const onDone = jest.fn();
  const actions = [
    deleteStudent(tablet.idOf('Sam'), onDone),
    chooseLevel(tablet.idOf('Ada'), 4),
    hideEntry(id, true, onDone),
    deleteSaved(id, onDone),
    setShared(id, false, onDone),
  ];
  for (const action of actions) await tablet.do(action);
  expect(tablet.disk.dump()).toEqual(before);
  expect(onDone).not.toHaveBeenCalled();
});
