import { useEffect, useState } from 'react';

import type { Category, Level } from '@/grammar/entries';
import { categoriesAt, optionalPartsAt, phraseAt, type OptionalPart } from '@/grammar/offers';
import { useAppSelector } from '@/hooks/use-store';
import { selectEditor } from '@/store/editor-actions';
import type { AppState } from '@/store/store';

export type SlotOffer = { category: Category; categories: Category[]; parts: OptionalPart[] };

function selectOffer(state: AppState, level: Level): SlotOffer {
  const { sentence, focus } = selectEditor(state);
  return {
    category: focus.category,
    categories: categoriesAt(sentence.tree, focus.nodeId),
    parts: optionalPartsAt(phraseAt(sentence.tree, focus.nodeId)!, level),
  };
}

const isSameOffer = (a: SlotOffer, b: SlotOffer): boolean => JSON.stringify(a) === JSON.stringify(b);

/**
 * What the selected slot takes, one frame late, so a placed word is painted on the tree before the drawer turns.
 * A deferred value would be drawn in slices, and leave the old words in reach several times as long.
 */
export function useSlotOffer(level: Level): SlotOffer {
  const offer = useAppSelector((state) => selectOffer(state, level), isSameOffer);
  const [shown, setShown] = useState(offer);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setShown(offer));
    return () => cancelAnimationFrame(frame);
  }, [offer]);
  return shown;
}
