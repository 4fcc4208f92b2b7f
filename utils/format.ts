import type { Language } from '@/locales/types';

import { roundTo } from './numbers';

// Written by hand because Hermes lacks Intl's compact notation and sign display.

export function formatNumber(value: number, decimals = 0): string {
  const [whole, fraction] = roundTo(value, decimals).toFixed(decimals).split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
}

/** Always with a sign, unless it rounds to zero. */
export function formatSigned(value: number, decimals = 0): string {
  return (roundTo(value, decimals) > 0 ? '+' : '') + formatNumber(value, decimals);
}

export function formatChangePct(percent: number, decimals = 2): string {
  return `${formatSigned(percent, decimals)}%`;
}

const MAN = 1e4;
const EOK = 1e8;

function compactKorean(value: number): string {
  if (value < MAN) return formatNumber(value);
  if (Math.round(value / MAN) < MAN) return `${formatNumber(value / MAN)}만`;
  if (value < 10 * EOK) return `${roundTo(value / EOK, 1)}억`;
  const eok = Math.round(value / EOK);
  const [jo, rest] = [Math.floor(eok / MAN), eok % MAN];
  return [jo > 0 && `${formatNumber(jo)}조`, rest > 0 && `${formatNumber(rest)}억`].filter(Boolean).join(' ');
}

const ENGLISH_UNITS = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
] as const;

function compactEnglish(value: number): string {
  const rounded = Number(value.toPrecision(3));
  const [size, suffix] = ENGLISH_UNITS.find(([unit]) => rounded >= unit) ?? [1, ''];
  return `${rounded / size >= 100 ? formatNumber(value / size) : roundTo(rounded / size, 2)}${suffix}`;
}

/** A large count in the language's own units: 1조 2,345억, or 1.23T. */
export function formatCompact(value: number, language: Language): string {
  return language === 'ko' ? compactKorean(value) : compactEnglish(value);
}

/** A large sum of money, such as a market cap. */
export function formatWon(value: number, language: Language): string {
  return (language === 'en' ? '₩' : '') + formatCompact(value, language);
}

/** 2026-05-08 becomes 5/8. */
export function formatMonthDay(date: string): string {
  return `${Number(date.slice(5, 7))}/${Number(date.slice(8, 10))}`;
}
