import { print } from '@/server/cli/output';
import { addClosure, removeClosure } from '@/server/store';

import { inProject, type ProjectFlags } from './project';

const WHEN_PHONES_LEARN = 'Phones learn of it with the next nightly run or `neckline publish`.';

export async function runAddClosure(date: string, flags: ProjectFlags): Promise<void> {
  const isNew = await inProject(flags, (firestore) => addClosure(firestore, date));
  await print(
    isNew
      ? `Added the closure of ${date}. ${WHEN_PHONES_LEARN}`
      : `The calendar already has the market closed on ${date}.`,
  );
}

export async function runRemoveClosure(date: string, flags: ProjectFlags): Promise<void> {
  await inProject(flags, (firestore) => removeClosure(firestore, date));
  await print(`Removed the closure of ${date}. ${WHEN_PHONES_LEARN}`);
}
