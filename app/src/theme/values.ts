import type { TextStyle } from 'react-native';

export const colors = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  field: '#F3F1EC',
  hairline: '#E7E5E4',
  text: '#1C1917',
  heading: '#4E3629',
  muted: '#696158',
  /** The tab bar and the primary button. */
  primary: '#524646',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E2DEDC',
  primaryHighlight: '#756B6B',
  /** For fills, rings and charts. White on it is too faint, so it carries `text`. */
  accent: '#EA7600',
  accentText: '#A84B00',
  accentWash: '#FCEFE0',
  glow: '#F3B07A',
  scrim: 'rgba(28, 25, 23, 0.45)',
  lightbox: '#141110',
} as const;

/** `text` reads on `wash` and on a card. `fill` is for bars, rings and edges. */
export const tones = {
  neutral: { text: colors.muted, wash: colors.field, fill: '#A8A29E' },
  accent: { text: colors.accentText, wash: colors.accentWash, fill: colors.accent },
  good: { text: '#047857', wash: '#ECFDF5', fill: '#047857' },
  bad: { text: '#BE123C', wash: '#FFF1F2', fill: '#BE123C' },
  warning: { text: '#B45309', wash: '#FFFBEB', fill: '#B45309' },
  progress: { text: '#2563EB', wash: '#EFF6FF', fill: '#2563EB' },
} as const;
export type Tone = keyof typeof tones;

export const radius = { panel: 22, card: 18, button: 16, field: 14, well: 12, round: 999 } as const;

export const space = { xs: 4, sm: 8, gap: 12, card: 16, gutter: 22 } as const;

export const size = {
  touch: 44,
  /** Buttons, fields and checklist answers. */
  control: 48,
  tabBar: 62,
  listColumn: 400,
  form: 760,
  dialog: 480,
  signInCard: 420,
} as const;

/** Window widths: under `phone` things stack, and from `wide` a list sits beside its detail. */
export const breakpoints = { phone: 600, wide: 900 } as const;

export const typography = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4, color: colors.heading },
  figure: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5, color: colors.text },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: '700', letterSpacing: -0.2, color: colors.text },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600', color: colors.text },
  body: { fontSize: 15, lineHeight: 21, color: colors.text },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600', color: colors.muted },
  caption: { fontSize: 13, lineHeight: 18, color: colors.muted },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600', color: colors.muted },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.3,
    textTransform: 'uppercase',
    color: colors.muted,
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const shadows = { floating: '0 8px 20px rgba(60, 45, 40, 0.2)' } as const;
