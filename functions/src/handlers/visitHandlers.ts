import type { ContextFactory } from '../services/context';

export function createVisitHandlers(_createContext: ContextFactory): object {
  return {};
}
