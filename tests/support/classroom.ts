/** What students and adults do, as the screens would dispatch it. */
import type { Category } from '@/grammar/entries';
import { wordId } from '@/grammar/lexicon';
import type { Tag } from '@/grammar/tagging';
import { nodesOf, SLOT_CATEGORIES, type SlotType } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';
import { addStudent } from '@/store/adult-actions';
import { check, leaveSummary, nextSentence, openRound, skipCorrection, tagWord } from '@/store/challenge-actions';
import { closeWorkbench, openWorkbench, save, shareJustSaved } from '@/store/create-actions';
import { edit } from '@/store/editor-actions';
import { setUpPin } from '@/store/pin-actions';
import type { Thunk } from '@/store/store';
import { enter, openStudent } from '@/store/turns';
import { openTablet, type Tablet } from '@/tests/support/tablet';

export const PIN = '1234';

export async function asAdult(tablet: Tablet, ...actions: Thunk<Promise<void>>[]) {
  tablet.do(enter('adult'));
  for (const action of actions) await tablet.do(action);
  tablet.do(enter('picker'));
}

export async function turnOf(tablet: Tablet, name: string) {
  tablet.do(enter('picker'));
  await tablet.do(openStudent(tablet.idOf(name)));
}

export async function restartAs(tablet: Tablet, name: string) {
  await tablet.restart();
  await turnOf(tablet, name);
}

/** A set-up tablet with Sam and Ada, in Sam's turn. */
export async function classroom() {
  const tablet = await openTablet();
  await tablet.do(setUpPin(PIN));
  await asAdult(tablet, ...['Sam', 'Ada'].map((displayName) => addStudent({ displayName, avatar: 'paw' })));
  await turnOf(tablet, 'Sam');
  return tablet;
}

/** Gives a word to the first slot of its category. */
export function place(tablet: Tablet, category: Category, lemma: string) {
  const { tree } = tablet.student.workbench!.editor.sentence;
  const slot = nodesOf(tree).find(({ type }) => SLOT_CATEGORIES[type as SlotType] === category)!;
  return tablet.do(edit({ type: 'place', nodeId: slot.id, lexId: wordId(category, lemma) }));
}

export function onBench(tablet: Tablet) {
  return wordSentence(tablet.student.workbench!.editor.sentence).text;
}

/** Builds "The <noun> runs." and leaves it unsaved. */
export async function build(tablet: Tablet, noun = 'dog') {
  tablet.do(openWorkbench());
  await place(tablet, 'article', 'the');
  await place(tablet, 'noun', noun);
  await place(tablet, 'verb', 'run');
}

export async function saveNew(tablet: Tablet, noun = 'dog', { isShared = false } = {}) {
  await build(tablet, noun);
  await tablet.do(save());
  if (isShared) await tablet.do(shareJustSaved());
  const { sentence } = tablet.student.justSaved!;
  tablet.do(closeWorkbench());
  return sentence;
}

/** Tags every scored word. With `isRight` false, the first of them gets a wrong tag. */
export async function tagAll(tablet: Tablet, isRight = true) {
  await tablet.do(openRound());
  const { tokens } = tablet.student.round!.item;
  const first = tokens.findIndex(({ scored }) => scored);
  for (const [index, { scored, category }] of tokens.entries()) {
    const wrong = category === 'verb' ? 'noun' : 'verb';
    if (scored) await tablet.do(tagWord(index, isRight || index !== first ? (category as Tag) : wrong));
  }
}

/** Plays a sentence for each character, "1" right and "0" wrong, going on into new rounds. */
export async function play(tablet: Tablet, results: string) {
  for (const result of results) {
    await tablet.do(leaveSummary(true));
    await tagAll(tablet, result === '1');
    for (const step of [check(), skipCorrection(), nextSentence()]) await tablet.do(step);
  }
}
