import { print, warn } from '@/server/cli/output';
import { publish } from '@/server/publish';
import { Refusal } from '@/server/refusal';

import { SHOW_RUN } from './progress';
import { inProject, type ProjectFlags } from './project';
import { counted, describeSnapshot, WITHHELD_CURE } from './wording';

export async function runPublish(flags: ProjectFlags & { force?: boolean }): Promise<void> {
  const { step, resumed, live, expected } = await inProject(flags, (firestore) =>
    publish(firestore, { now: Date.now(), force: flags.force, ...SHOW_RUN }),
  );
  if (!live) {
    throw new Refusal(
      'Nothing to publish: no day before today in Korea is stored with both markets. Import one first.',
    );
  }
  if (resumed) await print('Finished the work of an interrupted run.');
  await print(
    step.kind === 'publish'
      ? `Published ${describeSnapshot(live)} with ${counted(live.stockCount, 'stock')}.`
      : `Nothing new to publish: ${describeSnapshot(live)} is live.`,
  );
  if (step.kind === 'withheld')
    warn(`What is stored for ${step.source.date} was rolled back. ${WITHHELD_CURE}`);
  else if (live.date < expected)
    warn(`The calendar expects ${expected}. \`neckline status\` lists the missing days.`);
}
