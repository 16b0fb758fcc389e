/** What a class's tablet should hold, in plain values and with none of the app's rules or queries. */
import { wordSentence } from '@/grammar/wording';
import type { Disk } from '@/tests/support/disk';
import type { Tablet } from '@/tests/support/tablet';
import type { Round } from '@/types/challenge';

export type ModelRound = { id: string; phase: string; tags: (string | null)[]; checked: number };

export type Student = {
  name: string;
  level: number;
  isFree: boolean;
  hasOverlay: boolean;
  /** Every first try since the level last changed. */
  tries: boolean[];
  attempts: number;
  round: ModelRound | null;
  drafts: Record<string, string>;
  /** Oldest first. */
  sentences: { id: string; text: string; hidden: boolean }[];
};

/** `gallery` holds the ids of shared sentences, oldest first. */
export type Model = { students: Student[]; gallery: string[] };

export function newStudent(name: string): Student {
  return {
    name,
    level: 1,
    isFree: true,
    hasOverlay: false,
    tries: [],
    attempts: 0,
    round: null,
    drafts: {},
    sentences: [],
  };
}

export function noteFirstTry(student: Student, isRight: boolean) {
  student.attempts += 1;
  student.tries.push(isRight);
  const lastTen = student.tries.slice(-10);
  if (student.isFree && student.level < 4 && lastTen.length === 10 && lastTen.filter(Boolean).length >= 8) {
    Object.assign(student, { level: student.level + 1, hasOverlay: true, tries: [] });
  }
}

export function roundOf(round: Round | null): ModelRound | null {
  return round && { id: round.item.id, phase: round.phase, tags: [...round.tags], checked: round.outcomes.length };
}

/** The same values, read straight from the tables. */
export function stored(disk: Disk): Model {
  const students = disk.rows('SELECT * FROM profiles ORDER BY seq').map((profile): Student => {
    const own = (columns: string, table: string, rest = '') =>
      disk.rows(`SELECT ${columns} FROM ${table} WHERE profile_id = ? ${rest}`, [profile.id]);
    const attempts = own('first_try_correct, level_changes', 'attempts', 'ORDER BY seq');
    const [round] = own('body', 'bookmarks', "AND name = 'round'");
    return {
      name: profile.display_name,
      level: profile.level,
      isFree: profile.pace_mode === 'free',
      hasOverlay: profile.level_up_pending === 1,
      tries: attempts
        .filter((row) => row.level_changes === profile.level_changes)
        .map((row) => row.first_try_correct === 1),
      attempts: attempts.length,
      round: roundOf(round ? JSON.parse(round.body) : null),
      drafts: Object.fromEntries(
        own('id, body', 'drafts').map(({ id, body }) => [id, wordSentence(JSON.parse(body).sentence).text]),
      ),
      sentences: own('id, text, hidden', 'sentences', 'ORDER BY saved_order').map((row) => ({
        ...row,
        hidden: row.hidden === 1,
      })),
    };
  });
  const shared = disk.rows('SELECT id FROM sentences WHERE shared_order IS NOT NULL ORDER BY shared_order');
  return { students, gallery: shared.map(({ id }) => id) };
}

/** What the screens would show to whoever holds the tablet. */
export async function shown(tablet: Tablet) {
  const { window, round, drafts, workbench, justSaved } = tablet.student;
  return {
    tiles: tablet.device.profiles.map(({ displayName, level, levelUpPending }) => [displayName, level, levelUpPending]),
    name: tablet.profile?.displayName,
    window,
    round: roundOf(round),
    drafts: Object.fromEntries(drafts.map(({ id, sentence }) => [id, wordSentence(sentence).text])),
    open: [workbench?.id, justSaved?.sentence.id].filter(Boolean),
    saved: (await tablet.list('saved')).map(({ text }) => text),
    gallery: (await tablet.list('gallery')).map(({ authorName, text }) => `${authorName}: ${text}`),
  };
}

/** `opened` has each sentence that was opened in Create during this turn. */
export function shouldShow(model: Model, name: string | undefined, open: unknown[], opened: Set<unknown>) {
  const student = model.students.find((each) => each.name === name);
  const entries = model.students.flatMap((author) =>
    author.sentences.filter(({ hidden }) => !hidden).map(({ id, text }) => [id, `${author.name}: ${text}`] as const),
  );
  const lines = new Map(entries);
  return {
    tiles: model.students.map((each) => [each.name, each.level, each.hasOverlay]),
    name,
    window: student?.tries.slice(-10) ?? [],
    round: student?.round ?? null,
    drafts: student?.drafts ?? {},
    open: open.filter((id) => opened.has(id)),
    saved: student?.sentences.map(({ text }) => text).reverse() ?? [],
    gallery: model.gallery.flatMap((id) => lines.get(id) ?? []).reverse(),
  };
}
