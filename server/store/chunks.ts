import pLimit from 'p-limit';

const REQUESTS_AT_ONCE = 8;

/** Told how far long work has come. */
export type Progress = (done: number, total: number) => void;

/** Gives the `Progress` of a named stage. */
export type StageProgress = (stage: string) => Progress;

export function chunksOf<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}

/** Works through `items` a few chunks at a time. No further chunk starts once one has failed. */
export async function inChunks<Item, Result>(
  items: readonly Item[],
  size: number,
  work: (chunk: Item[]) => Promise<Result>,
  onProgress?: Progress,
): Promise<Result[]> {
  const limit = pLimit(REQUESTS_AT_ONCE);
  let done = 0;
  return limit.map(chunksOf(items, size), async (chunk) => {
    try {
      const result = await work(chunk);
      onProgress?.((done += chunk.length), items.length);
      return result;
    } catch (error) {
      limit.clearQueue();
      throw error;
    }
  });
}
