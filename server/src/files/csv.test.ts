import { expect, it } from 'vitest';
import { toCsv } from './csv';

it('writes text as one intact cell that is no formula, and numbers as numbers', () => {
  expect(toCsv([['Pédiatrie, "Nord"', '=2+3', 'a;=1', -2.5, null, 75]])).toBe(
    '\ufeff"Pédiatrie, ""Nord""",\'=2+3,"a;=1",-2.5,,75\r\n',
  );
});
