/** Each move gets the tablet ready for one write, and says what that write should do to the model. */
import { chance, pick, type Random } from '@/grammar/random';
import type { Tag } from '@/grammar/tagging';
import { TAGS } from '@/grammar/tags';
import {
  addStudent,
  chooseLevel,
  choosePace,
  deleteStudent,
  hideEntry,
  renameStudent,
  resetStudent,
} from '@/store/adult-actions';
import { check, leaveSummary, nextSentence, openRound, skipCorrection, tagWord } from '@/store/challenge-actions';
import { openWorkbench, save } from '@/store/create-actions';
import { deleteSaved, setShared } from '@/store/sentence-actions';
import { acknowledgeLevelUp } from '@/store/turns';
import { newStudent, noteFirstTry, roundOf, type Model, type Student } from '@/tests/model/model';
import { onBench, place, tagAll } from '@/tests/support/classroom';
import type { Tablet } from '@/tests/support/tablet';

/** `student` is whose turn it is, or the one that the adult has picked. */
export type Scene = {
  tablet: Tablet;
  model: Model;
  student: Student;
  random: Random;
  opened: Set<unknown>;
  step: number;
};

export type Write = {
  name: string;
  /** It shows at once and is stored behind, so a failure must be caught up later. */
  isBehind?: boolean;
  tap: () => Promise<void>;
  /** Called just after the tap, while the screen still shows any random content that it dealt. */
  effect: (student: Student, model: Model) => void;
};

export type Move = (scene: Scene) => Promise<Write | undefined>;

const NOUNS = ['dog', 'cat', 'bird', 'frog', 'pig', 'owl'];
const MOST_STUDENTS = 4;
const MOST_SENTENCES = 8;
const nothing = () => {};

function write({ tablet }: Scene, name: string, thunk: Parameters<Tablet['do']>[0], effect: Write['effect']): Write {
  return { name, tap: () => tablet.do(thunk) as Promise<void>, effect };
}

function unshare(model: Model, ids: string[]) {
  model.gallery = model.gallery.filter((id) => !ids.includes(id));
}

const challenge: Move = async (scene) => {
  const { tablet, student, random } = scene;
  const step = (
    name: string,
    thunk: Parameters<Tablet['do']>[0],
    phase: string | undefined,
    checked?: number,
  ): Write => ({
    ...write(scene, name, thunk, (own) => {
      own.round = phase ? { ...roundOf(tablet.student.round)!, phase, checked: checked! } : null;
    }),
    isBehind: true,
  });
  const { round } = student;
  if (student.hasOverlay && chance(random, 0.5)) {
    return write(scene, 'dismiss', acknowledgeLevelUp(), (own) => (own.hasOverlay = false));
  }
  if (!round) return step('deal', openRound(), 'tagging', 0);
  if (round.phase === 'correcting') return step('skip', skipCorrection(), 'revealed', round.checked);
  if (round.phase === 'revealed')
    return step('next', nextSentence(), round.checked < 10 ? 'tagging' : 'summary', round.checked);
  if (round.phase === 'summary') {
    return chance(random, 0.5)
      ? step('again', leaveSummary(true), 'tagging', 0)
      : step('done', leaveSummary(false), undefined);
  }
  if (chance(random, 0.2)) {
    const index = tablet.student.round!.item.tokens.findIndex(({ scored }) => scored);
    const tag: Tag = pick(random, TAGS);
    return { ...write(scene, 'tag', tagWord(index, tag), (own) => (own.round!.tags[index] = tag)), isBehind: true };
  }
  const isRight = chance(random, 0.85);
  await tagAll(tablet, isRight);
  round.tags = [...tablet.student.round!.tags];
  return write(scene, 'check', check(), (own) => {
    Object.assign(own.round!, { phase: isRight ? 'revealed' : 'correcting', checked: round.checked + 1 });
    noteFirstTry(own, isRight);
  });
};

