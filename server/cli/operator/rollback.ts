import { print } from '@/server/cli/output';
import { rollBack } from '@/server/publish';

import { SHOW_RUN } from './progress';
import { inProject, type ProjectFlags } from './project';
import { describeSnapshot } from './wording';

export async function runRollback(flags: ProjectFlags): Promise<void> {
  const { withdrawn, live, resumed } = await inProject(flags, (firestore) => rollBack(firestore, SHOW_RUN));
  if (resumed) await print('Finished an interrupted rollback.');
  await print(`Withdrew ${describeSnapshot(withdrawn)}; ${describeSnapshot(live)} is live.`);
}
