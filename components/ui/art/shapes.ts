/** Drawings are plain lists of paths, back to front, so that the app and the icon build can share them. */
import { colors } from '@/constants/theme';

export type Shape = { d: string; fill: string; stroke?: string; strokeWidth?: number; transform?: string };

/** The side of the square that the mascot and the trees are drawn in. */
export const canvas = 200;

const inkWidth = 3.6;

export function oval(x: number, y: number, rx: number, ry: number = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0Z`;
}

export function flat(d: string, fill: string): Shape {
  return { d, fill };
}

export function outlined(d: string, fill: string, strokeWidth: number = inkWidth): Shape {
  return { d, fill, stroke: colors.ink, strokeWidth };
}

export function line(d: string, strokeWidth: number = inkWidth, stroke: string = colors.ink): Shape {
  return { d, fill: 'none', stroke, strokeWidth };
}

/** A thick outlined line with round ends, such as an arm or a stem. */
export function tube(d: string, width: number, fill: string, ink: number = inkWidth): Shape[] {
  return [line(d, width + 2 * ink), line(d, width, fill)];
}

export function placed(transform: string, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({ ...shape, transform: `${transform} ${shape.transform ?? ''}`.trim() }));
}

/** The shapes and their reflection in the line x = 0. */
export function paired(shapes: Shape[]): Shape[] {
  return [...shapes, ...placed('scale(-1 1)', shapes)];
}
