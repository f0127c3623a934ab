import type { ContextFactory } from '../services/context';

export function createTileHandlers(_createContext: ContextFactory): object {
  return {};
}
