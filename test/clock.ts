// Imported before the mock API, whose records are dated relative to the clock.
import { act } from '@testing-library/react-native';

/** Friday, 14:22 in the mock workspace's time zone. */
const START_TIME = new Date('2027-01-08T19:22:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
