/** The student's tree at each level. Its branches fork in twos, as a sentence tree's do. */
import {
  apples,
  bird,
  blossoms,
  face,
  fineInk,
  foliage,
  grass,
  ink,
  ladybug,
  leaf,
  wood,
} from '@/components/home/level-tree-parts';
import { line, outlined, oval, type Shape } from '@/components/ui/art/shapes';
import { artColors, colors } from '@/constants/theme';
import type { Level } from '@/grammar/entries';

const sapling: Shape[] = [
  ...wood('M82 190C87 170 88 146 80 130L100 142L119 121C112 142 113 170 118 190Z', [
    ['M96 148Q88 130 78 118M104 148Q110 124 120 108', 10],
  ]),
  ...leaf(78, 118, -78, 1.05, artColors.leaf),
  ...leaf(78, 118, -14, 1.1, artColors.lightLeaf),
  ...leaf(120, 108, 6, 1.25, artColors.leaf),
  ...leaf(120, 108, 76, 1.1, artColors.lightLeaf),
  ...ladybug(142, 90, -6),
  ...face(100, 162, 1.1),
  outlined('M62 198.5C68 180 132 180 138 198.5Z', artColors.bark, ink),
  line('M84 192h3M103 190h3M117 193h3', fineInk, artColors.darkBark),
  grass(58),
  grass(143),
];

const smallTree: Shape[] = [
  foliage(100, 99, 54, 42, 9, artColors.leaf),
  ...wood('M78 197Q87 190 87 172L90 140H110L113 172Q113 190 122 197Z', [
    ['M96 144Q94 126 80 114M104 144Q106 124 120 112', 11],
    ['M80 114Q72 112 66 104M80 114Q80 102 85 92M120 112Q118 100 113 90M120 112Q128 110 134 102', 5],
  ]),
  ...leaf(66, 104, -35, 0.55, artColors.lightLeaf),
  ...leaf(85, 92, -8, 0.6, artColors.lightLeaf),
  ...leaf(113, 90, 6, 0.6, artColors.lightLeaf),
  ...leaf(134, 102, 35, 0.55, artColors.lightLeaf),
  ...face(100, 165, 1.05),
  ...bird(100, 48),
  grass(68),
  grass(133),
];

const treeInBlossom: Shape[] = [
  foliage(100, 80, 76, 56, 11, artColors.leaf),
  ...wood('M72 197Q85 189 85 170L87 134H113L115 170Q115 189 128 197Z', [
    ['M94 138Q90 116 70 104M106 138Q110 116 130 104', 14],
    ['M70 104Q54 102 44 88M70 104Q70 82 78 62M130 104Q130 82 122 62M130 104Q146 102 156 88', 7],
  ]),
  foliage(45, 82, 19, 15, 7, artColors.pink),
  foliage(155, 82, 19, 15, 7, artColors.pink),
  foliage(76, 54, 20, 17, 7, artColors.pink),
  foliage(124, 54, 20, 17, 7, artColors.pink),
  ...blossoms(
    [
      [38, 84],
      [54, 78],
      [68, 52],
      [85, 57],
      [116, 56],
      [132, 50],
      [147, 80],
      [163, 85],
    ],
    4.6,
    colors.white,
  ),
  ...blossoms(
    [
      [100, 96],
      [54, 117],
      [147, 117],
      [100, 31],
      [46, 54],
      [155, 54],
    ],
    4.6,
    colors.white,
  ),
  ...face(100, 160, 1.15),
  ...blossoms(
    [
      [156, 156],
      [44, 168],
    ],
    3.6,
    artColors.pink,
  ),
  grass(62),
  grass(139),
];

const treehouse: Shape[] = [
  outlined('M80 54H120V88H80Z', artColors.cream, ink),
  outlined('M72 58L100 32L128 58Z', colors.coral, ink),
  outlined('M92 88V74C92 63 108 63 108 74V88Z', colors.sky, fineInk),
  outlined(oval(100, 48, 4), colors.sun, fineInk),
  outlined('M72 87H128V94H72Z', artColors.wood, ink),
];

const swing: Shape[] = [line('M150 112V172M174 106V172', 2.2), outlined('M144 171H180V178H144Z', colors.coral, ink)];

const grandTree: Shape[] = [
  foliage(100, 72, 89, 57, 13, artColors.leaf),
  ...swing,
  ...wood('M64 197Q81 189 81 168L83 132H117L119 168Q119 189 136 197Z', [
    ['M92 136Q86 114 64 104M108 136Q114 114 136 104', 18],
    ['M64 104Q44 108 28 94M64 104Q54 82 54 54M136 104Q146 82 146 54M136 106Q160 116 176 98', 8],
    ['M82 114L86 94M118 114L114 94', 5],
  ]),
  foliage(54, 44, 23, 19, 7, artColors.lightLeaf),
  foliage(146, 44, 23, 19, 7, artColors.lightLeaf),
  foliage(27, 84, 19, 16, 7, artColors.lightLeaf),
  foliage(173, 86, 19, 16, 7, artColors.lightLeaf),
  ...treehouse,
  ...apples([
    [44, 48],
    [63, 39],
    [137, 39],
    [156, 48],
    [26, 84],
    [174, 86],
    [100, 20],
    [52, 120],
    [40, 192],
  ]),
  ...face(100, 158, 1.3),
  ...bird(161, 170),
  grass(58),
  grass(142),
];

export const treesByLevel: Record<Level, Shape[]> = { 1: sapling, 2: smallTree, 3: treeInBlossom, 4: grandTree };
