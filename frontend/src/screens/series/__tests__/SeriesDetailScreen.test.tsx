import { fakeApi } from '@test/fakeApi';
import { buildSeries, buildSeriesTest } from '@test/fixtures/series';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { invalidatePaths } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

const completedTest = buildSeriesTest({
  status: 'completed',
  lastAttemptId: 'attempt-1',
  lastScore: 44,
});

async function openSeries(
  overrides: Partial<Schemas['SeriesDetail']>,
): ReturnType<typeof renderApp> {
  fakeApi.on('get', '/series/{id}', () => buildSeries(overrides));
  const app = await renderApp({ url: '/series/series-1' });
  await screen.findByText('Mechanics, by chapter');
  return app;
}

describe('Series detail', () => {
  it('shows a test with its size, status and difficulty', async () => {
    await openSeries({ tests: [buildSeriesTest()] });
    expect(screen.getByRole('button', { name: /Laws of Motion/ })).toHaveTextContent(
      /20 questions · 45 min.*Available.*Intermediate/,
    );
  });

  it('opens the instructions of an available test', async () => {
    const app = await openSeries({ tests: [buildSeriesTest()] });
    fireEvent.press(screen.getByText('Laws of Motion'));
    expect(app.getPathname()).toBe('/tests/test-1');
  });

  it('shows the last score of a completed test', async () => {
    await openSeries({ tests: [completedTest] });
    expect(screen.getByText('44 / 80')).toBeOnTheScreen();
  });

  it('opens the result of a completed test', async () => {
    const app = await openSeries({ tests: [completedTest] });
    fireEvent.press(screen.getByRole('button', { name: 'Result of Laws of Motion' }));
    expect(app.getPathname()).toBe('/attempts/attempt-1/result');
  });

  it('offers a retake of a completed test', async () => {
    const app = await openSeries({ tests: [completedTest] });
    fireEvent.press(screen.getByRole('button', { name: 'Retake Laws of Motion' }));
    expect(app.getPathname()).toBe('/tests/test-1');
  });

  it('resumes a running test ahead of an earlier available one', async () => {
    const runningTest = buildSeriesTest({ id: 'test-2', title: 'Friction', status: 'inProgress' });
    const app = await openSeries({ tests: [buildSeriesTest(), runningTest] });
    fireEvent.press(screen.getByRole('button', { name: 'Resume test' }));
    expect(app.getPathname()).toBe('/tests/test-2');
  });

  it.each(['Laws of Motion', 'Buy for ₹149'])(
    'opens Checkout from %s in a locked series',
    async (label) => {
      const tests = [buildSeriesTest({ status: 'locked', isLocked: true })];
      const app = await openSeries({ priceInr: 149, isLocked: true, tests });
      fireEvent.press(screen.getByText(label));
      expect(app.getPathname()).toBe('/checkout/series-1');
    },
  );

  it('filters the tests by difficulty', async () => {
    const difficultTest = buildSeriesTest({
      id: 'test-2',
      title: 'Rotation',
      difficulty: 'difficult',
    });
    await openSeries({ tests: [buildSeriesTest(), difficultTest] });
    fireEvent.press(screen.getByRole('radio', { name: 'Difficult 1' }));
    expect(screen.getByText('Rotation')).toBeOnTheScreen();
    expect(screen.queryByText('Laws of Motion')).toBeNull();
  });

  it('hides its cached content once the server refuses the series', async () => {
    await openSeries({ tests: [buildSeriesTest()] });
    fakeApi.fail('get', '/series/{id}', { status: 404, code: 'notFound' });
    act(() => void invalidatePaths('/series/{id}'));
    expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
    expect(screen.queryByText('Laws of Motion')).toBeNull();
  });
});
