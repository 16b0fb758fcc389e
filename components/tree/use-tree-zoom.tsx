import { useState, type ReactElement } from 'react';

import type { TreeLayout } from '@/components/tree/tree-layout';
import { TEXT_SCALE } from '@/components/ui/app-text';
import { RoundButton } from '@/components/ui/button';
import { target } from '@/constants/theme';

const GROWTH_STEPS = [1.5, 1.35, 1.2];
/** At this a child's target is as small as an adult's. */
const LEAST_TAPPABLE = target.adult / target.child;
/** Steps, so that most edits leave the zoom alone. Text that the reader has enlarged does not shrink. */
const SHRINK_STEPS = TEXT_SCALE > 1 ? [] : [0.9, LEAST_TAPPABLE];
const LEAST_READABLE = 0.5 * TEXT_SCALE;

type Room = { width: number; height: number };
type TreeZoom = { zoom: number; toggle: ReactElement | null };

/**
 * A tree grows or shrinks a little to suit its room. A wider one gets a button that chooses between scrolling and
 * seeing it whole, and opens whole if it is only to be read and can be read at that size.
 */
export function useTreeZoom(layout: TreeLayout, room: Room, purpose: 'edit' | 'read'): TreeZoom {
  const [choice, setChoice] = useState<boolean>();
  const across = room.width / layout.width;
  const fit = Math.min(across, room.height / layout.height);
  const zoom =
    across >= 1 ? (GROWTH_STEPS.find((step) => step <= fit) ?? 1) : SHRINK_STEPS.find((step) => step <= across);
  if (zoom !== undefined) return { zoom, toggle: null };

  const isWhole = choice ?? (purpose === 'read' && fit >= LEAST_READABLE);
  return {
    zoom: isWhole ? fit : 1,
    toggle: (
      <RoundButton
        label={isWhole ? 'Zoom in' : 'See the whole tree'}
        icon={isWhole ? 'expand' : 'contract'}
        onPress={() => setChoice(!isWhole)}
      />
    ),
  };
}
