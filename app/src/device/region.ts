import { isTimeZone } from '@hqms/domain/calendar';
import { getCalendars, getLocales } from 'expo-localization';
import { isLanguage, type Language } from '../locales/languages';

export function deviceTimeZone(): string {
  const zone = getCalendars()[0]?.timeZone;
  return zone && isTimeZone(zone) ? zone : 'UTC';
}

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = (): Language =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage) ?? 'en';
