import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import type { Schemas } from '@/api/types';
import { fillField, pressControl, renderEditorApp } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildQuestion, buildTopic } from '@test/fixtures/questions';

const QUESTIONS = [
  buildQuestion({ id: 'question-1', text: 'Find the range.', status: 'draft' }),
  buildQuestion({ id: 'question-2', text: 'Find the height.', status: 'draft' }),
];

function buildResult(
  overrides: Partial<Schemas['BulkActionResult']> = {},
): Schemas['BulkActionResult'] {
  return { changedCount: 1, hasMore: false, blockedCount: 0, blocked: [], ...overrides };
}

async function expectListQuery(expected: Record<string, string>): Promise<void> {
  await waitFor(() =>
    expect(fakeApi.getRequests('get', '/editor/questions').at(-1)?.query).toEqual(expected),
  );
}

function getBulkRequests(): Schemas['BulkAction'][] {
  return fakeApi.getRequests('post', '/editor/questions/bulk').map(({ body }) => body);
}

async function selectFirstQuestion(): Promise<void> {
  await renderEditorApp('/questions');
  await pressControl('Select');
  await pressControl(/Find the range/, 'checkbox');
}

beforeEach(() => {
  fakeApi.on('get', '/editor/questions', () => ({ items: QUESTIONS, nextCursor: null }));
  fakeApi.on('get', '/editor/questions/count', () => ({ count: 2, isCapped: false }));
  fakeApi.on('get', '/editor/topics', () => ({ items: [buildTopic()], nextCursor: null }));
  fakeApi.on('post', '/editor/questions/bulk', () => buildResult());
});

describe('the question bank', () => {
  it('invites the first question when it is empty', async () => {
    fakeApi.on('get', '/editor/questions', () => ({ items: [], nextCursor: null }));

    await renderEditorApp('/questions');

    expect(await screen.findByRole('button', { name: 'Write a question' })).toBeOnTheScreen();
  });

  it('searches for the typed words', async () => {
    await renderEditorApp('/questions');

    await fillField('Search questions', 'range');

    await expectListQuery({ search: 'range' });
  });

  it('applies the filters chosen in the drawer', async () => {
    await renderEditorApp('/questions');

    await pressControl('Filters');
    await pressControl('Physics', 'checkbox');
    await pressControl('Not in any test', 'checkbox');
    await fillField('Exam year', '2021');
    await pressControl('Topic: Any topic');
    await pressControl(/Projectile motion/, 'radio');
    await pressControl('Show 2 questions');

    await expectListQuery({
      subject: 'Physics',
      isUnused: 'true',
      sourceYear: '2021',
      topicId: 'topic-1',
    });
  });

  it('ends a selection at the back button, on Android only', async () => {
    await renderEditorApp('/questions');
    // Spies after the render, so that the router's own listener is not recorded.
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl('Select');
    await pressControl(/Find the range/, 'checkbox');

    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    const checkbox = screen.queryByRole('checkbox', { name: /Find the range/ });
    expect(checkbox === null).toBe(Platform.OS === 'android');
  });

  it('removes a filter by its chip', async () => {
    await renderEditorApp('/editor/questions?status=draft&isIncomplete=true');

    await pressControl('Remove filter: Draft');

    await expectListQuery({ isIncomplete: 'true' });
  });
});

describe('a bulk action', () => {
  it('applies to the chosen questions only', async () => {
    await selectFirstQuestion();

    await pressControl('Open for practice');

    expect(await screen.findByText('1 question opened for practice')).toBeOnTheScreen();
    expect(getBulkRequests()).toEqual([{ action: 'openForPractice', questionIds: ['question-1'] }]);
  });

  it('is repeated on all matches until the server has no more', async () => {
    const results = [
      buildResult({ changedCount: 5000, hasMore: true }),
      buildResult({ changedCount: 7 }),
    ];
    fakeApi.on('post', '/editor/questions/bulk', () => results.shift() ?? buildResult());
    await renderEditorApp('/editor/questions?status=draft');
    await pressControl('Select');
    await pressControl('Select all');

    await pressControl('Publish');
    await pressControl('Yes, publish');

    expect(await screen.findByText('5,007 questions published')).toBeOnTheScreen();
    expect(getBulkRequests()[1]).toEqual({ action: 'publish', filter: { status: 'draft' } });
  });

  it('lists the drafts that it could not publish', async () => {
    fakeApi.on('post', '/editor/questions/bulk', () =>
      buildResult({
        blockedCount: 1,
        blocked: [
          { id: 'question-1', excerpt: 'Find the range.', missingFields: ['answer', 'topic'] },
        ],
      }),
    );
    await selectFirstQuestion();

    await pressControl('Publish');

    expect(await screen.findByText('Needs answer, topic')).toBeOnTheScreen();
  });

  it('keeps the selection after a failure', async () => {
    fakeApi.fail('post', '/editor/questions/bulk', { status: 500, code: 'internalError' });
    await selectFirstQuestion();

    await pressControl('Publish');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('loses its selection when the search changes', async () => {
    await selectFirstQuestion();

    await fillField('Search questions', 'height');

    expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });
});
