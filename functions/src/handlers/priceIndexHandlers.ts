import type { ScheduleFunction } from 'firebase-functions/scheduler';
import type { ContextFactory } from '../services/context';
import { rebuildPriceIndex } from '../services/priceIndex/rebuildPriceIndex';
import { createSchedule } from './schedule';

export function createPriceIndexHandlers(createContext: ContextFactory): { rebuildPriceIndex: ScheduleFunction } {
  return {
    rebuildPriceIndex: createSchedule(createContext, {
      schedule: '0 * * * *',
      timeoutSeconds: 900,
      service: rebuildPriceIndex,
    }),
  };
}
