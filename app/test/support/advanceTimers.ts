import { act } from '@testing-library/react-native';

export function advanceTimers(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
