import { analyse } from 'chardet';
import { getDecoder } from 'iconv-lite';

/** The encodings that can hold Korean. iconv-lite reads EUC-KR as its superset, CP949. */
const KOREAN_ENCODING = /^(UTF-|EUC-KR)/;
const SAMPLE_BYTES = 1024;
/** Strings this short are much cheaper to make and drop than one the size of the file. */
const PIECE_BYTES = 32 * 1024;

const encodings = new Map<string, string>();

/** Remembered, since one source's days open alike but for their figures and chardet is slow. */
function encodingOf(sample: Buffer): string {
  const key = sample.toString('latin1').replace(/[ -~]+/g, '');
  if (!encodings.has(key))
    encodings.set(key, analyse(sample).find(({ name }) => KOREAN_ENCODING.test(name))?.name ?? 'UTF-8');
  return encodings.get(key)!;
}

/** A file's text in pieces, cut at line ends where it has them. */
export function* textPieces(bytes: Buffer): Generator<string> {
  const decoder = getDecoder(encodingOf(bytes.subarray(0, SAMPLE_BYTES)));
  let unfinished = '';
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const text = unfinished + decoder.write(bytes.subarray(start, start + PIECE_BYTES));
    const isLast = start + PIECE_BYTES >= bytes.length;
    const end = (!isLast && text.lastIndexOf('\n') + 1) || text.length;
    unfinished = text.slice(end);
    yield text.slice(0, end);
  }
}
