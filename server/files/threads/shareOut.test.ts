import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { shareOut } from './shareOut';

const TASKS = [...Array(20).keys()];

/** Stands in for a helper that takes `ms` to answer, and notes its greatest backlog. */
function slowDelegate(ms, answerTo = (task) => task) {
  const helper = { backlog: 0, most: 0, stop: vi.fn() };
  async function run(task) {
    helper.most = Math.max(helper.most, ++helper.backlog);
    await sleep(ms);
    helper.backlog--;
    return answerTo(task);
  }
  return { helper, run };
}

async function resultsOf(sharing, results = []) {
  for await (const result of shareOut(TASKS, { maxBacklog: 2, ...sharing })) results.push(result);
  return results;
}

test('results keep their order and backlogs their limit, and this thread takes the rest', async () => {
  const runHere = async (task) => task;
  const delegates = [slowDelegate(20), slowDelegate(5)];
  expect(await resultsOf({ delegates, runHere })).toEqual(TASKS);
  for (const { helper } of delegates) {
    expect(helper.most).toBeLessThanOrEqual(2);
    expect(helper.stop).toHaveBeenCalledOnce();
  }
});

test("an earlier task's failure is the one reported, although a later one fails sooner", async () => {
  const failFromOne = async (task) => (task === 0 ? task : Promise.reject(new Error(`task ${task}.`)));
  const [delegate, results] = [slowDelegate(20, failFromOne), []];
  await expect(resultsOf({ delegates: [delegate], runHere: failFromOne }, results)).rejects.toThrow(
    'task 1.',
  );
  expect(results).toEqual([0]);
  expect(delegate.helper.stop).toHaveBeenCalledOnce();
});
