import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';

import type { Batch, FileContent } from '@/server/files/readBatch';
import { Refusal } from '@/server/refusal';

import { contentUnpacker, type ThreadMessage } from './messages';

const MAX_THREADS = 4;
/** Starting a thread takes about as long as reading this many days. */
const MIN_FILES_A_THREAD = 25;

export function threadsWorthStarting(fileCount: number): number {
  return Math.min(MAX_THREADS, availableParallelism(), Math.floor(fileCount / MIN_FILES_A_THREAD));
}

/** `readBatch`, with the files dealt out among worker threads that each run it. */
export async function* readInThreads(
  batch: Batch,
  script: string,
  threadCount: number,
): AsyncGenerator<FileContent> {
  const threads = Array.from({ length: threadCount }, (_, turn) => {
    const files = batch.files.filter((_file, at) => at % threadCount === turn);
    const worker = new Worker(script, { workerData: { ...batch, files } });
    return { worker, messages: on(worker, 'message'), unpack: contentUnpacker() };
  });
  try {
    for (const at of batch.files.keys()) {
      const { messages, unpack } = threads[at % threadCount];
      const [message]: [ThreadMessage] = (await messages.next()).value;
      if ('refusal' in message) throw new Refusal(message.refusal);
      yield unpack(message);
    }
  } finally {
    await Promise.all(threads.map(({ worker }) => worker.terminate()));
  }
}
