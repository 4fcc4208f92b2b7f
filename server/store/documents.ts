import type { DocumentData, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { hash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

import { Refusal } from '@/server/refusal';

/** The layout of the private documents. A release that raises it must still open every lower one. */
const STORE_FORMAT = 1;

/** Without `data`, the document is deleted. */
export interface Write {
  path: string;
  data?: DocumentData;
}

export function addWrites(firestore: Firestore, transaction: Transaction, writes: Write[]): void {
  for (const { path, data } of writes) {
    if (data) transaction.set(firestore.doc(path), data);
    else transaction.delete(firestore.doc(path));
  }
}

export function privateWrite(path: string, fields: object): Required<Write> {
  return { path, data: { format: STORE_FORMAT, ...fields } };
}

/** The fields that `privateWrite` stored, if the document exists. */
export function privateFields<Fields>(document: DocumentSnapshot): Fields | undefined {
  const data = document.data();
  if (!data) return undefined;
  const { format, ...fields } = data;
  if (format !== STORE_FORMAT) {
    throw new Refusal(
      `${document.ref.path} is stored in format ${format}, and this release reads format ${STORE_FORMAT}. Update Neckline.`,
    );
  }
  return fields as Fields;
}

export function packJson(value: unknown): Buffer {
  return gzipSync(JSON.stringify(value));
}

export function unpackJson<Value>(data: Buffer): Value {
  return JSON.parse(gunzipSync(data).toString()) as Value;
}

/** A private document whose one field is gzipped JSON. */
export function packedWrite(path: string, value: unknown): Write {
  return privateWrite(path, { data: packJson(value) });
}

export function packedValue<Value>(document: DocumentSnapshot): Value | undefined {
  const fields = privateFields<{ data: Buffer }>(document);
  return fields && unpackJson<Value>(fields.data);
}

/** 64 bits that tell one content from another. */
export function digestOf(value: unknown): string {
  return hash('sha256', JSON.stringify(value)).slice(0, 16);
}
