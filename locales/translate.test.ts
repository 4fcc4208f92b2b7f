import { expect, test } from 'vitest';

import { DICTIONARIES, fillSlots } from './translate';

const slots = (text) => [...new Set([...text.matchAll(/\{(\w+)/g)].map((match) => match[1]))].sort();

test('both languages use the same placeholders', () => {
  for (const [key, text] of Object.entries(DICTIONARIES.ko)) {
    expect(slots(DICTIONARIES.en[key]), key).toEqual(slots(text));
  }
});

test('outside the disclaimer no label says buy, sell, recommend or target price', () => {
  const advice = /\b(buy|sell|recommend\w*|target price)\b|(?<!과)매수(?!세)|(?<!과)매도(?!세)|추천|목표가/i;
  for (const dictionary of Object.values(DICTIONARIES)) {
    const found = Object.entries(dictionary).filter(
      ([key, text]) => !/disclaimer/i.test(key) && advice.test(text),
    );
    expect(found).toEqual([]);
  }
});

test('every English figure, being a line of a list, starts with a capital or its value', () => {
  const figures = Object.entries(DICTIONARIES.en).filter(([key]) => key.startsWith('figure.'));
  expect(figures.filter(([, text]) => /^[a-z]/.test(text))).toEqual([]);
});

test('a count picks its singular or plural word', () => {
  expect(fillSlots('{n} {n|stock|stocks}', { n: 1 })).toBe('1 stock');
  expect(fillSlots('{n} {n|stock|stocks}', { n: '1,000' })).toBe('1,000 stocks');
});

test('a value is inserted as it was typed', () => {
  expect(fillSlots('Delete {name}?', { name: '$& {name}' })).toBe('Delete $& {name}?');
});
