import type { ReactElement } from 'react';

import { TreePanel } from '@/components/tree/tree-panel';
import { AppText } from '@/components/ui/app-text';
import { SentenceText } from '@/components/ui/sentence-text';
import { findWord } from '@/grammar/lexicon';
import { nodesOf, type TreeSentence } from '@/grammar/tree';
import type { SavedSentence } from '@/types/sentence';

type Shown = Pick<SavedSentence, 'structure' | 'text' | 'level'>;

/** A tree with a word that is no longer known would show a gap where the stored text has a word. */
export function drawableTree({ structure }: Shown): TreeSentence | undefined {
  const isKnown = structure && nodesOf(structure.tree).every(({ lexId }) => lexId === null || findWord(lexId));
  return isKnown ? structure : undefined;
}

/** A finished sentence: its stored text over its read-only tree. */
export function SentencePanel({ sentence }: { sentence: Shown }): ReactElement {
  const tree = drawableTree(sentence);
  return (
    <>
      <SentenceText text={sentence.text} />
      {tree ? (
        <TreePanel sentence={tree} hasPictures={sentence.level === 1} />
      ) : (
        <AppText isSoft isCentered>
          This sentence’s tree cannot be shown.
        </AppText>
      )}
    </>
  );
}
