import { fakeApi } from '@test/fakeApi';
import { buildResult, buildSubmittedAttempt } from '@test/fixtures/results';
import { buildSolutions } from '@test/fixtures/solutions';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { Schemas } from '@/api/types';

const RESULT_URL = '/attempts/attempt-1/result';
const retake = { isRanked: false, unrankedReason: 'retake' } as const;

async function openResult(overrides: Partial<Schemas['AttemptResult']> = {}): Promise<void> {
  fakeApi.on('get', '/attempts/{id}', () =>
    buildSubmittedAttempt({ result: buildResult(overrides) }),
  );
  await renderApp({ url: RESULT_URL });
  await screen.findByText('Laws of Motion');
}

function shareResult(): string | undefined {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  fireEvent.press(screen.getByRole('button', { name: 'Share result' }));
  return share.mock.lastCall?.[0].message;
}

describe('Result', () => {
  it('shows the score and the accuracy', async () => {
    await openResult();
    expect(screen.getByLabelText('Score: 7 of 16')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy: 66.7%')).toBeOnTheScreen();
  });

  it("opens Reports for the test's exam", async () => {
    await openResult();
    fireEvent.press(screen.getByRole('button', { name: 'Reports' }));
    expect(await screen.findByRole('button', { name: 'Exam: JEE Main' })).toBeOnTheScreen();
  });

  it('shows a negative score with its sign', async () => {
    await openResult({ score: -3 });
    expect(screen.getByLabelText('Score: −3 of 16')).toBeOnTheScreen();
  });

  it('shows a dash for the accuracy when nothing was answered', async () => {
    await openResult({ accuracy: null });
    expect(screen.getByLabelText('Accuracy: –')).toBeOnTheScreen();
  });

  it('shows the rank and the percentile with their cohort sizes', async () => {
    await openResult();
    expect(screen.getByLabelText('Rank: 214 of 3,842')).toBeOnTheScreen();
    expect(screen.getByLabelText('Percentile: 94.20 in 4,100 attempts')).toBeOnTheScreen();
  });

  it('labels an unranked attempt and gives the reason', async () => {
    await openResult({ ...retake, rank: 2, rankedCount: 1 });
    expect(screen.getByLabelText('Would rank: 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Only your first attempt at a test is ranked.')).toBeOnTheScreen();
  });

  it('explains the percentile of 0 to the first student who sits a test', async () => {
    await openResult({ rank: 1, rankedCount: 1, percentile: 0, attemptCount: 1 });
    expect(screen.getByText('You’re the first to sit this test')).toBeOnTheScreen();
  });

  it('shows the accuracy and the time of each section', async () => {
    await openResult();
    expect(screen.getByText('Accuracy 66.7% · 2 min')).toBeOnTheScreen();
  });

  it('says when the timer submitted the test', async () => {
    await openResult({ submissionKind: 'timer' });
    expect(screen.getByText('Time ran out')).toBeOnTheScreen();
  });

  it('shares the score, the rank and the accuracy', async () => {
    await openResult();
    expect(shareResult()).toBe(
      'I scored 7 of 16 in Laws of Motion on Kasoti. Rank 214 among 3,842 students. Accuracy 66.7%.',
    );
  });

  it('shares no rank for an unranked attempt', async () => {
    await openResult(retake);
    expect(shareResult()).toBe('I scored 7 of 16 in Laws of Motion on Kasoti. Accuracy 66.7%.');
  });

  it('opens the solution of a difficult question', async () => {
    fakeApi.on('get', '/attempts/{id}/solutions', () => buildSolutions([{}, {}, {}]));
    await openResult({
      difficultQuestions: [
        {
          questionId: 'question-3',
          number: 3,
          sectionName: 'Physics',
          topicName: 'Friction',
          excerpt: 'A ladder rests on a wall',
          outcome: 'wrong',
          marks: -1,
        },
      ],
    });
    fireEvent.press(screen.getByText('A ladder rests on a wall'));
    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
  });

  it('explains that a discarded attempt has no result', async () => {
    fakeApi.on('get', '/attempts/{id}', () =>
      buildSubmittedAttempt({ status: 'abandoned', result: null }),
    );
    await renderApp({ url: RESULT_URL });
    expect(await screen.findByText('You discarded this attempt')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Solutions' })).toBeNull();
  });
});
