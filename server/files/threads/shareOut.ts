import { setImmediate } from 'node:timers/promises';

import type { Helper } from './helper';

/** A helper, and how to have it do a task. */
interface Delegate<Task, Result> {
  helper: Pick<Helper<never, unknown>, 'backlog' | 'stop'>;
  run: (task: Task) => Promise<Result>;
}

interface Sharing<Task, Result> {
  delegates: Delegate<Task, Result>[];
  /** Enough tasks to keep a helper busy while this thread is. */
  maxBacklog: number;
  /** Does a task on this thread when the helpers have their fill. */
  runHere: (task: Task) => Promise<Result>;
}

/** Each task's result, or the first failure, in the order of the tasks. The helpers are stopped at the end. */
export async function* shareOut<Task, Result>(
  tasks: Iterable<Task>,
  { delegates, maxBacklog, runHere }: Sharing<Task, Result>,
): AsyncGenerator<Result> {
  const queue: Promise<Result>[] = [];
  const settled = new WeakSet<Promise<Result>>();
  try {
    for (const task of tasks) {
      const run = delegates.find(({ helper }) => helper.backlog < maxBacklog)?.run ?? runHere;
      const result = run(task);
      const settling = Promise.allSettled([result]).then(() => settled.add(result));
      queue.push(result);
      if (run === runHere) await settling;
      // The helpers' answers come in only when the event loop turns.
      await setImmediate();
      while (settled.has(queue[0])) yield queue.shift()!;
    }
    yield* queue;
  } finally {
    await Promise.all(delegates.map(({ helper }) => helper.stop()));
  }
}
