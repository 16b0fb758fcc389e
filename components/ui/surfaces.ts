import { StyleSheet } from 'react-native';

import { colors, measure, outline, radius, space } from '@/constants/theme';

/** The outlined surfaces and the arrangements that many parts share. */
export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: colors.white,
    borderColor: colors.ink,
    borderRadius: radius.button,
    borderWidth: outline.thin,
    gap: space.md,
    padding: space.lg,
  },
  paper: {
    backgroundColor: colors.paper,
    borderColor: colors.ink,
    borderRadius: radius.button,
    borderWidth: outline.thick,
  },
  outlined: { borderColor: colors.ink, borderWidth: outline.thin },
  centered: { alignItems: 'center', justifyContent: 'center' },
  column: { alignSelf: 'center', gap: space.lg, maxWidth: measure.column, padding: space.lg, width: '100%' },
  row: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, justifyContent: 'center' },
  fill: { flex: 1 },
});
