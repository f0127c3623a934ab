import type { ContextFactory } from '../services/context';

export function createContributionHandlers(_createContext: ContextFactory): object {
  return {};
}
