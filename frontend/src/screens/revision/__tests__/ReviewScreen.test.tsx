import { fakeApi } from '@test/fakeApi';
import {
  buildCard,
  buildDueQuestion,
  buildRevisionSolution,
  buildRevisionSummary,
} from '@test/fixtures/revision';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

const REVIEW_PATH = '/revision/cards/{questionId}/reviews';

function serveQueue(questions: Schemas['DueQuestion'][]): void {
  fakeApi.on('get', '/revision/queue', () => ({ questions, glyphs: {} }));
}

async function openReview(
  questions: Schemas['DueQuestion'][] = [buildDueQuestion()],
): Promise<void> {
  serveQueue(questions);
  await renderApp({ url: '/revision/review' });
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function checkOptionA(): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name: /^Option A/ }));
  await pressButton('Check');
}

function listReviewBodies(): Schemas['ReviewInput'][] {
  return fakeApi.getRequests('post', REVIEW_PATH).map(({ body }) => body);
}

beforeEach(() => {
  fakeApi.on('post', REVIEW_PATH, () => buildRevisionSolution());
  fakeApi.on('get', '/revision/summary', () => buildRevisionSummary());
});

describe('a review', () => {
  it('shows the explanation and the next date after the answer', async () => {
    await openReview();
    await checkOptionA();
    expect(await screen.findByText('Friction balances the applied force.')).toBeOnTheScreen();
    expect(screen.getByText(/You will meet it again on 13 Jan/)).toBeOnTheScreen();
  });

  it('sends the number typed on the keypad', async () => {
    await openReview([buildDueQuestion({ type: 'numeric', options: [] })]);
    for (const name of ['Decimal point', '5', 'Minus sign', 'Check']) await pressButton(name);
    await screen.findByText('Explanation');
    expect(listReviewBodies()).toEqual([{ value: '-0.5', reviewCount: 2 }]);
  });

  it('sends no answer for a student who does not know it', async () => {
    await openReview();
    await pressButton('Don’t know');
    await screen.findByText('Explanation');
    expect(listReviewBodies()).toEqual([{ value: null, reviewCount: 2 }]);
  });

  it('repeats the same request after a failure', async () => {
    fakeApi.fail('post', REVIEW_PATH, { status: 500, code: 'internalError' });
    await openReview();
    await checkOptionA();
    await screen.findByText('Couldn’t check your answer');
    fakeApi.on('post', REVIEW_PATH, () => buildRevisionSolution());
    await pressButton('Check');
    await screen.findByText('Explanation');
    expect(listReviewBodies()).toEqual(Array(2).fill({ value: [0], reviewCount: 2 }));
  });

  it('moves past a question that is no longer due', async () => {
    fakeApi.fail('post', REVIEW_PATH, { status: 409, code: 'cardNotDue' });
    await openReview([buildDueQuestion(), buildDueQuestion({ id: 'question-2' })]);
    await checkOptionA();
    await pressButton('Next question');
    expect(await screen.findByText('Question 2 of 2')).toBeOnTheScreen();
  });

  it('announces a fixed mistake', async () => {
    fakeApi.on('post', REVIEW_PATH, () =>
      buildRevisionSolution({ card: buildCard({ status: 'fixed', dueAt: null }) }),
    );
    await openReview();
    await checkOptionA();
    expect(await screen.findByText('Mistake fixed')).toBeOnTheScreen();
  });

  it('keeps its question when every query is invalidated', async () => {
    await openReview();
    await screen.findByText('Question 1 of 1');
    await act(() => queryClient.invalidateQueries());
    expect(fakeApi.getRequests('get', '/revision/queue')).toHaveLength(1);
  });

  it('starts another round with a new queue', async () => {
    await openReview();
    await checkOptionA();
    await pressButton('Finish');
    serveQueue([buildDueQuestion({ id: 'question-2', topicName: 'Lenses' })]);
    await pressButton('Keep revising');
    expect(await screen.findByText('Lenses')).toBeOnTheScreen();
  });

  it('says when nothing is due', async () => {
    await openReview([]);
    expect(await screen.findByText('Nothing is due')).toBeOnTheScreen();
  });
});
