import { bandOf, type Result } from '@hqms/domain/audits';
import type { CustomTableLayout, Style } from 'pdfmake/interfaces';

export const MARGIN = 48;
/** Of an A4 page, in points. Every column has a fixed width, or one long word would push it off the page. */
export const WIDTH = 595 - 2 * MARGIN;

export const INK = {
  text: '#1C1917',
  heading: '#4E3629',
  muted: '#696158',
  hairline: '#E7E5E4',
  wash: '#F7F5F1',
  accent: '#EA7600',
  good: '#047857',
  fair: '#B45309',
  bad: '#BE123C',
  badWash: '#FFF1F2',
  fairWash: '#FFFBEB',
} as const;

export const RESULT_INK: Record<Result, string> = {
  compliant: INK.good,
  nonCompliant: INK.bad,
  na: INK.muted,
  pending: INK.fair,
};

export const scoreInk = (score: number | null): string => (score === null ? INK.muted : INK[bandOf(score)]);

export const TYPE = {
  title: { fontSize: 22, bold: true, color: INK.heading, lineHeight: 1.05 },
  heading: { fontSize: 13, bold: true, color: INK.heading, margin: [0, 20, 0, 6] },
  strong: { bold: true },
  muted: { color: INK.muted },
  small: { fontSize: 8, color: INK.muted },
} satisfies Record<string, Style>;

export const CELL_PADDING = 6;

export const RULED: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: () => INK.hairline,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 4,
  paddingBottom: () => 3,
};
