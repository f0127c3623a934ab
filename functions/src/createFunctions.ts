import type { HttpsFunction } from 'firebase-functions/https';
import { createAccountHandlers } from './handlers/accountHandlers';
import { createAuthHandlers } from './handlers/authHandlers';
import { createContributionHandlers } from './handlers/contributionHandlers';
import { createFactHandlers } from './handlers/factHandlers';
import { createFriendHandlers } from './handlers/friendHandlers';
import { createMediaHandlers } from './handlers/mediaHandlers';
import { createModerationHandlers } from './handlers/moderationHandlers';
import { createNotificationHandlers } from './handlers/notificationHandlers';
import { createOwnerHandlers } from './handlers/ownerHandlers';
import { createPriceHandlers } from './handlers/priceHandlers';
import { createPriceIndexHandlers } from './handlers/priceIndexHandlers';
import { createProfileHandlers } from './handlers/profileHandlers';
import { createReviewHandlers } from './handlers/reviewHandlers';
import { createTileHandlers } from './handlers/tileHandlers';
import { createVisitHandlers } from './handlers/visitHandlers';
import type { ContextFactory } from './services/context';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(createContext: ContextFactory): Record<string, HttpsFunction> {
  return {
    ...createAuthHandlers(createContext),
    ...createTileHandlers(createContext),
    ...createVisitHandlers(createContext),
    ...createPriceHandlers(createContext),
    ...createMediaHandlers(createContext),
    ...createReviewHandlers(createContext),
    ...createProfileHandlers(createContext),
    ...createPriceIndexHandlers(createContext),
    ...createNotificationHandlers(createContext),
    ...createFriendHandlers(createContext),
    ...createOwnerHandlers(createContext),
    ...createContributionHandlers(createContext),
    ...createModerationHandlers(createContext),
    ...createAccountHandlers(createContext),
    ...createFactHandlers(createContext),
  };
}
