import { isDay, isInstant } from '@hqms/domain/calendar';
import type { Entity } from '@hqms/domain/entities';
import { isSameValue } from '@hqms/domain/records';
import type { TFunction } from 'i18next';
import type { Format } from '../../locales';
import { en } from '../../locales/en';
import { editedFields, mineIn, theirsIn, type QueueEntry, type Workspace } from '../../services/core';
import { AREAS } from './areas';

export interface Speaker {
  t: TFunction;
  format: Format;
  workspace: Workspace;
}

export interface FieldText {
  field: string;
  label: string;
  text: string;
}

export interface Comparison {
  field: string;
  label: string;
  mine: string;
  /** Null for what only this user's change has, such as its reason. */
  theirs: string | null;
}

type Values = Record<string, unknown>;

const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const NAMED: Entity[] = [
  'user',
  'department',
  'standard',
  'checklist',
  'document',
  'equipment',
  'trainingProgram',
];
const NAME_FIELDS = ['displayName', 'name', 'title', 'question', 'text'];
const MOST_LINES = 5;

const nameIn = (values: object | undefined): string | undefined =>
  NAME_FIELDS.map((field) => (values as Values | undefined)?.[field]).find(
    (name) => typeof name === 'string',
  );

function labelOf({ t }: Speaker, entity: Entity, field: string): string | undefined {
  const key = AREAS[entity]?.fields?.[field]?.label;
  if (key) return t(key);
  return field in en.sync.fields ? t(`sync.fields.${field as keyof typeof en.sync.fields}`) : undefined;
}

function stringText({ t, format, workspace }: Speaker, value: string): string {
  if (isDay(value)) return format.day(value);
  if (isInstant(value)) return format.instant(value);
  if (!ID.test(value)) return value;
  return (
    NAMED.map((entity) => nameIn(workspace.records.get(entity, value))).find(Boolean) ?? t('common.unknown')
  );
}

/** A long list gives its length and the entries that `other` lacks, which are what there is to choose between. */
function listText(
  speaker: Speaker,
  values: unknown[],
  other: unknown,
  word: (value: unknown) => string,
): string {
  const { t } = speaker;
  if (values.every((value) => typeof value !== 'object')) return values.map(word).join(', ');
  const shared = new Set(Array.isArray(other) ? other.map(word) : []);
  const own = values.map(word).filter((line) => !shared.has(line));
  const lines = own.slice(0, MOST_LINES).map((line) => `• ${line}`);
  if (own.length > MOST_LINES) lines.push(t('sync.values.more', { count: own.length - MOST_LINES }));
  return [t('sync.values.entries', { count: values.length }), ...lines].join('\n');
}

function valueText(speaker: Speaker, entity: Entity, field: string, value: unknown, other?: unknown): string {
  const { t, format } = speaker;
  if (value == null || value === '' || isSameValue(value, [])) return t('sync.values.empty');
  if (Array.isArray(value))
    return listText(speaker, value, other, (one) => valueText(speaker, entity, field, one));
  if (typeof value === 'boolean') return t(value ? 'sync.values.yes' : 'sync.values.no');
  if (typeof value === 'number') return field === 'weekend' ? format.weekday(value) : format.number(value);
  const wording = AREAS[entity]?.fields?.[field];
  if (typeof value !== 'string')
    return wording?.entry?.(value, t) ?? nameIn(value) ?? t('sync.values.otherField');
  return wording?.value?.(value, t, speaker.workspace) ?? stringText(speaker, value);
}

/** What the user entered, field by field. A patient reference stays out of a list that lies open on a ward. */
export function enteredIn(speaker: Speaker, { target: { entity }, body }: QueueEntry): FieldText[] {
  if (entity === 'attachment') return [];
  return Object.entries(body).flatMap(([field, value]) => {
    const label = labelOf(speaker, entity, field);
    if (!label || value == null || field === 'patientRef') return [];
    return [{ field, label, text: valueText(speaker, entity, field, value) }];
  });
}

/** Both sides of each field that a conflicting entry sets. */
export function comparisonsOf(speaker: Speaker, entry: QueueEntry): Comparison[] {
  const { entity, id } = entry.target;
  const theirs: Values = { ...speaker.workspace.records.said(entity, id), ...theirsIn(entry) };
  const mine: Values = { ...entry.body, ...entry.keepMine, ...mineIn(entry) };
  const edited = editedFields(entry);
  const fields = new Set([...edited, ...Object.keys({ ...entry.body, ...entry.keepMine })]);
  if (entry.kind !== 'edit' && 'status' in mine) fields.add('status');

  return [...fields].flatMap((field) => {
    const label = labelOf(speaker, entity, field);
    if (!label && !edited.includes(field)) return [];
    return {
      field,
      label: label ?? speaker.t('sync.values.otherField'),
      mine: valueText(speaker, entity, field, mine[field], theirs[field]),
      theirs: field in theirs ? valueText(speaker, entity, field, theirs[field], mine[field]) : null,
    };
  });
}

/** Whether the other person changed any field that this entry sets. */
export function isDisputed(entry: QueueEntry): boolean {
  const theirs: Values = theirsIn(entry) ?? {};
  return editedFields(entry).some(
    (field) => !(field in entry.before) || !isSameValue(entry.before[field], theirs[field]),
  );
}
