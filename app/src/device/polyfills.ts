// Hermes has no plural rules, and its own date formatter cannot give @date-fns/tz a zone's offset.
// Each of these builds on those above it.
import '@formatjs/intl-getcanonicallocales/polyfill';
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/es';
import '@formatjs/intl-numberformat/polyfill-force';
import '@formatjs/intl-numberformat/locale-data/en';
import '@formatjs/intl-numberformat/locale-data/es';
import '@formatjs/intl-datetimeformat/polyfill-force';
import '@formatjs/intl-datetimeformat/locale-data/en';
import '@formatjs/intl-datetimeformat/locale-data/es';
import '@formatjs/intl-datetimeformat/add-all-tz';
import { deviceTimeZone } from './region';

// The polyfill starts in UTC, where the calendar would name the wrong month east of Greenwich.
(Intl.DateTimeFormat as unknown as { __setDefaultTimeZone: (zone: string) => void }).__setDefaultTimeZone(
  deviceTimeZone(),
);
