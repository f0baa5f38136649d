import type { TextStyle } from 'react-native';

import { colors } from './colors';

const heavy = { fontWeight: '800', color: colors.heading } as const;

export const typeSteps = {
  display: { ...heavy, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  figure: { ...heavy, fontSize: 32, lineHeight: 40, letterSpacing: -1, fontWeight: '900' },
  pageTitle: { ...heavy, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  section: { ...heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  subhead: { ...heavy, fontSize: 18, lineHeight: 24 },
  cardTitle: { ...heavy, fontSize: 16, lineHeight: 22 },
  input: { fontSize: 15, lineHeight: 20, fontWeight: '600', color: colors.heading },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '700', color: colors.heading },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '500', color: colors.text },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '600', color: colors.secondary },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500', color: colors.quiet },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700', color: colors.text },
  capitals: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.secondary,
  },
} as const satisfies Record<string, TextStyle>;
export type TypeStep = keyof typeof typeSteps;
