import { expect, test } from 'vitest';

import project from '@/package.json';

import { nightlyScan } from './index';
import manifest from './package.json';

test('runs in Seoul at 05:00 in Korea, with half an hour and retries', () => {
  expect(nightlyScan.__endpoint).toMatchObject({
    region: ['asia-northeast3'],
    timeoutSeconds: 1800,
    availableMemoryMb: 8192,
    scheduleTrigger: {
      schedule: '0 5 * * *',
      timeZone: 'Asia/Seoul',
      retryConfig: { retryCount: 3, minBackoffSeconds: 120 },
    },
  });
});

test('is deployed with the library versions that it is tested with', () => {
  expect(project.dependencies).toMatchObject(manifest.dependencies);
});
