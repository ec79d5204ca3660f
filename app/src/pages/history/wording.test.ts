import type { HistoryEntry } from '@hqms/domain/history';
import { expect, test } from 'vitest';
import { createFormat } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { changesOf } from './changes';
import { headlineOf } from './headline';

const NAMES: Record<string, string> = { ana: 'Ana', bo: 'Bo' };

function told(fields: Partial<HistoryEntry>, language: 'en' | 'es' = 'en') {
  const entry = { userId: 'ana', action: 'update', subject: null, diff: {}, ...fields } as HistoryEntry;
  const nameOf = (id: string) => NAMES[id] ?? '';
  const wording = {
    t: i18n.getFixedT(language),
    format: createFormat(language, 'UTC'),
    personName: nameOf,
    departmentName: nameOf,
  };
  return [
    headlineOf(entry, wording).text,
    ...changesOf(entry, wording).map(({ label, from, to }) => [label, from, to]),
  ];
}

test('an answer is told with what it was before', () => {
  const diff = { old: { result: 'compliant', note: '' }, new: { result: 'nonCompliant', note: 'Open' } };
  expect(told({ entity: 'auditItem', diff })).toEqual([
    'Ana changed an answer',
    ['Answer', 'Compliant', 'Non-compliant'],
    ['Note', null, 'Open'],
  ]);
  expect(told({ entity: 'auditItem', diff }, 'es')[0]).toBe('Ana cambió una respuesta');
});

test('people and days are named, and bookkeeping is left out', () => {
  const diff = {
    old: { ownerId: 'ana', dueDate: '2020-03-10', timeline: [] },
    new: { ownerId: 'bo', dueDate: '2020-03-24', timeline: [{}] },
  };
  expect(told({ entity: 'correctiveAction', diff })).toEqual([
    'Ana changed a corrective action',
    ['Owner', 'Ana', 'Bo'],
    ['Due date', '10 Mar 2020', '24 Mar 2020'],
  ]);
});

test('a list of questions is told line by line', () => {
  const line = (id: string, question: string) => ({ id, question });
  const diff = {
    old: { questions: [line('1', 'Locked'), line('2', 'Clean'), line('3', 'Dated')] },
    new: { questions: [line('1', 'Locked at night'), line('3', 'Dated'), line('4', 'Logged')] },
  };
  expect(told({ entity: 'checklist', diff }).slice(1)).toEqual([
    ['Reworded', 'Locked', 'Locked at night'],
    ['Removed', 'Clean', null],
    ['Added', null, 'Logged'],
  ]);
});

test('a patient reference is never written out', () => {
  const diff = { old: { patientRef: 'MRN-1' }, new: { patientRef: 'MRN-2' } };
  expect(told({ entity: 'complaint', diff })[1]).toEqual(['Patient reference changed', null, null]);
});

test('the server’s own changes, and verbs from a newer server, still read as sentences', () => {
  expect(told({ entity: 'workOrder', action: 'create', userId: null })).toEqual([
    'The system added a work order',
  ]);
  expect(told({ entity: 'equipment', action: 'mark-down' })).toEqual(['Ana marked the equipment as down']);
  expect(told({ entity: 'equipment', action: 'calibrate' })).toEqual(['Ana changed the equipment']);
});

test('a document’s version goes by its number, and its photos are pages', () => {
  const version = { entity: 'documentVersion', subject: '2' } as const;
  const diff = { old: { fileIds: ['a', 'b'] }, new: { fileIds: ['b', 'a'] } };
  expect(told({ ...version, action: 'addPhoto', diff })).toEqual(['Ana added a page to version 2']);
  expect(told({ ...version, diff })).toEqual(['Ana reordered the pages of version 2']);
  expect(told({ ...version, action: 'makeObsolete' }, 'es')).toEqual(['Ana dejó obsoleta la versión 2']);
});
