import { updateProfileSchema, type ProfileCallables } from '@drehpunkt/domain';
import type { ContextFactory } from '../services/context';
import { updateProfile } from '../services/profile/updateProfile';
import { requireActiveUser } from './authorization';
import { createCallable, type CallableHandler } from './callable';

export function createProfileHandlers(createContext: ContextFactory): Record<keyof ProfileCallables, CallableHandler> {
  return {
    updateProfile: createCallable(createContext, {
      authorizer: requireActiveUser,
      schema: updateProfileSchema,
      service: updateProfile,
    }),
  };
}
