import { openProject } from './project';

/**
 * The project through a connection of its own, which logs each commit's writes in `commits`. `before` is
 * awaited with the number of each commit, from 0, and may throw or stall.
 */
export async function tapped(project, before = () => {}) {
  const other = await openProject(project);
  const { firestore } = other;
  const commits = [];
  let count = 0;

  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = async (update, options) => {
    if (options?.readOnly) return runTransaction(update, options);
    await before(count++);
    let writes;
    const result = await runTransaction((transaction) => {
      writes = [];
      const logged =
        (kind) =>
        (document, ...data) => {
          writes.push({ kind, path: document.path });
          transaction[kind](document, ...data);
        };
      return update({
        get: (target) => transaction.get(target),
        set: logged('set'),
        delete: logged('delete'),
      });
    });
    commits.push(writes);
    return result;
  };

  const doc = firestore.doc.bind(firestore);
  firestore.doc = (path) =>
    Object.assign(doc(path), {
      async set(...data) {
        await before(count++);
        await doc(path).set(...data);
        commits.push([{ kind: 'set', path }]);
      },
    });
  return { ...other, commits };
}

/** Runs `action` as a process that dies before commit number `at`, and so never frees its lease. False if it had fewer. */
export async function killedAt(project, at, action) {
  const death = new Error('Killed');
  let isKilled = false;
  const doomed = await tapped(project, (commit) => {
    if (commit < at) return;
    isKilled = true;
    throw death;
  });
  await action(doomed).catch((error) => {
    if (error !== death) throw error;
  });
  await project.lapseLease();
  return isKilled;
}

/** Starts `action` and holds it before commit number `at`. `resume` lets it go on, and gives its outcome. */
export async function stalledAt(project, at, action) {
  let reach, release;
  const reached = new Promise((resolve) => (reach = resolve));
  const released = new Promise((resolve) => (release = resolve));
  const slow = await tapped(project, (commit) => {
    if (commit < at) return;
    reach();
    return released;
  });
  const outcome = action(slow);
  await reached;
  return {
    resume() {
      release();
      return outcome;
    },
  };
}
