import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderEditorApp } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildOverview, buildQuestion, buildTopic } from '@test/fixtures/questions';

const SET_UP_COUNTS = {
  topicCount: 3,
  questionCount: 70_000,
  seriesCount: 1,
  testCount: 2,
  visibleTestCount: 2,
};

beforeEach(() => {
  fakeApi.on('get', '/editor/needs-attention', () => ({ items: [], nextCursor: null }));
  fakeApi.on('get', '/editor/question-imports', () => ({ items: [], nextCursor: null }));
});

describe('the Console', () => {
  it.each([
    ['Create a topic', {}],
    ['Write a question', { topicCount: 1 }],
    ['Review drafts', { topicCount: 1, questionCount: 2, draftQuestionCount: 2 }],
    ['Create a series', { topicCount: 1, questionCount: 2 }],
    ['Build a test', { topicCount: 1, questionCount: 2, seriesCount: 1 }],
    ['Open series', { topicCount: 1, questionCount: 2, seriesCount: 1, testCount: 1 }],
  ])('offers "%s" as the next step at %j', async (actionLabel, counts) => {
    fakeApi.on('get', '/editor/overview', () => buildOverview(counts));

    await renderEditorApp('/');

    expect(await screen.findByRole('button', { name: actionLabel })).toBeOnTheScreen();
  });

  it('moves to the next step once the first topic exists', async () => {
    fakeApi.on('get', '/editor/overview', () => buildOverview());
    fakeApi.on('post', '/editor/topics', () => buildTopic());
    await renderEditorApp('/');
    await pressControl('Create a topic');
    await fillField('Chapter', 'Kinematics');
    await fillField('Topic name', 'Projectile motion');
    await pressControl('JEE Main', 'checkbox');
    fakeApi.on('get', '/editor/overview', () => buildOverview({ topicCount: 1 }));

    await pressControl('Create topic');

    expect(await screen.findByRole('button', { name: 'Write a question' })).toBeOnTheScreen();
  });

  it('replaces the guide with counts once students can see a test', async () => {
    fakeApi.on('get', '/editor/overview', () => buildOverview(SET_UP_COUNTS));

    await renderEditorApp('/');

    expect(await screen.findByText('70,000')).toBeOnTheScreen();
    expect(screen.queryByText('Publish your first test')).toBeNull();
  });

  it('opens a listed draft', async () => {
    fakeApi.on('get', '/editor/overview', () => ({
      ...buildOverview(SET_UP_COUNTS),
      draftQuestions: [buildQuestion({ text: 'Find the range.', status: 'draft' })],
    }));
    const app = await renderEditorApp('/');

    await pressControl(/Find the range/);

    expect(app.getPathname()).toBe('/editor/questions/question-1');
  });

  it('loads again after a failure', async () => {
    fakeApi.fail('get', '/editor/overview', { status: 500, code: 'internalError' });
    await renderEditorApp('/');
    await screen.findByText(/Something went wrong/);
    fakeApi.on('get', '/editor/overview', () => buildOverview());

    await pressControl('Retry');

    expect(await screen.findByText('Publish your first test')).toBeOnTheScreen();
  });
});
