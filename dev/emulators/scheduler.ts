import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';

import { REGION } from '@/server/function/region';

/**
 * Calls the emulated function as Cloud Scheduler would, and gives the HTTP status. `fetch` would give up on a
 * first run after five minutes.
 */
export async function triggerNightlyScan(
  host: string,
  projectId: string,
  scheduleTime: string,
): Promise<number | undefined> {
  const call = request(`http://${host}/${projectId}/${REGION}/nightlyScan-0`, {
    method: 'POST',
    headers: { 'X-CloudScheduler-ScheduleTime': scheduleTime },
  });
  const [response] = (await once(call.end(), 'response')) as [IncomingMessage];
  return response.resume().statusCode;
}
