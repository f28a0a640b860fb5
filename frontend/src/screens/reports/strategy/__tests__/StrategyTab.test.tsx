import { fakeApi } from '@test/fakeApi';
import { buildSolutions } from '@test/fixtures/solutions';
import {
  buildAction,
  buildActionAttempt,
  buildAttemptStrategy,
  buildStrategyReport,
} from '@test/fixtures/strategy';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

const ATTEMPT_PATH = '/reports/attempts/{id}/strategy';

async function openTab(overrides: Partial<Schemas['StrategyReport']> = {}): Promise<void> {
  fakeApi.on('get', '/reports/strategy', () => buildStrategyReport(overrides));
  await renderApp({ url: '/reports?tab=strategy&exam=neet&period=month' });
}

beforeEach(() => {
  fakeApi.on('get', ATTEMPT_PATH, () => buildAttemptStrategy());
});

describe('the Strategy tab', () => {
  it('asks for the chosen exam and period', async () => {
    await openTab();
    await screen.findByLabelText('Attempt rate: 66.7%');
    expect(fakeApi.getRequests('get', '/reports/strategy')).toMatchObject([
      { query: { exam: 'neet', period: 'month' } },
    ]);
  });

  it('leads from the latest timeline to the report of that test', async () => {
    await openTab();
    fireEvent.press(await screen.findByRole('button', { name: 'Test report' }));
    expect(await screen.findByRole('heading', { name: 'Laws of Motion' })).toBeOnTheScreen();
  });

  it('keeps the figures when the timeline fails to load', async () => {
    fakeApi.fail('get', ATTEMPT_PATH, { status: 404, code: 'notFound' });
    await openTab();
    expect(await screen.findByText('Couldn’t load the timeline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy: 50%')).toBeOnTheScreen();
  });

  it('asks which test to open when an action spans several', async () => {
    fakeApi.on('get', '/attempts/{id}/solutions', () => buildSolutions([{}, {}, {}]));
    const optics = { attemptId: 'attempt-2', testTitle: 'Optics', questionIds: ['question-3'] };
    const attempts = [buildActionAttempt(), buildActionAttempt(optics)];
    await openTab({ actions: [buildAction({ attempts })] });

    fireEvent.press(await screen.findByRole('button', { name: /^Slow down/ }));
    fireEvent.press(await screen.findByRole('button', { name: /Optics/ }));

    expect(await screen.findByRole('heading', { name: 'Question 3' })).toBeOnTheScreen();
    expect(fakeApi.getRequests('get', '/attempts/{id}/solutions')).toMatchObject([
      { params: { id: 'attempt-2' } },
    ]);
  });

  it('points a student without tests to the catalogue', async () => {
    await openTab({ attemptCount: 0, latestAttemptId: null });
    expect(await screen.findByRole('button', { name: 'Find a test' })).toBeOnTheScreen();
  });
});
