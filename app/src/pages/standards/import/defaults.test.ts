import type { Standard } from '@hqms/domain/standards';
import { expect, it } from 'vitest';
import { codeFrom, likelyStandard, titleFrom } from './defaults';

it.each([
  ['ward-round.xlsx', 'Ward round', 'WARD-ROUND'],
  ['iso-15189.2.csv', 'Iso-15189.2', 'ISO-15189.2'],
  ['infection_prevention and control.TXT', 'Infection prevention and control', 'IPAC'],
  [null, '', ''],
])('names %s', (fileName, title, code) => {
  expect([titleFrom(fileName), codeFrom(fileName)]).toEqual([title, code]);
});

it('proposes a standard only when it has at least half of the refs', () => {
  const standardWith = (...refs: string[]) =>
    ({ clauses: refs.map((ref) => ({ id: ref, ref, text: ref })) }) as Standard;
  const items = ['1', '2', '3'].map((ref, row) => ({
    row,
    ref,
    question: 'Clean?',
    section: null,
    guidance: null,
  }));
  const [few, most] = [standardWith('1'), standardWith('2', '3')];
  expect(likelyStandard(items, [few, most])).toBe(most);
  expect(likelyStandard(items, [few])).toBeUndefined();
  expect(likelyStandard(items, [])).toBeUndefined();
});
