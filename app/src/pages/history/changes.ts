import type { HistoryEntry } from '@hqms/domain/history';
import { isSameValue, type Id } from '@hqms/domain/records';
import type { TFunction } from 'i18next';
import type { Format } from '../../locales';
import { FIELDS, type FieldName } from './fields';

export interface Wording {
  t: TFunction;
  format: Format;
  personName: (id: Id) => string;
  departmentName: (id: Id) => string;
}

/** One thing that an entry changed. With neither value, the label says it all. */
export interface Change {
  label: string;
  from: string | null;
  to: string | null;
}

/** A question or a clause. A quiz's questions have no id, and go by their place. */
interface Line {
  id?: Id;
  question?: string;
  ref?: string;
  text?: string;
}

const MOST_LINES = 8;

function valueText(field: FieldName, value: unknown, wording: Wording): string | null {
  const { t, format } = wording;
  if (Array.isArray(value)) return value.map((one) => valueText(field, one, wording)).join(', ') || null;
  if (typeof value === 'boolean') return t(value ? 'history.yes' : 'history.no');
  const kind = FIELDS[field];
  if (typeof value === 'number') {
    if (kind === 'weekday') return format.weekday(value);
    return kind === 'score' ? format.score(value) : format.number(value);
  }
  if (typeof value !== 'string' || value === '') return null;
  const texts = {
    day: () => format.day(value),
    instant: () => format.instant(value),
    person: () => wording.personName(value) || t('common.unknown'),
    department: () => wording.departmentName(value) || t('common.unknown'),
    choice: () => t(`history.values.${value}`, { defaultValue: t('common.unknown') }),
  };
  return kind in texts ? texts[kind as keyof typeof texts]() : value;
}

function linesOf(value: unknown): Map<string, string> {
  const lines = Array.isArray(value) ? (value as Line[]) : [];
  const textOf = (line: Line): string => [line.ref, line.question ?? line.text].filter(Boolean).join(' ');
  return new Map(lines.map((line, index) => [line.id ?? `${index}`, textOf(line)]));
}

function lineChanges(label: string, before: unknown, after: unknown, { t }: Wording): Change[] {
  const [old, now] = [linesOf(before), linesOf(after)];
  if (before === undefined || after === undefined)
    return [{ label, from: null, to: `${now.size + old.size}` }];
  const changes = [...new Set([...old.keys(), ...now.keys()])].flatMap((id): Change[] => {
    const [from = null, to = null] = [old.get(id), now.get(id)];
    if (from === to) return [];
    if (from === null) return [{ label: t('history.lines.added'), from, to }];
    return [{ label: t(to === null ? 'history.lines.removed' : 'history.lines.reworded'), from, to }];
  });
  const more = changes.length - MOST_LINES;
  if (changes.length === 0) return [{ label: t('history.lines.other', { label }), from: null, to: null }];
  const rest = more > 0 ? [{ label: t('history.lines.more', { count: more }), from: null, to: null }] : [];
  return [...changes.slice(0, MOST_LINES), ...rest];
}

/** What an entry changed, in the order of `FIELDS`, without what its headline and subject already say. */
export function changesOf({ action, diff, subject }: HistoryEntry, wording: Wording): Change[] {
  const isWhole = diff.old === undefined || diff.new === undefined;
  return (Object.keys(FIELDS) as FieldName[]).flatMap((field): Change[] => {
    const [before, after] = [diff.old?.[field], diff.new?.[field]];
    if (isSameValue(before ?? null, after ?? null)) return [];
    if (field === 'status' && action !== 'update') return [];
    if (isWhole && ((before ?? after) === subject || typeof (before ?? after) === 'boolean')) return [];
    const label = wording.t(`history.fields.${field}`);
    if (FIELDS[field] === 'lines') return lineChanges(label, before, after, wording);
    if (FIELDS[field] === 'unshown') {
      return isWhole ? [] : [{ label: wording.t('history.changed', { label }), from: null, to: null }];
    }
    const [from, to] = [valueText(field, before, wording), valueText(field, after, wording)];
    const isFirstAnswer = field === 'result' && before === 'pending';
    return from === to ? [] : [{ label, from: isFirstAnswer ? null : from, to }];
  });
}
