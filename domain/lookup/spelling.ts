import { disassemble } from 'es-hangul';

/** Leaves digits, small letters, Hangul and line breaks, so that case, spaces and punctuation never matter. */
export function fold(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[！-～]+/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .toLowerCase()
    .replace(/[^0-9a-zㄱ-ㅣ가-힣\n]+/g, '');
}

const LETTER_READINGS =
  '에이 비 씨 디 이 에프 지 에이치 아이 제이 케이 엘 엠 엔 오 피 큐 알 에스 티 유 브이 더블유 엑스 와이 제트'.split(
    ' ',
  );
const WORD_READINGS: Record<string, string> = { naver: '네이버', posco: '포스코', oil: '오일', soop: '숲' };
const LATIN = new RegExp([...Object.keys(WORD_READINGS), '[a-z]'].join('|'), 'g');

/** Folded text as it is said in Korean: lg전자 becomes 엘지전자. */
export function readAloud(folded: string): string {
  return folded.replace(
    LATIN,
    (latin) => WORD_READINGS[latin] ?? LETTER_READINGS[latin.charCodeAt(0) - 'a'.charCodeAt(0)],
  );
}

const keysByLetter = new Map<string, string>();

function keysOf(letter: string): string {
  if (!keysByLetter.has(letter)) keysByLetter.set(letter, disassemble(letter));
  return keysByLetter.get(letter)!;
}

/**
 * Whether the keystrokes `keys` type `text` from its letter `at` on. Each syllable may be typed whole or as its
 * initial consonant, and the last in part. Keystrokes are compared because a keyboard joins the next syllable's
 * consonant to the one before: on the way to 카카오 it shows 캌.
 */
export function isTypedBy(keys: string, text: string, at: number): boolean {
  if (at >= text.length) return false;
  const whole = keysOf(text[at]);
  if (whole[0] !== keys[0]) return false;
  return (
    whole.startsWith(keys) ||
    isTypedBy(keys.slice(1), text, at + 1) ||
    (whole.length > 1 && keys.startsWith(whole) && isTypedBy(keys.slice(whole.length), text, at + 1))
  );
}

/** Whether `short` is a Korean abbreviation of `long`: its first letter, and then some of the others in order. */
export function abbreviates(short: string, long: string): boolean {
  if (short[0] !== long[0] || !/[가-힣]{2}/.test(short)) return false;
  let kept = 0;
  for (const letter of long) if (letter === short[kept]) kept++;
  return kept === short.length;
}
