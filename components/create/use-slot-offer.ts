import { useDeferredValue } from 'react';

import type { Category } from '@/grammar/entries';
import { categoriesAt, optionalPartsAt, phraseAt, type OptionalPart } from '@/grammar/offers';
import { useAppSelector } from '@/hooks/use-store';
import { selectStudent, type AppState } from '@/store/store';

export type SlotOffer = { category: Category; categories: Category[]; parts: OptionalPart[] };

function selectOffer(state: AppState): SlotOffer {
  const { sentence, focus } = state.student.workbench!.editor;
  return {
    category: focus.category,
    categories: categoriesAt(sentence.tree, focus.nodeId),
    parts: optionalPartsAt(phraseAt(sentence.tree, focus.nodeId)!, selectStudent(state)!.level),
  };
}

const isSameOffer = (a: SlotOffer, b: SlotOffer): boolean => JSON.stringify(a) === JSON.stringify(b);

/** What the selected slot takes. It is deferred, so a placed word is painted on the tree before the drawer turns. */
export function useSlotOffer(): SlotOffer {
  return useDeferredValue(useAppSelector(selectOffer, isSameOffer));
}
