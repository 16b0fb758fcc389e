/** Twig's head and its expressions, drawn around the origin. */
import { flat, line, outlined, oval, paired, type Shape } from '@/components/ui/art/shapes';
import { artColors, colors } from '@/constants/theme';

type Face = { eyes: Shape[]; brows: string; mouth: Shape[] };

const detail = 2.8;
const skull =
  'M0-42C26-42 43-27 45-5C46 2 52 7 52 17C52 35 26 43 0 43C-26 43-52 35-52 17C-52 7-46 2-45-5C-43-27-26-42 0-42Z';

const ear: Shape[] = [
  outlined('M16-36C14-50 22-60 30-64C31-67 31-70 30-73C35-72 38-69 39-66L44-69C50-54 50-36 39-22Z', artColors.rust),
  flat('M24-37C24-46 29-53 35-56C40-48 41-39 37-30Z', artColors.pink),
];

const sprig: Shape[] = [
  line('M0-42Q1-50-2-56', detail),
  outlined('M-1-52C-12-48-20-55-20-66C-8-68 0-62-1-52Z', artColors.leaf, detail),
  outlined('M-1-54C-3-66 5-74 16-73C17-62 10-53-1-54Z', artColors.lightLeaf, detail),
];

const fur: Shape[] = [
  flat(skull, artColors.orange),
  flat('M-8-42Q-7-29 0-24Q7-29 8-42Z', artColors.rust),
  flat(
    'M0 4C5 4 7 1 8-5C10-22 35-22 36-3C37 8 46 9 52 15C53 35 26 43 0 43C-26 43-53 35-52 15C-46 9-37 8-36-3C-35-22-10-22-8-5C-7 1-5 4 0 4Z',
    artColors.cream,
  ),
  flat(oval(-35, 19, 8, 5.5) + oval(35, 19, 8, 5.5), artColors.pink),
  line(skull),
];

const nose = outlined('M-4.5 8Q0 6 4.5 8Q4 12 0 13Q-4 12-4.5 8Z', colors.ink, 2);

function openEye(x: number): Shape[] {
  return [flat(oval(x, -1, 9, 11), colors.ink), flat(oval(x - 2.5, -5.5, 3.8) + oval(x + 3.5, 4, 1.7), colors.white)];
}

function eyeLookingUp(x: number): Shape[] {
  return [
    outlined(oval(x, -1, 9.5, 11), colors.white, 2),
    flat(oval(x - 2, -3.5, 7.2, 8.2), colors.ink),
    flat(oval(x - 4, -6.5, 2.8), colors.white),
  ];
}

function smilingEye(x: number): Shape[] {
  return [line(`M${x - 8} 3C${x - 6}-8 ${x + 6}-8 ${x + 8} 3`, 4.4)];
}

const teeth = outlined('M0 16L5.5 19V23Q5.5 26 3 26H-3Q-5.5 26-5.5 23V19ZV26', colors.white, 1.6);

const smile: Shape[] = [teeth, line('M-15 16C-11 22-2 21 0 14C2 21 11 22 15 16', detail)];

function laugh(depth: number): Shape[] {
  const lips = `M-14 17Q-5 21 0 15Q5 21 14 17C14 ${depth - 7} 8 ${depth} 0 ${depth}C-8 ${depth}-14 ${depth - 7}-14 17Z`;
  return [
    flat(lips, artColors.berry),
    flat(oval(0, depth - 4, 7.5, 4), artColors.blush),
    flat('M-5 18L0 15L5 18V22Q5 24 3 24H-3Q-5 24-5 22Z', colors.white),
    line(`${lips}M0 15V12`, detail),
  ];
}

const bothEyes = [...openEye(-22), ...openEye(22)];
const raisedBrows = 'M-29-23Q-24-27-18-25M29-23Q24-27 18-25';

export const faces = {
  friendly: { eyes: bothEyes, brows: raisedBrows, mouth: laugh(35) },
  content: { eyes: bothEyes, brows: raisedBrows, mouth: smile },
  curious: {
    eyes: [...eyeLookingUp(-22), ...eyeLookingUp(22)],
    brows: 'M-30-24Q-24-31-16-27M29-21Q24-23 17-22',
    mouth: [teeth, line('M-11 18Q-3 20 0 14Q4 20 12 16', detail)],
  },
  laughing: { eyes: [...smilingEye(-22), ...smilingEye(22)], brows: raisedBrows, mouth: laugh(38) },
  gentle: { eyes: bothEyes, brows: 'M-30-22Q-25-27-18-27M30-22Q25-27 18-27', mouth: smile },
} satisfies Record<string, Face>;

export function mascotHead({ eyes, brows, mouth }: Face): Shape[] {
  return [...paired(ear), ...sprig, ...fur, ...eyes, line(brows, detail, artColors.darkBark), ...mouth, nose];
}
