import { fireEvent, screen } from '@testing-library/react-native';
import { findChart, tapChart } from '@test/chartDriver';
import { fakeApi } from '@test/fakeApi';
import { buildReportAttempt, buildScoreTrend } from '@test/fixtures/reports';
import { renderApp } from '@test/renderApp';

import type { Schemas } from '@/api/types';

function serveTrends(trends: Schemas['ScoreTrend'][]): void {
  fakeApi.on('get', '/reports', () => ({ trends }));
  fakeApi.on('get', '/reports/attempts', () => ({
    items: trends.length > 0 ? [buildReportAttempt()] : [],
    nextCursor: null,
  }));
}

function renderTrends(trends: Schemas['ScoreTrend'][]): ReturnType<typeof renderApp> {
  serveTrends(trends);
  return renderApp({ url: '/reports' });
}

describe('the score trend', () => {
  it('selects the latest test', async () => {
    await renderTrends([buildScoreTrend([90, 187])]);
    await findChart();

    expect(screen.getByText('62.3%')).toBeOnTheScreen();
    expect(screen.getByText('· 187/300')).toBeOnTheScreen();
  });

  it('selects the test nearest to a tap', async () => {
    await renderTrends([buildScoreTrend([-15, 90, 187])]);

    await tapChart({ x: 60, y: 100 });

    expect(screen.getByText('· −15/300')).toBeOnTheScreen();
  });

  it('steps to the previous test for a screen reader', async () => {
    await renderTrends([buildScoreTrend([90, 187])]);
    const chart = await findChart();

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: /^Mock 1, .*, 90\/300$/ });
  });

  it.each([
    [[150], 'Score trend: 50% in 1 test'],
    [Array.from({ length: 500 }, () => 150), 'Score trend: from 50% to 50% in 500 tests, best 60%'],
  ])('has a text summary (case %#)', async (scores, expectedSummary) => {
    await renderTrends([buildScoreTrend(scores)]);

    expect(await findChart()).toHaveAccessibleName(expectedSummary);
  });

  it('rounds a long practice time to hours', async () => {
    await renderTrends([buildScoreTrend([90], { timeSec: 20.7 * 3600 })]);

    expect(await screen.findByLabelText('Practised: 21 h')).toBeOnTheScreen();
  });

  it('switches to one subject', async () => {
    await renderTrends([
      buildScoreTrend([90, 187]),
      buildScoreTrend([30], { subject: 'Physics' }),
      buildScoreTrend([60], { subject: 'Chemistry' }),
    ]);

    fireEvent.press(await screen.findByRole('radio', { name: 'Chemistry' }));

    expect(await findChart()).toHaveAccessibleName('Chemistry score trend: 20% in 1 test');
  });
});

describe('the list of attempts', () => {
  it("opens an attempt's result", async () => {
    const app = await renderTrends([buildScoreTrend([90])]);

    fireEvent.press(await screen.findByRole('button', { name: /Laws of Motion/ }));

    expect(app.getPathname()).toBe('/attempts/attempt-1/result');
  });

  it('keeps the trend when only the list fails', async () => {
    serveTrends([buildScoreTrend([90])]);
    fakeApi.fail('get', '/reports/attempts', { status: 500, code: 'internalError' });
    await renderApp({ url: '/reports' });

    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.getByRole('slider')).toBeOnTheScreen();
  });
});

describe('the filters', () => {
  it('start with the target exam and all time', async () => {
    await renderTrends([]);
    await screen.findByText('No JEE Main tests yet');

    expect(fakeApi.getRequests('get', '/reports')).toMatchObject([
      { query: { exam: 'jeeMain', period: 'all' } },
    ]);
  });

  it('request the chosen period', async () => {
    await renderTrends([]);
    fireEvent.press(await screen.findByRole('button', { name: 'Period: All time' }));

    fireEvent.press(await screen.findByRole('radio', { name: '30 days' }));

    await screen.findByText('No JEE Main tests in this period');
    expect(fakeApi.getRequests('get', '/reports').at(-1)?.query).toMatchObject({ period: 'month' });
  });

  it('are cleared from the empty state', async () => {
    await renderTrends([]);

    fireEvent.press(await screen.findByRole('button', { name: 'Show all tests' }));

    await screen.findByText('No tests yet');
    expect(fakeApi.getRequests('get', '/reports').at(-1)?.query).toEqual({ period: 'all' });
  });
});

describe('the Performance tab', () => {
  it('loads on Retry after a server error', async () => {
    fakeApi.fail('get', '/reports', { status: 500, code: 'internalError' });
    await renderApp({ url: '/reports' });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    serveTrends([buildScoreTrend([90])]);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Laws of Motion')).toBeOnTheScreen();
  });
});
