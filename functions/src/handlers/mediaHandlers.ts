import type { ContextFactory } from '../services/context';

export function createMediaHandlers(_createContext: ContextFactory): object {
  return {};
}
