import type { ContextFactory } from '../services/context';

export function createAccountHandlers(_createContext: ContextFactory): object {
  return {};
}
