import {
  pressControls,
  renderAsEditor,
  setSwitch,
  setUpBuilders,
  typeText,
  waitForBody,
} from '@test/builderSupport';
import { fakeApi } from '@test/fakeApi';
import { bankQuestions, buildEditorTest } from '@test/fixtures/builders';
import { buildQuestionDetail } from '@test/fixtures/questions';
import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

async function openTest(
  overrides: Partial<Schemas['EditorTest']> = {},
): ReturnType<typeof renderAsEditor> {
  fakeApi.on('get', '/editor/tests/{id}', () => buildEditorTest(overrides));
  const app = await renderAsEditor('/editor/tests/test-1');
  await screen.findByText('Laws of Motion');
  return app;
}

beforeEach(setUpBuilders);

describe('A saved test', () => {
  it('is published by its switch', async () => {
    fakeApi.on('put', '/editor/tests/{id}/published', ({ body }) => buildEditorTest(body));
    await openTest();
    await setSwitch('Published', true);
    expect(await screen.findByText('Students can find this test')).toBeOnTheScreen();
  });

  it('is unpublished after a confirmation', async () => {
    fakeApi.on('put', '/editor/tests/{id}/published', ({ body }) => buildEditorTest(body));
    await openTest({ published: true });
    await setSwitch('Published', false);
    await pressControls('button', 'Unpublish');
    expect(await waitForBody('put', '/editor/tests/{id}/published')).toEqual({ published: false });
  });

  it('lists its draft questions when publishing is refused', async () => {
    fakeApi.fail('put', '/editor/tests/{id}/published', {
      status: 409,
      code: 'testHasDraftQuestions',
    });
    await openTest({ warnings: [{ questionId: 'single-2', code: 'draft' }] });
    await setSwitch('Published', true);
    expect(await screen.findByRole('button', { name: /Question 2/ })).toHaveTextContent(/power/);
  });

  it('publishes its draft questions from their list', async () => {
    const result = { changedCount: 1, hasMore: false, blockedCount: 0, blocked: [] };
    fakeApi.on('post', '/editor/questions/bulk', () => result);
    await openTest({ warnings: [{ questionId: 'single-2', code: 'draft' }] });
    await pressControls('button', '1 question still in draft', 'Publish 1 question');
    expect(await waitForBody('post', '/editor/questions/bulk')).toEqual({
      action: 'publish',
      questionIds: ['single-2'],
    });
  });

  it('keeps unsaved changes saveable after it is published', async () => {
    fakeApi.on('put', '/editor/tests/{id}/published', ({ body }) =>
      buildEditorTest({ ...body, version: 4 }),
    );
    await openTest();
    await pressControls('button', 'Title and series');
    await typeText('Title', 'My version');
    await pressControls('button', 'Close the builder', 'Keep for later');
    await setSwitch('Published', true);
    await screen.findByText('Students can find this test');
    await pressControls('button', 'You have unsaved changes', /^(Save changes|Publish)$/);
    expect(await waitForBody('put', '/editor/tests/{id}')).toMatchObject({
      title: 'My version',
      version: 4,
    });
  });

  it('says when its series hides it from students', async () => {
    await openTest({ published: true, isSeriesPublished: false });
    expect(screen.getByText('Students can’t see this test yet')).toBeOnTheScreen();
  });

  it('explains what attempts have locked, and does not offer those changes', async () => {
    await openTest({ isAttempted: true });
    expect(screen.getByText(/questions, order, marks and time are locked/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^(Questions|Time and sections|Delete test)$/ }),
    ).toBeNull();
  });

  it('opens its duplicate', async () => {
    fakeApi.on('post', '/editor/tests/{id}/duplicate', () => buildEditorTest({ id: 'copy-1' }));
    const app = await openTest({ isAttempted: true });
    await pressControls('button', 'Duplicate');
    await waitFor(() => expect(app.getPathname()).toBe('/editor/tests/copy-1'));
  });

  it('is deleted after a confirmation', async () => {
    fakeApi.on('delete', '/editor/tests/{id}', () => undefined);
    await openTest();
    await pressControls('button', 'Delete test', 'Yes, delete');
    expect(await screen.findByText('The test was deleted')).toBeOnTheScreen();
  });

  it('saves reordered questions with the version that was loaded', async () => {
    await openTest();
    await pressControls(
      'button',
      'Questions',
      /Physics · Single correct: 2 of 2/,
      'Move question 1 down',
    );
    await pressControls('button', 'Done', 'Continue', 'Continue', 'Save as draft');
    expect(await waitForBody('put', '/editor/tests/{id}')).toMatchObject({
      version: 3,
      published: false,
      sections: [{ questionIds: ['single-2', 'single-1'] }],
    });
  });

  it('moves a question to a typed position', async () => {
    await openTest();
    await pressControls('button', 'Questions', /Physics · Single correct: 2 of 2/, /unit of power/);
    await typeText('Move to position', '1');
    await pressControls('button', 'Move');
    expect(screen.getByRole('button', { name: /unit of power/ })).toHaveTextContent(/^1 · /);
  });

  it('refills a section without repeating the questions that the test has', async () => {
    fakeApi.stall('post', '/editor/test-builder/fill');
    await openTest();
    await pressControls('button', 'Questions', /Physics · Single correct: 2 of 2/, /unit of power/);
    await pressControls('button', 'Remove from this test', 'Fill 1', 'Add 1 question');
    expect(await waitForBody('post', '/editor/test-builder/fill')).toMatchObject({
      sections: [{ questionCount: 1 }],
      excludedQuestionIds: ['single-1'],
    });
  });

  it('saves the changes as a new test after a conflict', async () => {
    fakeApi.fail('put', '/editor/tests/{id}', { status: 409, code: 'versionConflict' });
    await openTest();
    await pressControls('button', 'Title and series');
    await typeText('Title', 'My version');
    await pressControls('button', 'Continue', 'Save as draft', 'Save as a new test');
    expect(await waitForBody('post', '/editor/tests')).toMatchObject({ title: 'My version' });
  });

  it('is previewed one question at a time, with the key on request', async () => {
    fakeApi.on('post', '/editor/test-builder/preview', () => ({
      questions: bankQuestions.map((question) => buildQuestionDetail(question)),
      glyphs: {},
    }));
    await openTest();
    await pressControls('button', 'Preview as a student', 'Next question');
    await screen.findByText('What is the unit of power?');
    expect(screen.queryByText('Correct answer')).toBeNull();
    await pressControls('button', 'Show answer');
    expect(screen.getByText('Correct answer')).toBeOnTheScreen();
  });

  it('says so when it no longer exists', async () => {
    fakeApi.fail('get', '/editor/tests/{id}', { status: 404, code: 'notFound' });
    await renderAsEditor('/editor/tests/test-1');
    expect(await screen.findByText(/may have been removed/)).toBeOnTheScreen();
  });
});
