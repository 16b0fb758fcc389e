import { TEXT_SCALE } from '@/components/ui/app-text';

const WIDTHS: [RegExp, number][] = [
  [/[mwMW]/, 0.88],
  [/[ijlI.' ]/, 0.33],
  [/[frt]/, 0.45],
  [/[A-Z]/, 0.72],
];

/** A slight overestimate, so that a layout can be worked out before any text is drawn. */
export function textWidth(text: string, size: number): number {
  let ems = 0;
  for (const letter of text) ems += WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? 0.6;
  return Math.ceil(ems * size * TEXT_SCALE);
}

/** The largest zoom at which each word of a text fits a line. */
export function zoomToFit(text: string, size: number, room: number): number {
  return room / Math.max(...text.split(' ').map((word) => textWidth(word, size)));
}
