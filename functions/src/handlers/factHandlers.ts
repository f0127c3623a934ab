import type { ContextFactory } from '../services/context';

export function createFactHandlers(_createContext: ContextFactory): object {
  return {};
}
