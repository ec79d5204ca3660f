/** Each language by its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español' } as const;
export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const isLanguage = (value: unknown): value is Language => LANGUAGES.some((code) => code === value);
