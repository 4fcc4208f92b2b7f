import { parentPort, workerData } from 'node:worker_threads';

import { readBatch } from '@/server/files/readBatch';
import { Refusal } from '@/server/refusal';

import { contentPacker } from './messages';

// The entry of a worker thread. It is bundled by itself, and `readFiles` is given the bundle as `threadScript`.

async function readAndPost(): Promise<void> {
  const pack = contentPacker();
  try {
    for await (const content of readBatch(workerData)) parentPort?.postMessage(...pack(content));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort?.postMessage({ refusal: error.message });
  }
}

void readAndPost();
