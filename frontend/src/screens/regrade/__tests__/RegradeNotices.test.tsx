import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildResult, buildSubmittedAttempt } from '@test/fixtures/results';
import { buildSolutions } from '@test/fixtures/solutions';
import { renderApp } from '@test/renderApp';

const solutions = buildSolutions([{}, {}, {}]);

/** Opens a result with the score 7 after a regrade of question 2. */
async function openResult(oldScore: number, newScore: number): Promise<void> {
  const questions = solutions.questions.slice(1, 2).map(({ id, number }) => ({ id, number }));
  const scoreChanges = [{ oldScore, newScore, questions, createdAt: '2027-01-10T10:00:00.000Z' }];
  const result = buildResult({ score: 7, scoreChanges });
  fakeApi.on('get', '/attempts/{id}', () => buildSubmittedAttempt({ result }));
  fakeApi.on('get', '/attempts/{id}/solutions', () => solutions);
  await renderApp({ url: '/attempts/attempt-1/result' });
  await screen.findByLabelText('Score: 7 of 16');
}

describe('the regrade notice on Result', () => {
  it('gives the old and the new score', async () => {
    await openResult(2, 7);
    expect(screen.getByText('Your score changed from 2 to 7')).toBeOnTheScreen();
  });

  it('opens the solution of the regraded question', async () => {
    await openResult(2, 7);
    await pressControl(/marking of question 2/);
    expect(await screen.findByRole('heading', { name: 'Question 2' })).toBeOnTheScreen();
  });

  it('is hidden when a late submit has replaced its score', async () => {
    await openResult(-2, 3);
    expect(screen.queryByText(/Your score changed/)).toBeNull();
  });
});
