import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linesOf, nextAmong } from './outline';

const itemsIn = (sections: (string | null)[]) =>
  sections.map((section, position) => ({ id: `item${position}`, section, position }));

test('a finding added later joins its section', () => {
  const lines = linesOf(itemsIn(['Security', 'Records', null, 'Security']), null);
  expect(lines.map((line) => (line.kind === 'item' ? line.key : line.section))).toEqual([
    'Security',
    'item0',
    'item3',
    'Records',
    'item1',
    null,
    'item2',
  ]);
});

test('every wanted item has one line, under one heading for its section', () => {
  const entry = fc.record({ section: fc.constantFrom('A', 'B', 'C', null), wanted: fc.boolean() });
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      const items = itemsIn(entries.map((one) => one.section));
      const wanted = items.filter((_, index) => entries[index]?.wanted);
      const lines = linesOf([...items].reverse(), new Set(wanted.map((item) => item.id)));
      const keys = (kind: string) => lines.filter((line) => line.kind === kind).map((line) => line.key);
      expect(keys('item').sort()).toEqual(wanted.map((item) => item.id).sort());
      expect(keys('section')).toHaveLength(new Set(wanted.map((item) => item.section)).size);
    }),
    { seed: 5 },
  );
});

test('the next pending item is the one after the last touched, then the first', () => {
  const order = ['a', 'b', 'c', 'd'];
  expect(nextAmong(order, ['a', 'c'], null)).toBe('a');
  expect(nextAmong(order, ['a', 'c'], 'a')).toBe('c');
  expect(nextAmong(order, ['a', 'c'], 'd')).toBe('a');
  expect(nextAmong(order, ['b'], 'b')).toBe('b');
  expect(nextAmong(order, [], 'b')).toBeUndefined();
});
