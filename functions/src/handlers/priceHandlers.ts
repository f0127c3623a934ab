import type { ScheduleFunction } from 'firebase-functions/scheduler';
import type { ContextFactory } from '../services/context';
import { expireShopPrices } from '../services/prices/expireShopPrices';
import { createSchedule } from './schedule';

export function createPriceHandlers(createContext: ContextFactory): Record<'expireShopPrices', ScheduleFunction> {
  return {
    expireShopPrices: createSchedule(createContext, {
      schedule: '5 0 * * *',
      timeoutSeconds: 1800,
      service: expireShopPrices,
    }),
  };
}
