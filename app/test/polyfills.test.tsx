import '../src/device/polyfills';
import { localDay, startOfLocalDay } from '@hqms/domain/calendar';
import { createFormat, i18n } from '../src/locales';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tokyo' }] }));

test('zones, numbers and plurals are right with the Intl that a device gets', () => {
  expect(Intl.DateTimeFormat).toHaveProperty('polyfilled', true);
  expect(new Intl.DateTimeFormat('en').resolvedOptions().timeZone).toBe('Asia/Tokyo');
  expect(localDay('2026-03-11T03:59:00.000Z', 'America/New_York')).toBe('2026-03-10');
  expect(localDay('2026-03-11T04:00:00.000Z', 'America/New_York')).toBe('2026-03-11');
  expect(startOfLocalDay('2026-03-10', 'Asia/Kolkata')).toBe('2026-03-09T18:30:00.000Z');
  expect(createFormat('en', 'UTC').time('2026-03-11T03:59:00.000Z')).toBe('03:59');
  expect(createFormat('en', 'Asia/Kathmandu').time('2026-03-11T03:00:00.000Z')).toBe('08:45');
  expect(createFormat('es', 'UTC').score(81.3)).toBe('81,3');
  expect(i18n.t('people.departments.people', { count: 2, lng: 'es' })).toBe('2 personas');
});