const create: Move = async (scene) => {
  const { tablet, student, random, opened } = scene;
  const isEdit = student.sentences.length >= MOST_SENTENCES || chance(random, 0.3);
  tablet.do(openWorkbench(isEdit ? pick(random, await tablet.list('saved')) : undefined));
  const { id } = tablet.student.workbench!;
  opened.add(id);
  // A word that is there already would change nothing.
  const noun = pick(
    random,
    NOUNS.filter((each) => !onBench(tablet).toLowerCase().includes(each)),
  );
  if (chance(random, 0.5)) {
    const effect = (own: Student) => (own.drafts[id] = onBench(tablet));
    return { name: 'draft', isBehind: true, tap: () => place(tablet, 'noun', noun), effect };
  }
  await place(tablet, 'article', 'the');
  await place(tablet, 'noun', noun);
  await place(tablet, 'verb', 'run');
  const text = `The ${noun} runs.`;
  student.drafts[id] = text;
  return write(scene, 'save', save(), (own) => {
    const hidden = own.sentences.some((each) => each.id === id && each.hidden);
    own.sentences = [...own.sentences.filter((each) => each.id !== id), { id, text, hidden }];
    delete own.drafts[id];
  });
};

const manageSentence: Move = async (scene) => {
  const { model, student, random } = scene;
  const id = pick(random, student.sentences)?.id;
  if (!id) return undefined;
  if (chance(random, 0.25)) {
    return write(scene, 'delete sentence', deleteSaved(id, nothing), (own, all) => {
      own.sentences = own.sentences.filter((each) => each.id !== id);
      delete own.drafts[id];
      unshare(all, [id]);
    });
  }
  return model.gallery.includes(id)
    ? write(scene, 'unshare', setShared(id, false, nothing), (_, all) => unshare(all, [id]))
    : write(scene, 'share', setShared(id, true, nothing), (_, all) => all.gallery.push(id));
};

/** The screens offer no way to this, so it stands for a fault in them. */
const meddle: Move = async ({ tablet, model, student, random }) => {
  const other = pick(random, model.students);
  const id = pick(random, other.sentences)?.id;
  if (!id || other === student) return undefined;
  const thunks = [
    deleteSaved(id, nothing),
    setShared(id, chance(random, 0.5), nothing),
    hideEntry(id, true),
    deleteStudent(tablet.idOf(other.name)),
  ];
  await tablet.do(pick(random, thunks));
  return undefined;
};

export const STUDENT_MOVES: [Move, number][] = [
  [challenge, 12],
  [create, 4],
  [manageSentence, 3],
  [meddle, 1],
];

const enrol: Move = async (scene) => {
  const { tablet, model, student, step, random } = scene;
  const identity = { displayName: `Kid ${step}`, avatar: 'paw' } as const;
  if (model.students.length < MOST_STUDENTS) {
    return write(scene, 'add', addStudent(identity), (_, all) => all.students.push(newStudent(identity.displayName)));
  }
  const id = tablet.idOf(student.name);
  if (chance(random, 0.7)) {
    return write(scene, 'rename', renameStudent({ ...identity, id }), (own) => (own.name = identity.displayName));
  }
  return write(scene, 'delete student', deleteStudent(id), (own, all) => {
    all.students = all.students.filter((each) => each !== own);
    unshare(
      all,
      own.sentences.map((each) => each.id),
    );
  });
};

const direct: Move = async (scene) => {
  const { tablet, student, random } = scene;
  if (!student) return undefined;
  const id = tablet.idOf(student.name);
  const restart = { hasOverlay: false, tries: [], round: null };
  const level = pick(random, [1, 2, 3, 4] as const);
  const isFree = chance(random, 0.75);
  return pick(random, [
    write(
      scene,
      'level',
      chooseLevel(id, level),
      (own) => own.level !== level && Object.assign(own, restart, { level }),
    ),
    write(scene, 'pace', choosePace(id, isFree ? 'free' : 'assigned'), (own) => (own.isFree = isFree)),
    write(scene, 'reset', resetStudent(id), (own) => Object.assign(own, restart, { level: 1, attempts: 0 })),
  ]);
};

const moderate: Move = async (scene) => {
  const sentence = pick(scene.random, scene.student?.sentences ?? []);
  if (!sentence) return undefined;
  const { id, hidden } = sentence;
  return write(
    scene,
    'hide',
    hideEntry(id, !hidden),
    (own) => (own.sentences.find((each) => each.id === id)!.hidden = !hidden),
  );
};

export const ADULT_MOVES: [Move, number][] = [
  [enrol, 1],
  [direct, 1],
  [moderate, 1],
];
