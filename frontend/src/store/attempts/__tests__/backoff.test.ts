import { getRetryDelayMs } from '../backoff';

it('doubles the delay with each failure, up to a minute', () => {
  const delays = [1, 2, 3, 6, 5000].map((failureCount) => getRetryDelayMs(failureCount, 1));
  expect(delays).toEqual([2000, 4000, 8000, 60_000, 60_000]);
});

it('shortens the delay by at most half for jitter', () => {
  expect(getRetryDelayMs(3, 0)).toBe(4000);
});
