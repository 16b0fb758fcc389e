/** Every value of the look. LOOK.md says how they are used. */

export const colors = {
  ink: '#1A1A1A',
  softInk: '#4A5163',
  white: '#FFFFFF',
  paper: '#F0F6FF',
  mist: '#D6E6FF',
  sky: '#5C94FC',
  paleSky: '#9CC4FF',
  lip: '#3A6BC8',
  mint: '#8AFFA8',
  paleMint: '#DDFFE6',
  green: '#30D158',
  deepGreen: '#1B7F37',
  coral: '#E85D4C',
  paleCoral: '#FFE3DF',
  deepCoral: '#B3261E',
  sun: '#FFD84D',
  paleSun: '#FFF5CC',
  grey: '#E4E6EB',
  midGrey: '#8A90A0',
  scrim: 'rgba(11, 20, 48, 0.72)',
  clear: 'transparent',
} as const;

/** Okabe-Ito, which stays distinct under color blindness. Only a part of speech's shape carries it. */
export const categoryColors = {
  article: '#56B4E9',
  adjective: '#0072B2',
  noun: colors.ink,
  pronoun: '#CC79A7',
  verb: '#D55E00',
  adverb: '#E69F00',
  preposition: '#009E73',
} as const;

/** Fills for the drawings and the avatars. */
export const artColors = {
  daySky: colors.paleSky,
  meadow: '#6FDB84',
  leaf: '#3DBB61',
  bark: '#A9703F',
  orange: '#FF9F43',
  cream: '#FFF1D6',
  pink: '#FFB3C7',
  lilac: '#C9B3FF',
  aqua: '#8FE8E4',
  rust: '#F07B2D',
  darkBark: '#7A4A26',
  trunk: '#D39A5E',
  wood: '#E8B878',
  berry: '#8C2B3A',
  blush: '#FF8F8F',
  paleMeadow: '#A9EBB0',
  lightLeaf: '#8BE06A',
} as const;

export const outline = { thin: 2, thick: 3, lip: 3 } as const;
export const radius = { chip: 6, button: 12, round: 999 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const target = { child: 56, adult: 44 } as const;
export const duration = { quick: 140, medium: 240, slow: 420 } as const;
export const fontSize = { small: 14, body: 17, note: 18, heading: 20, word: 24, title: 28, hero: 44 } as const;
export const fontFamily = { word: 'TwigWords', note: 'Kalam', icons: 'ionicons' } as const;

/** Widths in dp: the column that content keeps to, and where two columns begin. */
export const measure = { dialog: 440, column: 720, wideColumn: 1000, twoColumns: 820 } as const;
