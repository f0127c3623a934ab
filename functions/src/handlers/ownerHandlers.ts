import type { ContextFactory } from '../services/context';

export function createOwnerHandlers(_createContext: ContextFactory): object {
  return {};
}
