import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { isTradingDay } from '@/domain/calendar';
import { closuresBetween } from '@/server/calendar';
import { Refusal } from '@/server/refusal';

import { dayPath } from './days';
import { privateFields, privateWrite } from './documents';

const CLOSURES_PATH = 'operator/closures';

/** The closures that the operator added to the calendar, in order. */
export async function readAddedClosures(firestore: Firestore): Promise<string[]> {
  return privateFields<{ dates: string[] }>(await firestore.doc(CLOSURES_PATH).get())?.dates.sort() ?? [];
}

async function changeClosures(firestore: Firestore, dates: FieldValue): Promise<void> {
  await firestore.doc(CLOSURES_PATH).set(privateWrite(CLOSURES_PATH, { dates }).data, { merge: true });
}

/** False if the calendar already has the market closed on that day. */
export async function addClosure(firestore: Firestore, date: string): Promise<boolean> {
  if (!isTradingDay(date, closuresBetween(date, date, await readAddedClosures(firestore)))) return false;
  if ((await firestore.doc(dayPath(date)).get()).exists) {
    throw new Refusal(`Prices are stored for ${date}, so the market was open on that day.`);
  }
  await changeClosures(firestore, FieldValue.arrayUnion(date));
  return true;
}

export async function removeClosure(firestore: Firestore, date: string): Promise<void> {
  if (!(await readAddedClosures(firestore)).includes(date)) {
    throw new Refusal(`${date} is not among the closures that you added. \`neckline status\` lists them.`);
  }
  await changeClosures(firestore, FieldValue.arrayRemove(date));
}
