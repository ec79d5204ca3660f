import type { AuditQuestion, PreviousAudit } from '@hqms/domain/audits';
import type { Day, Instant } from '@hqms/domain/calendar';
import type { Seal } from '@hqms/domain/history';
import type { Organisation } from '@hqms/domain/people';
import type { Id } from '@hqms/domain/records';
import type { ContentText, Style } from 'pdfmake/interfaces';
import type { AuditRecord, Names } from '../record';
import type { Words } from '../words';
import { printable } from './typeface';

export interface ReportSource extends AuditRecord {
  organisation: Pick<Organisation, 'name' | 'timeZone'>;
  names: Names;
  /** Printed in place of the items until the audit starts. */
  questions: AuditQuestion[];
  previous: PreviousAudit | null;
  isPreviousSealed: boolean;
  seal: Seal;
  /** Page-sized JPEGs, by id. A photo that could not be read has no entry. */
  photos: ReadonlyMap<Id, Buffer>;
  today: Day;
}

/** Writes a report's values in its language. All text passes through `text`. */
export interface Pen {
  words: Words;
  text: (text: string, style?: Style) => ContentText;
  name: (id: Id | null) => string;
  day: (day: Day) => string;
  time: (instant: Instant) => string;
  score: (score: number | null) => string;
  hasPhoto: (id: Id) => boolean;
  /** Whether any text so far held a character that the typeface lacks. */
  lacksCharacters: () => boolean;
}

const LONG_WORD = /([^ \n]{80,})/;

/** pdfmake takes time in the square of a word's length to split it, unless it may break anywhere. */
function breakable(text: string): ContentText['text'] {
  const parts = text.split(LONG_WORD);
  if (parts.length === 1) return text;
  return parts.map((part, index) => ({ text: part, wordBreak: index % 2 === 1 ? 'break-all' : 'normal' }));
}

export function penFor({ organisation, names, photos }: ReportSource, words: Words): Pen {
  const { locale } = words;
  const { timeZone } = organisation;
  const days = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  const times = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeStyle: 'short', timeZone });
  const scores = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  let lacking = false;
  return {
    words,
    text(written, style) {
      const { text, whole } = printable(written);
      lacking ||= !whole;
      return { ...style, text: breakable(text) };
    },
    name: (id) => names.get(id ?? '') ?? words.unknown,
    day: (day) => days.format(new Date(day)),
    time: (instant) => times.format(new Date(instant)),
    score: (score) => (score === null ? '–' : scores.format(score)),
    hasPhoto: (id) => photos.has(id),
    lacksCharacters: () => lacking,
  };
}
