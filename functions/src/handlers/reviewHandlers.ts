import type { ContextFactory } from '../services/context';

export function createReviewHandlers(_createContext: ContextFactory): object {
  return {};
}
