/** What the four trees are made of. */
import { flat, line, merged, outlined, oval, placed, puff, type Shape } from '@/components/ui/art/shapes';
import { artColors, colors } from '@/constants/theme';

export type Spot = [x: number, y: number];

export const ink = 2.8;
export const fineInk = 1.8;

/** A trunk and its branches, each branch given as a path and a width. */
export function wood(trunk: string, branches: [d: string, width: number][]): Shape[] {
  const limbs = branches.map(([d, width]) => line(d, width, artColors.trunk));
  return merged([flat(trunk, artColors.trunk), ...limbs], ink);
}

export function foliage(x: number, y: number, rx: number, ry: number, lobes: number, fill: string): Shape {
  return outlined(puff(x, y, rx, ry, lobes), fill, ink);
}

export function leaf(x: number, y: number, angle: number, scale: number, fill: string): Shape[] {
  return placed(`translate(${x} ${y}) rotate(${angle}) scale(${scale})`, [
    outlined('M0 0C-17-7-15-28 0-38C15-28 17-7 0 0Z', fill, ink / scale),
    line('M0-1V-21', fineInk / scale),
  ]);
}

/** The same face on every trunk shows that it is one tree growing up. */
export function face(x: number, y: number, scale: number): Shape[] {
  return placed(`translate(${x} ${y}) scale(${scale})`, [
    flat(oval(-9, 5, 3, 2) + oval(9, 5, 3, 2), artColors.blush),
    flat(oval(-6, 0, 2.3, 2.9) + oval(6, 0, 2.3, 2.9), colors.ink),
    flat(oval(-6.7, -1, 0.9) + oval(5.3, -1, 0.9), colors.white),
    line('M-3 4Q0 8 3 4', 1.6),
  ]);
}

export function blossoms(spots: Spot[], size: number, fill: string): Shape[] {
  return [
    outlined(spots.map(([x, y]) => puff(x, y, size, size, 5)).join(''), fill, fineInk),
    flat(spots.map(([x, y]) => oval(x, y, size * 0.42)).join(''), artColors.orange),
  ];
}

export function apples(spots: Spot[]): Shape[] {
  const each = (d: string): string => spots.map(([x, y]) => `M${x} ${y}${d}`).join('');
  return [
    outlined(each('m0-4c7-5 10 9 2 10h-4c-8-1-5-15 2-10z'), colors.coral, fineInk),
    line(each('m0-4q0-3 2-4'), fineInk),
    line(each('m-3-1v1'), fineInk, colors.white),
  ];
}

export function bird(x: number, y: number): Shape[] {
  return placed(`translate(${x} ${y})`, [
    outlined('M-8-13L-14-10L-8-8Z', artColors.orange, fineInk),
    outlined('M-9-10C-9-21 5-21 6-11L14-14C14-4 8 0 0 0C-6 0-9-4-9-10Z', colors.sun, fineInk),
    line('M-1-8Q2-3 6-7', fineInk),
    flat(oval(-4, -12, 1.5), colors.ink),
  ]);
}

export function ladybug(x: number, y: number, angle: number): Shape[] {
  return placed(`translate(${x} ${y}) rotate(${angle})`, [
    outlined('M-8 0C-8-12 8-12 8 0Z', colors.coral, fineInk),
    flat(oval(-9, -2.5, 3.4) + oval(-2, -5, 1.4) + oval(3.5, -3.5, 1.4), colors.ink),
  ]);
}

export function grass(x: number): Shape {
  return outlined(`M${x - 8} 198.5q0-6-4-10q6 0 8 4q0-7 4-11q4 4 4 11q2-4 8-4q-4 4-4 10z`, artColors.leaf, fineInk);
}
