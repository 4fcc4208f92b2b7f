import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { LIMITS, pastLimit } from '@/server/files/limits';
import { unopenable } from '@/server/files/listFiles';
import { Refusal } from '@/server/refusal';

const SIGNATURES = { gzip: '1f8b', zip: '504b0304', xls: 'd0cf11e0' };
/** Room for a whole day, so that the thread pool unzips one without waiting for the busy main thread. */
const UNZIP_CHUNK_BYTES = 512 * 1024;

export function hasSignature(bytes: Buffer, format: keyof typeof SIGNATURES): boolean {
  return bytes.toString('hex', 0, 4).startsWith(SIGNATURES[format]);
}

/** A file's content, unzipped if it is gzipped. */
export async function loadBytes(file: string): Promise<Buffer> {
  const bytes = await readFile(file).catch((error) => Promise.reject(unopenable(file, error)));
  if (!hasSignature(bytes, 'gzip')) return bytes;
  try {
    return await promisify(gunzip)(bytes, {
      chunkSize: UNZIP_CHUNK_BYTES,
      maxOutputLength: LIMITS.unzippedBytes,
    });
  } catch (error) {
    if (error instanceof RangeError) throw pastLimit(file, 'unzippedBytes');
    throw new Refusal(`${file} is cut short or damaged, and cannot be unzipped. Download it again.`);
  }
}
