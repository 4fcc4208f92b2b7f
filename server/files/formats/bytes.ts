import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { LIMITS, pastLimit } from '@/server/files/limits';
import { unopenable } from '@/server/files/listFiles';
import { Refusal } from '@/server/refusal';

const SIGNATURES = { gzip: '1f8b', zip: '504b0304', xls: 'd0cf11e0' };
/** Room for a whole day, so that one is unzipped without being copied. */
const UNZIP_CHUNK_BYTES = 512 * 1024;

export function hasSignature(bytes: Buffer, format: keyof typeof SIGNATURES): boolean {
  return bytes.toString('hex', 0, 4).startsWith(SIGNATURES[format]);
}

function readWhole(file: string): Buffer {
  try {
    return readFileSync(file);
  } catch (error) {
    throw unopenable(file, error);
  }
}

/** A file's content, unzipped if it is gzipped. It blocks, since a long read has a thread on every core. */
export function loadBytes(file: string): Buffer {
  const bytes = readWhole(file);
  if (!hasSignature(bytes, 'gzip')) return bytes;
  try {
    return gunzipSync(bytes, { chunkSize: UNZIP_CHUNK_BYTES, maxOutputLength: LIMITS.unzippedBytes });
  } catch (error) {
    if (error instanceof RangeError) throw pastLimit(file, 'unzippedBytes');
    throw new Refusal(`${file} is cut short or damaged, and cannot be unzipped. Download it again.`);
  }
}
