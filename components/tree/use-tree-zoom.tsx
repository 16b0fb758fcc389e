import { useState, type ReactElement } from 'react';

import type { TreeLayout } from '@/components/tree/tree-layout';
import { RoundButton } from '@/components/ui/button';

const ZOOM_STEPS = [1.5, 1.35, 1.2];
const WORTH_FITTING = 0.85;

type Room = { width: number; height: number };

/** A small tree grows into its room. One that overflows scrolls, and gets a button that shows it whole. */
export function useTreeZoom(layout: TreeLayout, room: Room): { zoom: number; toggle: ReactElement | null } {
  const [isWhole, setIsWhole] = useState(false);
  const fit = Math.min(room.width / layout.width, room.height / layout.height);
  const overflows = room.width / layout.width < WORTH_FITTING;
  if (!overflows) return { zoom: ZOOM_STEPS.find((step) => step <= fit) ?? 1, toggle: null };
  return {
    zoom: isWhole ? fit : 1,
    toggle: (
      <RoundButton
        label={isWhole ? 'Zoom in' : 'See the whole tree'}
        icon={isWhole ? 'expand' : 'contract'}
        onPress={() => setIsWhole(!isWhole)}
      />
    ),
  };
}
