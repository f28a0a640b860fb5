import { fakeApi } from '@test/fakeApi';
import { buildStrategyReport } from '@test/fixtures/strategy';
import { renderApp } from '@test/renderApp';
import { renderWithProviders } from '@test/renderWithProviders';
import { fireEvent, screen } from '@testing-library/react-native';

import { StrategyTab } from '@/screens/reports/strategy/StrategyTab';

const ROW_LABEL = 'Misread: 15 marks lost in 3 answers';

beforeEach(() => {
  fakeApi.on('get', '/reports/strategy', () => buildStrategyReport({ latestAttemptId: null }));
  fakeApi.on('get', '/reports/causes', () => ({
    totals: [{ cause: 'misread' as const, answerCount: 3, marksLost: 15 }],
  }));
});

describe('marks lost by cause', () => {
  it('opens the notebook at that cause', async () => {
    await renderApp({ url: '/reports?tab=strategy' });
    fireEvent.press(await screen.findByRole('button', { name: ROW_LABEL }));
    expect(await screen.findByRole('button', { name: 'Cause: Misread' })).toBeOnTheScreen();
  });

  it('gives a mentor the figures and no control', async () => {
    renderWithProviders(
      <StrategyTab filter={{ period: 'all', studentId: 'student-1' }} isReadOnly />,
    );
    await screen.findByLabelText(ROW_LABEL);
    expect(screen.queryByRole('button', { name: ROW_LABEL })).not.toBeOnTheScreen();
  });
});
