import { en } from './en';
import { ko } from './ko';
import type { Language, Placeholders } from './types';

export type TextKey = keyof typeof ko;
type Values = Record<string, string | number>;
type ValuesFor<Key extends TextKey> = [Placeholders<(typeof ko)[Key]>] extends [never]
  ? []
  : [values: Record<Placeholders<(typeof ko)[Key]>, string | number>];

/** Looks a message up; the compiler demands exactly its placeholders. */
export type Translate = <Key extends TextKey>(key: Key, ...values: ValuesFor<Key>) => string;

export const DICTIONARIES: Record<Language, Record<TextKey, string>> = { ko, en };

export const isTextKey = (text: string): text is TextKey => text in ko;

const SLOT = /\{(\w+)(?:\|([^|}]*)\|([^}]*))?\}/g;

/** `{name}` becomes the value; `{name|stock|stocks}` becomes the first word when the value is 1. */
export function fillSlots(text: string, values: Values): string {
  return text.replace(SLOT, (_slot, name: string, one?: string, many?: string) => {
    const value = String(values[name]);
    return (value === '1' ? one : many) ?? value;
  });
}

export function translator(language: Language): Translate {
  const dictionary = DICTIONARIES[language];
  return (key, ...[values]) => (values ? fillSlots(dictionary[key], values) : dictionary[key]);
}

/** A message filled from a detector's thresholds, whose names the compiler does not know. */
export function quoteThresholds(language: Language, key: TextKey, thresholds: Values): string {
  return fillSlots(DICTIONARIES[language][key], thresholds);
}
