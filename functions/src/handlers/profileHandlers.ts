import type { ContextFactory } from '../services/context';

export function createProfileHandlers(_createContext: ContextFactory): object {
  return {};
}
