import type { SavedSentence } from '@/types/sentence';

/** A hidden entry's author is told so in neutral words. */
export const NOT_SHOWN = 'Not showing in the gallery';

export function galleryStatus({ shared, hidden }: SavedSentence): string | undefined {
  if (!shared) return undefined;
  return hidden ? NOT_SHOWN : 'In the gallery';
}
