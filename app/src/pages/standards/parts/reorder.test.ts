import { expect, it } from 'vitest';
import { placed, stepped } from './reorder';

const [a, b, c] = [
  { id: 'a', section: 'Hands' },
  { id: 'b', section: 'Hands' },
  { id: 'c', section: 'Fridge' },
];

it('places a new or a moved item', () => {
  expect(placed([a, b], c, 1)).toEqual([a, c, b]);
  expect(placed([a, b, c], a, 2)).toEqual([b, c, a]);
});

it('steps within a section, into the next without splitting either, and not off the end', () => {
  expect(stepped([a, b, c], 0, 1)).toEqual([b, a, c]);
  expect(stepped([a, b, c], 1, 1)).toEqual([a, { ...b, section: 'Fridge' }, c]);
  expect(stepped([a, b, c], 0, -1)).toEqual([a, b, c]);
});
