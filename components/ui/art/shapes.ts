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

export function placed(transform: string, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({ ...shape, transform: `${transform} ${shape.transform ?? ''}`.trim() }));
}

/** The shapes and their reflection in the line x = 0. */
export function paired(shapes: Shape[]): Shape[] {
  return [...shapes, ...placed('scale(-1 1)', shapes)];
}

/** Shapes of one fill under a single outline: all the ink goes down first, then all the color. */
export function merged(shapes: Shape[], ink: number = inkWidth): Shape[] {
  return [...shapes.map(({ d, strokeWidth = 0 }) => line(d, strokeWidth + 2 * ink)), ...shapes];
}

/** An oval with a scalloped edge, such as a treetop or a flower. */
export function puff(x: number, y: number, rx: number, ry: number, lobes: number): string {
  const corners = Array.from({ length: lobes + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / lobes;
    return { x: x - rx * Math.sin(angle), y: y + ry * Math.cos(angle) };
  });
  const arcs = corners.slice(1).map((to, index) => {
    const radius = (0.58 * Math.hypot(to.x - corners[index].x, to.y - corners[index].y)).toFixed(1);
    return `A${radius} ${radius} 0 0 1 ${to.x.toFixed(1)} ${to.y.toFixed(1)}`;
  });
  return `M${x} ${y + ry}${arcs.join('')}Z`;
}
