import { emptyRequestSchema, type AccountCallables } from '@drehpunkt/domain';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { deleteAccount } from '../services/account/deleteAccount';
import { exportAccountData } from '../services/account/exportAccountData';
import { DELETION_TIMEOUT_SECONDS, processAccountDeletions } from '../services/account/processAccountDeletions';
import type { ContextFactory } from '../services/context';
import { requireUser, requireUserId } from './authorization';
import { createCallable, type CallableHandler } from './callable';
import { createSchedule } from './schedule';

interface AccountHandlers extends Record<keyof AccountCallables, CallableHandler> {
  processAccountDeletions: ScheduleFunction;
}

/** Both callables admit suspended users, who keep their rights of access and erasure. */
export function createAccountHandlers(createContext: ContextFactory): AccountHandlers {
  return {
    exportAccountData: createCallable(createContext, {
      authorizer: requireUser,
      schema: emptyRequestSchema,
      service: exportAccountData,
      // An export holds a user's whole history in memory.
      options: { memory: '1GiB', concurrency: 4 },
    }),
    deleteAccount: createCallable(createContext, {
      authorizer: requireUserId,
      schema: emptyRequestSchema,
      service: deleteAccount,
    }),
    processAccountDeletions: createSchedule(createContext, {
      schedule: '*/5 * * * *',
      timeoutSeconds: DELETION_TIMEOUT_SECONDS,
      service: processAccountDeletions,
    }),
  };
}
