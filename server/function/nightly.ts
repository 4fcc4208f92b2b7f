import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { calendarWarning } from '@/server/calendar';
import { publish } from '@/server/publish';

/** The operator's log-based alert matches the `alert` field. */
function raise(alert: 'missed_day' | 'run_failed', message: string, details: object): void {
  logger.write({ severity: 'ERROR', alert, message, ...details });
}

/** A failure is rethrown so that the scheduler retries. A missed day is not, since only an import cures it. */
export async function runNightly(firestore: Firestore, now: number): Promise<void> {
  const { step, resumed, live, expected } = await publish(firestore, { now }).catch((error: Error) => {
    raise('run_failed', `The nightly scan failed: ${error.message}`, { stack: error.stack });
    throw error;
  });
  const warning = calendarWarning(now);
  if (warning) logger.warn(warning);
  const details = { step: step.kind, resumed, expected, date: live?.date, version: live?.version };
  if (live && live.date >= expected) logger.info(`The snapshot of ${live.date} is live.`, details);
  else raise('missed_day', `The snapshot of ${expected} is not published.`, details);
}
