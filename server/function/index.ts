import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { SCAN_HOUR } from '@/domain/snapshot';

import { runNightly } from './nightly';
import { REGION } from './region';

export const nightlyScan = onSchedule(
  {
    schedule: `0 ${SCAN_HOUR} * * *`,
    timeZone: 'Asia/Seoul',
    region: REGION,
    // The most that a scheduled function may take.
    timeoutSeconds: 1800,
    // Today's market takes under 1 GB, and ten times its stocks nearly 4.
    memory: '8GiB',
    // Each retry starts after a killed run's lease has lapsed, and carries on where that run stopped.
    retryCount: 3,
    minBackoffSeconds: 120,
  },
  ({ scheduleTime }) => runNightly(getFirestore(getApps()[0] ?? initializeApp()), Date.parse(scheduleTime)),
);
