import { assemble, disassemble, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { lookupIndexOf, lookUpStocks } from './index';

const LARGEST_FIRST = [
  '005930 삼성전자',
  '000660 SK하이닉스',
  '005935 삼성전자우',
  '009150 삼성전기',
  '005380 현대차',
  '010140 삼성중공업',
  '066570 LG전자',
  '035420 NAVER',
  '034730 SK',
  '247540 에코프로비엠',
  '086520 에코프로',
  '035720 카카오',
  '010950 S-Oil',
  '0126Z0 삼성에피스홀딩스',
  '035900 JYP Ent.',
  '000080 하이트진로',
];
const stocks = LARGEST_FIRST.map((line, rank) => ({
  code: line.slice(0, 6),
  name: line.slice(7),
  marketCap: 100 - rank,
})).reverse();
const namesFor = (query) => lookUpStocks(lookupIndexOf(stocks), query).map(({ name }) => name);

test.each([
  ['ㅅㅅㅈㅈ', ['삼성전자', '삼성전자우']],
  ['삼성ㅈ', ['삼성전자', '삼성전자우', '삼성전기', '삼성중공업']],
  ['삼성저', ['삼성전자', '삼성전자우', '삼성전기']],
  ['삼서', ['삼성전자', '삼성전자우', '삼성전기', '삼성중공업', '삼성에피스홀딩스']],
  ['ㅅㅅ전기', ['삼성전기']],
  ['캌', ['카카오']],
  [' 삼성 전기 '.normalize('NFD'), ['삼성전기']],
  ['sk ㅎㅇ', ['SK하이닉스']],
  ['ㅎㅇㄴㅅ', ['SK하이닉스']],
  ['ㅇㅋㅍㄼ', ['에코프로비엠']],
  ['Ｎaver', ['NAVER']],
  ['soil', ['S-Oil']],
  ['jyp ent', ['JYP Ent.']],
  ['엘지전자', ['LG전자']],
  ['네이버', ['NAVER']],
  ['현대자동차', ['현대차']],
  ['삼중', ['삼성중공업']],
  ['005930', ['삼성전자']],
  ['0059', ['삼성전자', '삼성전자우']],
  ['660', ['SK하이닉스']],
  ['0126z0', ['삼성에피스홀딩스']],
])('%s finds %j', (query, names) => {
  expect(namesFor(query)).toEqual(names);
});

test('a whole name beats a larger stock that starts with it, which beats one that holds it', () => {
  expect(namesFor('sk')).toEqual(['SK', 'SK하이닉스']);
  expect(namesFor('ㅇㅋㅍㄹ')).toEqual(['에코프로', '에코프로비엠']);
  expect(namesFor('하이')).toEqual(['하이트진로', 'SK하이닉스']);
});

test.each(['', '  ', '.*', '(', '\\', '📈', 'ㅏ', '없는회사', 'ㅅ'.repeat(500)])(
  'odd text finds nothing (%#)',
  (query) => {
    expect(namesFor(query)).toEqual([]);
  },
);

test('a list of stocks is indexed once', () => {
  expect(lookupIndexOf(stocks)).toBe(lookupIndexOf(stocks));
});

test('any Hangul name is found by its initials and after every keystroke of typing it', () => {
  const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((point) => String.fromCharCode(point));
  fc.assert(
    fc.property(fc.string({ unit: syllable, minLength: 1, maxLength: 6 }), (name) => {
      const stock = { code: '000000', name, marketCap: 1 };
      const keys = [...disassemble(name)];
      const onScreen = keys.map((_, typed) => assemble(keys.slice(0, typed + 1)));
      for (const query of [getChoseong(name), ...onScreen]) {
        expect(lookUpStocks(lookupIndexOf([stock]), query), query).toEqual([stock]);
      }
    }),
  );
});
