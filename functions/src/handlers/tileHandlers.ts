import type { ScheduleFunction } from 'firebase-functions/scheduler';
import type { ContextFactory } from '../services/context';
import { publishShopTiles } from '../services/tiles/publishShopTiles';
import { createSchedule } from './schedule';

export function createTileHandlers(createContext: ContextFactory): { publishShopTiles: ScheduleFunction } {
  return {
    publishShopTiles: createSchedule(createContext, {
      schedule: '*/5 * * * *',
      timeoutSeconds: 240,
      service: publishShopTiles,
    }),
  };
}
