import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildHome, buildLastScore, buildRunningAttempt } from '@test/fixtures/home';
import { buildTopicMastery } from '@test/fixtures/reports';
import { buildSeries } from '@test/fixtures/series';
import { renderApp } from '@test/renderApp';

const EMPTY_STATE = 'No tests taken yet – start a chapter test.';

describe('Home', () => {
  it('leads a new student to the chapter tests of the target exam', async () => {
    fakeApi.on('get', '/home', () => buildHome());
    const app = await renderApp();
    await screen.findByText(EMPTY_STATE);

    fireEvent.press(screen.getByRole('button', { name: 'Find a chapter test' }));

    expect(app.getPathnameWithParams()).toBe('/series?exam=jeeMain&kind=chapter');
  });

  it('shows the last score and its change', async () => {
    fakeApi.on('get', '/home', () => buildHome({ lastScore: buildLastScore() }));
    await renderApp();

    expect(await screen.findByText('187 / 300')).toBeOnTheScreen();
    expect(screen.getByLabelText('+8% on the test before')).toBeOnTheScreen();
  });

  it('suggests a started series before an untouched, finished or locked one', async () => {
    const items = [
      buildSeries({ id: 'a', title: 'Untouched', completedCount: 0, testCount: 2 }),
      buildSeries({ id: 'b', title: 'Finished', completedCount: 2, testCount: 2 }),
      buildSeries({ id: 'c', title: 'Locked', completedCount: 1, testCount: 2, isLocked: true }),
      buildSeries({ id: 'd', title: 'Started', completedCount: 1, testCount: 2 }),
    ];
    fakeApi.on('get', '/home', () => buildHome({ lastScore: buildLastScore() }));
    fakeApi.on('get', '/series', () => ({ items, nextCursor: null }));
    await renderApp();

    expect(await screen.findByRole('button', { name: 'Up next: Started' })).toBeOnTheScreen();
  });

  it('shows the streak', async () => {
    fakeApi.on('get', '/home', () => buildHome({ streakDayCount: 6 }));
    await renderApp();

    expect(await screen.findByText('6-day streak')).toBeOnTheScreen();
  });

  it('shows no streak of zero days', async () => {
    fakeApi.on('get', '/home', () => buildHome());
    await renderApp();
    await screen.findByText(EMPTY_STATE);

    expect(screen.queryByText(/streak/)).not.toBeOnTheScreen();
  });

  it('lists a weak topic with its mastery rounded down', async () => {
    const weakTopics = [buildTopicMastery({ name: 'Optics', mastery: 0.499 })];
    fakeApi.on('get', '/home', () => buildHome({ lastScore: buildLastScore(), weakTopics }));
    await renderApp();

    expect(await screen.findByRole('button', { name: /^Optics: 49% mastery/ })).toBeOnTheScreen();
  });

  it('opens Reports from its quick link', async () => {
    fakeApi.on('get', '/home', () => buildHome());
    const app = await renderApp();

    fireEvent.press(await screen.findByRole('link', { name: 'Reports' }));

    expect(app.getPathname()).toBe('/reports');
  });

  it('counts the tests taken for each exam', async () => {
    fakeApi.on('get', '/home', () => buildHome({ exams: [{ exam: 'neet', testCount: 8 }] }));
    await renderApp();

    expect(await screen.findByRole('button', { name: /NEET/ })).toHaveTextContent(/8 tests taken/);
  });

  it("counts down a running test on the server's clock, not the device's", async () => {
    fakeApi.on('get', '/home', () => buildHome({ runningAttempts: [buildRunningAttempt()] }));
    await renderApp();
    await screen.findByText('1:42:10 left · 31 of 75 answered');

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText(/^1:41:5\d left/)).toBeOnTheScreen();
  });

  it('offers the result once the time is up', async () => {
    const attempt = buildRunningAttempt({ endsAt: buildHome().serverTime });
    fakeApi.on('get', '/home', () => buildHome({ runningAttempts: [attempt] }));
    await renderApp();

    expect(
      await screen.findByRole('button', { name: 'See result: Full Mock 4' }),
    ).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    fakeApi.fail('get', '/home', { status: 500, code: 'internalError' });
    await renderApp();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    fakeApi.on('get', '/home', () => buildHome());

    fireEvent.press(retryButton);

    expect(await screen.findByText(EMPTY_STATE)).toBeOnTheScreen();
  });

  it('loads by itself when the connection returns', async () => {
    fakeApi.on('get', '/home', () => buildHome());
    fakeApi.setOffline(true);
    await renderApp();
    await screen.findByRole('button', { name: 'Retry' });

    fakeApi.setOffline(false);

    expect(await screen.findByText(EMPTY_STATE)).toBeOnTheScreen();
  });
});
