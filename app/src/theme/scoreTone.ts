import { bandOf, type ScoreBand } from '@hqms/domain/audits';
import type { Tone } from './values';

const BAND_TONES: Record<ScoreBand, Tone> = { good: 'good', fair: 'accent', bad: 'bad' };

export const scoreTone = (score: number | null | undefined): Tone =>
  score == null ? 'neutral' : BAND_TONES[bandOf(score)];
