import { fakeApi } from '@test/fakeApi';
import { buildSubmittedAttempt } from '@test/fixtures/results';
import { buildAttemptStrategy, buildResultInsights } from '@test/fixtures/strategy';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

const RESULT_URL = '/attempts/attempt-1/result';
const INSIGHTS_PATH = '/reports/attempts/{id}/insights';

const comparison = {
  studentCount: 12,
  sections: [
    {
      average: { score: 5.25, accuracy: 0.5, timeSec: 150 },
      topper: { score: 16, accuracy: 1, timeSec: 45 },
    },
  ],
};

async function openResult(overrides: Partial<Schemas['ResultInsights']> = {}): Promise<void> {
  fakeApi.on('get', INSIGHTS_PATH, () => buildResultInsights(overrides));
  await renderApp({ url: RESULT_URL });
}

beforeEach(() => {
  fakeApi.on('get', '/attempts/{id}', () => buildSubmittedAttempt());
  fakeApi.on('get', '/reports/attempts/{id}/strategy', () => buildAttemptStrategy());
});

describe('the analysis on Result', () => {
  it('names the marks within reach and their causes', async () => {
    await openResult({ withinReach: { marks: 30, rushedCount: 5, changedCount: 1 } });
    expect(await screen.findByText('30 marks were within reach')).toBeOnTheScreen();
    expect(
      screen.getByText('5 rushed answers and 1 answer changed from right to wrong.'),
    ).toBeOnTheScreen();
  });

  it('opens the report of the attempt, also with no marks within reach', async () => {
    await openResult();
    fireEvent.press(await screen.findByRole('button', { name: 'Efficiency and strategy' }));
    expect(await screen.findByText('Do this next')).toBeOnTheScreen();
  });

  it('says when the comparison will appear', async () => {
    await openResult();
    expect(await screen.findByText(/once 10 students have sat this test/)).toBeOnTheScreen();
  });

  it('compares the score of a section with the average and the topper', async () => {
    await openResult({ comparison });
    expect(await screen.findByLabelText('Physics, You: 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Physics, Average: 5.3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Physics, Topper: 16')).toBeOnTheScreen();
  });

  it('compares time on request', async () => {
    await openResult({ comparison });
    fireEvent.press(await screen.findByRole('radio', { name: 'Time' }));
    expect(screen.getByLabelText('Physics, Topper: 45 s')).toBeOnTheScreen();
  });

  it('keeps the score when the analysis fails to load', async () => {
    fakeApi.fail('get', INSIGHTS_PATH, { status: 404, code: 'notFound' });
    await renderApp({ url: RESULT_URL });
    expect(await screen.findByText('Couldn’t load your analysis')).toBeOnTheScreen();
    expect(screen.getByLabelText('Score: 7 of 16')).toBeOnTheScreen();
  });
});
