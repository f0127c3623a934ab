import type { ContextFactory } from '../services/context';

export function createPriceIndexHandlers(_createContext: ContextFactory): object {
  return {};
}
