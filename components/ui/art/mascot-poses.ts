/** Twig's body, and a whole drawing for each mood. */
import { faces, mascotHead } from '@/components/ui/art/mascot-head';
import { flat, line, outlined, oval, placed, type Shape } from '@/components/ui/art/shapes';
import { artColors, colors } from '@/constants/theme';

export type Mood = 'waving' | 'happy' | 'thinking' | 'cheering' | 'oops';

const tailOutline =
  'M100 188C132 194 160 182 169 158L175 159C178 150 178 142 175 134L180 132C177 124 173 118 168 113C186 114 197 98 196 78C195 52 178 34 154 35C126 36 110 60 106 90L96 148Z';

const tail: Shape[] = [
  flat(tailOutline, artColors.rust),
  line('M118 172C146 168 152 146 143 122C134 100 130 82 138 66C146 52 168 50 178 64', 11, artColors.orange),
  line(`${tailOutline}M168 113C154 108 148 94 153 83C158 72 175 73 177 84C178 92 170 96 166 91`),
];

const body: Shape[] = [
  outlined(
    'M57 118C47 131 39 148 39 165C39 184 58 191 80 191C102 191 121 184 121 165C121 148 113 131 103 118Z',
    artColors.orange,
  ),
  flat(oval(80, 161, 22, 25), artColors.cream),
];

const feet = outlined(
  'M40 196C34 186 44 180 55 180C66 180 73 188 70 196ZM120 196C126 186 116 180 105 180C94 180 87 188 90 196Z',
  artColors.rust,
);
const toes = line('M48 196V191M56 196V191M112 196V191M104 196V191', 2.4);

/** An arm is left open at the shoulder, so that it grows out of the body. */
function arm(d: string): Shape {
  return outlined(d, artColors.orange);
}

function onTheRight(shapes: Shape[]): Shape[] {
  return placed('translate(160 0) scale(-1 1)', shapes);
}

const raisedArm: Shape[] = [
  arm('M48 153C34 150 20 141 14 130C7 119 14 110 22 111C28 111 31 116 33 121C38 128 45 130 53 133'),
  flat(oval(22, 123, 4.5, 5), artColors.cream),
];
const restingArm: Shape[] = [arm('M56 136C62 141 69 142 72 147C76 154 69 161 61 159C55 158 50 155 47 151')];
const armToChin: Shape[] = [
  arm('M52 139Q58 137 61 130C63 120 72 118 77 123C82 128 79 135 75 141C69 152 59 159 48 155'),
];
const offeredPaw: Shape[] = [
  arm('M46 157C34 161 19 159 12 152C6 145 12 138 20 140C30 143 41 141 51 137'),
  outlined('M18 131C3 121 5 109 12 109Q17 109 18 114Q20 109 25 109C32 110 32 122 18 131Z', artColors.blush, 2.6),
];
const holdingArm = placed('translate(-2 5)', restingArm);

const acorn: Shape[] = [
  outlined('M67 148C66 162 73 170 80 173C87 170 94 162 93 148Z', artColors.wood, 3),
  line('M80 138Q80 134 83 132', 3.6),
  outlined('M64 149C64 134 96 134 96 149Q80 153 64 149Z', artColors.bark, 3),
];

function sparkle(x: number, y: number, scale: number): Shape[] {
  const star = outlined('M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z', colors.sun, 2.4 / scale);
  return placed(`translate(${x} ${y}) scale(${scale})`, [star]);
}

function twig(head: Shape[], tilt: number, arms: Shape[]): Shape[] {
  return [...tail, ...body, feet, toes, ...placed(`translate(80 84) rotate(${tilt} 0 30)`, head), ...arms];
}

export const mascotPoses: Record<Mood, Shape[]> = {
  waving: twig(mascotHead(faces.friendly), 5, [
    ...raisedArm,
    ...onTheRight(restingArm),
    line('M5 110Q8 103 15 101M4 135Q7 142 13 146', 2.6),
  ]),
  happy: twig(mascotHead(faces.content), -3, [...acorn, ...holdingArm, ...onTheRight(holdingArm)]),
  thinking: twig(mascotHead(faces.curious), 8, [
    ...armToChin,
    ...onTheRight(holdingArm),
    outlined(oval(28, 60, 3.5) + oval(19, 46, 5.5) + oval(21, 23, 11), colors.white, 2.6),
  ]),
  cheering: twig(mascotHead(faces.laughing), 0, [
    ...raisedArm,
    ...onTheRight(raisedArm),
    ...sparkle(16, 62, 1.2),
    ...sparkle(148, 16, 1.2),
    ...sparkle(184, 28, 0.8),
    ...sparkle(18, 166, 0.9),
  ]),
  oops: twig(mascotHead(faces.gentle), 9, [...offeredPaw, ...onTheRight(restingArm)]),
};
