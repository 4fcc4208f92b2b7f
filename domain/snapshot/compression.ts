import { fromByteArray, toByteArray } from 'base64-js';
import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';

/** Gzip, then base64. The same text always gives the same string. */
export function compressText(text: string): string {
  return fromByteArray(gzipSync(strToU8(text), { mtime: 0 }));
}

export function expandText(data: string): string {
  return strFromU8(gunzipSync(toByteArray(data)));
}
