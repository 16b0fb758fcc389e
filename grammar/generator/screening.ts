import type { Level } from '@/grammar/entries';
import { hasSecondReading } from '@/grammar/generator/second-reading';
import { holdsSlang, repeatsAStem, repeatsATopic } from '@/grammar/generator/sense';
import { LEVEL_TABLE, LIMITS, type Structure } from '@/grammar/levels';
import { judge } from '@/grammar/rules/judge';
import { structuresOf } from '@/grammar/structures';
import { isTag } from '@/grammar/tagging';
import type { TreeSentence } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';

/** Whether a built sentence may be shown. The cheap checks come first. */
export function isFitForChallenge(sentence: TreeSentence, level: Level, focus: Structure): boolean {
  const { adds, mostScored } = LEVEL_TABLE[level];
  const structures = structuresOf(sentence);
  if (!structures.has(focus) || !structures.has('noun') || !adds.some((added) => structures.has(added))) return false;

  const { tokens } = wordSentence(sentence);
  const scored = tokens.filter(({ category }) => isTag(category)).length;
  if (scored < LIMITS.leastScored || scored > mostScored) return false;
  if (holdsSlang(tokens) || repeatsATopic(tokens) || repeatsAStem(tokens) || hasSecondReading(tokens)) return false;

  const { problems, tips } = judge(sentence);
  return problems.length === 0 && tips.length === 0;
}
