import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Hearable } from '@/components/ui/hearable';
import { zoomToFit } from '@/components/ui/text-width';
import { fontSize } from '@/constants/theme';
import { useViewport } from '@/hooks/use-viewport';

/** What the page's and the panel's padding and the speaker take from the window's width. */
const MARGINS = 112;

/** A sentence in large letters that is read aloud when tapped. It shrinks before it would split a word. */
export function SentenceText({ text, zoom = 1 }: { text: string; zoom?: number }): ReactElement {
  const { width } = useViewport();
  return (
    <Hearable text={text}>
      <AppText variant="bigWord" zoom={Math.min(zoom, zoomToFit(text, fontSize.title, width - MARGINS))} isCentered>
        {text}
      </AppText>
    </Hearable>
  );
}
