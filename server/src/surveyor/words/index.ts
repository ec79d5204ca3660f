import { en } from './en';
import { es } from './es';

export const WORDS = { en, es };

export type Words = typeof en;
export type Language = keyof typeof WORDS;

export const LANGUAGES = Object.keys(WORDS) as Language[];
