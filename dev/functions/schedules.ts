// The Functions emulator never fires schedules, so development and tests run them in their own process.
import { createFunctions } from '@drehpunkt/functions/src/createFunctions';
import type { HttpsFunction } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { createDevContext } from './devContext';

const SCHEDULE_NAMES = [
  'publishShopTiles',
  'expireShopPrices',
  'rebuildPriceIndex',
  'processAccountDeletions',
  'deleteOrphanedPhotos',
] as const;

const functions = createFunctions(createDevContext);

function isRunnable(cloudFunction: HttpsFunction | undefined): cloudFunction is ScheduleFunction {
  return cloudFunction !== undefined && 'run' in cloudFunction;
}

export async function runSchedule(name: (typeof SCHEDULE_NAMES)[number]): Promise<void> {
  const schedule = functions[name];
  if (!isRunnable(schedule)) throw new Error(`No schedule is named ${name}`);
  await schedule.run({ scheduleTime: new Date().toISOString() });
}

export async function runAllSchedules(): Promise<void> {
  for (const name of SCHEDULE_NAMES) await runSchedule(name);
}
