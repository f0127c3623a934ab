import type { ContextFactory } from '../services/context';

export function createModerationHandlers(_createContext: ContextFactory): object {
  return {};
}
