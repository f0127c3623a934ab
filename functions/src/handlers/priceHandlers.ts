import type { ContextFactory } from '../services/context';

export function createPriceHandlers(_createContext: ContextFactory): object {
  return {};
}
