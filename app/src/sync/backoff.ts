import { MINUTE_MS, SECOND_MS } from '@drehpunkt/domain';

const INITIAL_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/**
 * Doubles with each of `failureCount` consecutive failures. `jitter` in [0, 1) shortens the delay by up to half,
 * so that devices do not retry in step after an outage.
 */
export function computeRetryDelayMs(failureCount: number, jitter: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (1 - jitter / 2);
}
