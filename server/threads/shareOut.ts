import { setImmediate } from 'node:timers/promises';

import type { Helper } from './helper';

/** A helper, and how to have it do a task. */
interface Delegate<Task, Result> {
  helper: Pick<Helper<never, unknown>, 'backlog' | 'stop'>;
  run: (task: Task) => Promise<Result>;
}

interface Sharing<Task, Result> {
  runHere: (task: Task) => Promise<Result>;
  delegates: Delegate<Task, Result>[];
  /** Enough tasks to keep a helper busy while this thread does one. */
  maxBacklog: number;
}

/**
 * Each task's result, or the first failure, in the order of the tasks. This thread does a task itself whenever
 * the helpers have their fill, and stops them at the end.
 */
export async function* shareOut<Task, Result>(
  tasks: Iterable<Task>,
  { runHere, delegates, maxBacklog }: Sharing<Task, Result>,
): AsyncGenerator<Result> {
  const queue: Promise<Result>[] = [];
  const settled = new Set<Promise<Result>>();
  try {
    for (const task of tasks) {
      const delegate = delegates.find(({ helper }) => helper.backlog < maxBacklog);
      const result = (delegate?.run ?? runHere)(task);
      const settling = Promise.allSettled([result]).then(() => settled.add(result));
      queue.push(result);
      // The helpers' answers come in only when the event loop turns.
      if (!delegate) await settling.then(() => setImmediate());
      while (settled.delete(queue[0])) yield queue.shift()!;
    }
    yield* queue;
  } finally {
    await Promise.all(delegates.map(({ helper }) => helper.stop()));
  }
}
