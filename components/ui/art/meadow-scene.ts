/** The meadow, drawn in dp for the box that it fills, so that nothing is ever stretched. */
import { flat, line, outlined, oval, placed, puff, type Shape } from '@/components/ui/art/shapes';
import { artColors, colors, outline } from '@/constants/theme';

export type Box = { width: number; height: number };

const cloud = 'M-34 14C-52 14-52-10-34-9C-33-27-8-32 1-16C11-25 28-18 28-6C47-9 49 14 32 14Z';
const flowerSpacing = 96;
const petalColors = [colors.white, artColors.pink, colors.sun];

/** Places in the open sky, as shares of its width and height. A small sky takes only the first ones. */
const cloudSpots = [
  { x: 0.16, y: 0.42, scale: 0.9 },
  { x: 0.87, y: 0.66, scale: 0.7 },
  { x: 0.3, y: 0.17, scale: 0.65 },
  { x: 0.7, y: 0.34, scale: 0.8 },
];

function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

function sun(x: number, y: number, scale: number): Shape[] {
  return placed(`translate(${x} ${y}) scale(${scale})`, [
    flat(puff(0, 0, 34, 34, 12), colors.paleSun),
    outlined(oval(0, 0, 25), colors.sun, outline.thin / scale),
  ]);
}

function sky(width: number, height: number): Shape[] {
  const scale = clamp(Math.min(width / 400, height / 260), 0.55, 1.7);
  const clouds = cloudSpots.slice(0, width < 600 ? 2 : cloudSpots.length).flatMap((spot) => {
    const size = spot.scale * scale;
    const shape = outlined(cloud, colors.white, outline.thin / size);
    return placed(`translate(${spot.x * width} ${spot.y * height}) scale(${size})`, [shape]);
  });
  return [...sun(width - Math.max(56 * scale, width * 0.1), 54 * scale, scale), ...clouds];
}

/** A row of hills between `foot` and `rise` above it. Its sides and bottom lie outside the box. */
function hills({ width, height }: Box, foot: number, rise: number, span: number, shift: number): string {
  const count = Math.ceil(width / span + shift) + 1;
  const humps = Array.from({ length: count }, (_, index) => {
    const top = index % 2 === 0 ? rise : rise * 0.65;
    const bend = span / 5;
    return `c${bend} 0 ${span / 2 - bend} ${-top} ${span / 2} ${-top}s${span / 2 - bend} ${top} ${span / 2} ${top}`;
  });
  return `M${-shift * span} ${foot}${humps.join('')}V${height + outline.thick}H${-shift * span}Z`;
}

function flower(x: number, y: number, scale: number, petals: string): Shape[] {
  return placed(`translate(${x} ${y}) scale(${scale})`, [
    line('M0 0v-12M0 0q1-5 6-6', outline.thin, colors.deepGreen),
    outlined(puff(0, -16, 5.5, 5.5, 5), petals, outline.thin / scale),
    flat(oval(0, -16, 2.6), artColors.orange),
  ]);
}

function plants({ width, height }: Box, groundHeight: number): Shape[] {
  const scale = clamp(Math.min(groundHeight / 56, width / 330), 0.8, 1.7);
  const count = Math.max(Math.round(width / (flowerSpacing * scale)), 1);
  const step = width / count;
  const scatter = clamp(groundHeight - 44 * scale, 0, 20 * scale);
  return Array.from({ length: count }, (_, index) => {
    // Steps of the golden ratio look random, and are the same on every render.
    const chance = (index * 0.618) % 1;
    const x = (index + 0.2 + chance * 0.2) * step;
    const tuft = `M${x + step / 2} ${height - 8 - (1 - chance) * scatter}m-4 0l-3-6m7 6v-9m4 9l3-6`;
    return [
      ...flower(x, height - 8 - chance * scatter, scale, petalColors[index % petalColors.length]),
      line(tuft, outline.thin, artColors.leaf),
    ];
  }).flat();
}

export function meadowScene(box: Box, groundHeight: number): Shape[] {
  const horizon = box.height - groundHeight;
  const rise = clamp(Math.min(horizon * 0.2, box.width * 0.13), 16, 110);
  return [
    ...sky(box.width, horizon - rise),
    outlined(hills(box, horizon - rise * 0.3, rise * 0.8, rise * 6, 0.3), artColors.paleMeadow, outline.thin),
    // The near ground only rises from the horizon, so whatever stands there never floats.
    outlined(hills(box, horizon, rise * 0.22, rise * 9, 0.05), artColors.meadow, outline.thick),
    ...plants(box, groundHeight),
  ];
}
