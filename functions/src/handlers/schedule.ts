import { FUNCTIONS_REGION, TIME_ZONE } from '@drehpunkt/domain';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import type { ContextFactory, ServiceContext } from '../services/context';

interface ScheduleDefinition {
  /** Cron expression in Europe/Berlin. */
  schedule: string;
  /** Must be shorter than the interval of `schedule`, so that runs do not overlap. */
  timeoutSeconds: number;
  service: (context: ServiceContext) => Promise<unknown>;
}

export function createSchedule(
  createContext: ContextFactory,
  { service, ...options }: ScheduleDefinition,
): ScheduleFunction {
  return onSchedule({ ...options, region: FUNCTIONS_REGION, timeZone: TIME_ZONE, memory: '1GiB' }, async () => {
    await service(createContext());
  });
}
