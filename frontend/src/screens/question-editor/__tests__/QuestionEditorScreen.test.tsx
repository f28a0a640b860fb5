import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { fillField, pressControl, renderEditorApp } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildQuestionDetail } from '@test/fixtures/questions';

import { useQuestionDraftStore } from '../questionDraftStore';

const PATH = '/editor/questions/{id}';
const USED_QUESTION = { testCount: 1, tests: [{ id: 'test-1', title: 'Mock 1', published: true }] };

async function openQuestion(overrides: Partial<Schemas['QuestionDetail']> = {}): Promise<void> {
  fakeApi.on('get', PATH, () => buildQuestionDetail(overrides));
  fakeApi.on('put', PATH, () => buildQuestionDetail(overrides));
  await renderEditorApp('/editor/questions/question-1');
  await screen.findByLabelText('Question');
}

/** Saves "My wording" after another editor has saved `remoteChanges` as version 2. */
async function causeConflict(remoteChanges: Partial<Schemas['QuestionDetail']>): Promise<void> {
  await openQuestion();
  await fillField('Question', 'My wording');
  fakeApi.on('get', PATH, () => buildQuestionDetail({ ...remoteChanges, version: 2 }));
  fakeApi.fail('put', PATH, { status: 409, code: 'versionConflict' });
  await pressControl('Save');
  await screen.findByText('Another editor saved this question');
}

async function expectLastUpdate(expected: Partial<Schemas['QuestionUpdate']>): Promise<void> {
  await waitFor(() =>
    expect(fakeApi.getRequests('put', PATH).at(-1)?.body).toMatchObject(expected),
  );
}

beforeEach(() => useQuestionDraftStore.setState({ draftsByUserId: {} }));

describe('a saved question', () => {
  it('is saved against the version that was edited', async () => {
    await openQuestion({ version: 7 });
    await fillField('Explanation', 'Clearer working.');

    await pressControl('Save');

    await expectLastUpdate({ explanation: 'Clearer working.', version: 7 });
  });

  it('has a fixed answer once it is attempted', async () => {
    await openQuestion({ ...USED_QUESTION, isAttempted: true });

    expect(screen.getByText('Students have attempted this')).toBeOnTheScreen();
    expect(screen.getByLabelText('Option B is correct')).toBeDisabled();
    expect(screen.queryByLabelText('Option A is correct')).toBeNull();
  });

  it('shows the override that a regrade set', async () => {
    await openQuestion({ gradingOverride: { kind: 'acceptedOptions', options: [1, 3] } });

    expect(screen.getByText('Accepted: B or D')).toBeOnTheScreen();
  });

  it('says why reordered options are refused', async () => {
    await openQuestion({ ...USED_QUESTION, isAttempted: true });
    fakeApi.fail('put', PATH, { status: 409, code: 'optionsReordered' });

    await pressControl('Save');

    expect(await screen.findByText(/its options must keep their order/)).toBeOnTheScreen();
  });

  it('cannot be deleted while a test uses it', async () => {
    await openQuestion(USED_QUESTION);

    expect(screen.getByText('Mock 1')).toBeOnTheScreen();
    expect(screen.queryByText('Delete question')).toBeNull();
  });

  it('opens a test that uses it', async () => {
    fakeApi.on('get', PATH, () => buildQuestionDetail(USED_QUESTION));
    const app = await renderEditorApp('/editor/questions/question-1');

    await pressControl(/Mock 1/);

    expect(app.getPathname()).toBe('/editor/tests/test-1');
  });

  it('is deleted after a confirmation', async () => {
    await openQuestion();
    fakeApi.on('delete', PATH, () => undefined);

    await pressControl('Delete question');
    await pressControl('Yes, delete');

    await waitFor(() => expect(fakeApi.getRequests('delete', PATH)).toHaveLength(1));
  });

  it('keeps the typed text when another editor deletes it', async () => {
    await openQuestion();
    await fillField('Question', 'My wording');
    fakeApi.fail('get', PATH, { status: 404, code: 'notFound' });
    fakeApi.fail('put', PATH, { status: 404, code: 'notFound' });

    await pressControl('Save');

    expect(await screen.findByText('Another editor deleted this question')).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('My wording');
  });
});

describe('a conflict between two editors', () => {
  it('keeps the changes of both when they are in different fields', async () => {
    await causeConflict({ explanation: 'Their working' });

    await pressControl('Combine and review');
    await pressControl('Save');

    await expectLastUpdate({ text: 'My wording', explanation: 'Their working', version: 2 });
  });

  it('requires a choice for a field that both changed', async () => {
    await causeConflict({ text: 'Their wording' });

    expect(screen.getByRole('button', { name: 'Combine and review' })).toBeDisabled();
  });

  it.each([
    [/Yours/, 'My wording'],
    [/Theirs/, 'Their wording'],
  ])('applies the choice %s', async (choice, expectedText) => {
    await causeConflict({ text: 'Their wording' });

    await pressControl(choice, 'radio');
    await pressControl('Combine and review');

    expect(screen.getByDisplayValue(expectedText)).toBeOnTheScreen();
  });

  it('can end with both versions in the bank', async () => {
    fakeApi.on('post', '/editor/questions', () => buildQuestionDetail({ id: 'question-2' }));
    await causeConflict({ text: 'Their wording' });

    await pressControl('Save mine as a new draft');

    await waitFor(() =>
      expect(fakeApi.getRequests('post', '/editor/questions')).toMatchObject([
        { body: { text: 'My wording', status: 'draft' } },
      ]),
    );
  });
});
