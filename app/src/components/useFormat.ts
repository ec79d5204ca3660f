import { createFormat, useLanguage, type Format } from '../locales';
import { useOrganisation } from '../services/core';

// Shared, because every row of a list may ask and number formatters are slow to make.
const formats = new Map<string, Format>();

/** Dates and numbers in the user's language and the organisation's zone. */
export function useFormat(): Format {
  const language = useLanguage();
  const { timeZone } = useOrganisation();
  const key = `${language} ${timeZone}`;
  const format = formats.get(key) ?? createFormat(language, timeZone);
  formats.set(key, format);
  return format;
}
