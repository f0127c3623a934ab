import type { ContextFactory } from '../services/context';

export function createFriendHandlers(_createContext: ContextFactory): object {
  return {};
}
