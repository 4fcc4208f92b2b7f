import { expect, test } from 'vitest';

import { nameSchema } from './index';

const schema = nameSchema(['Semiconductors', '반도체']);

test.each([
  ['  semiCONDUCTORS ', 'taken'],
  ['반도체'.normalize('NFD'), 'taken'],
  ['', 'blank'],
  [' \u3164\u200b', 'blank'],
  ['가'.repeat(21), 'tooLong'],
])('%j is refused as %s', (name, problem) => {
  expect(schema.safeParse(name).error.issues[0].message).toBe(problem);
});

test('a name is stored composed and trimmed, and measured in characters', () => {
  expect(schema.parse(` ${'가'.repeat(20).normalize('NFD')} `)).toBe('가'.repeat(20));
  expect(schema.parse('🚀'.repeat(20))).toBe('🚀'.repeat(20));
  expect(schema.parse('<b>=1+1</b>')).toBe('<b>=1+1</b>');
});
