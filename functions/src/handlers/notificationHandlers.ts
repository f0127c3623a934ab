import type { ContextFactory } from '../services/context';

export function createNotificationHandlers(_createContext: ContextFactory): object {
  return {};
}
