import { act, screen } from '@testing-library/react-native';

import { PROGRESS_INTERVAL_MS } from '@/api/regrades';
import type { Schemas } from '@/api/types';
import { fillField, pressControl, renderEditorApp } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildRegrade } from '@test/fixtures/questionQuality';
import { buildQuestionDetail } from '@test/fixtures/questions';

const PREVIEW_PATH = '/editor/questions/{id}/regrades/preview';
const START_PATH = '/editor/questions/{id}/regrades';
const PREVIEW = { attemptCount: 50, testCount: 2, raisedCount: 24, loweredCount: 10 };
const NUMERIC: Partial<Schemas['QuestionDetail']> = {
  type: 'numeric',
  options: [],
  correctOptions: [],
  numericRanges: [{ min: 5, max: 5 }],
};

function serveQuestion(overrides: Partial<Schemas['QuestionDetail']>): void {
  fakeApi.on('get', '/editor/questions/{id}', () => buildQuestionDetail(overrides));
}

async function chooseKind(name: RegExp): Promise<void> {
  await renderEditorApp('/editor/questions/question-1/regrade');
  await pressControl(name, 'radio');
  await pressControl('Continue');
}

async function confirmRegrade(): Promise<Schemas['RegradeInput'] | undefined> {
  await screen.findByText('34 scores will change');
  await pressControl('Start regrade');
  await screen.findByText('Regrading…');
  return fakeApi.getRequests('post', START_PATH).at(-1)?.body;
}

beforeEach(() => {
  serveQuestion({});
  fakeApi.on('post', PREVIEW_PATH, () => PREVIEW);
  fakeApi.on('post', START_PATH, () => buildRegrade());
  fakeApi.on('get', '/editor/regrades/{id}', () => buildRegrade());
});

describe('choosing a regrade', () => {
  it('sends a new option as the key, with the version that was loaded', async () => {
    await chooseKind(/^Change the answer/);
    await pressControl(/^Option C/, 'radio');
    await pressControl('Continue');
    expect(await confirmRegrade()).toEqual({
      change: { kind: 'newKey', correctOptions: [2], numericRanges: [] },
      version: 1,
    });
  });

  it('sends several accepted options', async () => {
    await chooseKind(/^Accept several options/);
    await pressControl(/^Option C/, 'checkbox');
    await pressControl(/^Option B/, 'checkbox');
    await pressControl('Continue');
    expect((await confirmRegrade())?.change).toEqual({ kind: 'acceptedOptions', options: [1, 2] });
  });

  it('sends a numeric range', async () => {
    serveQuestion(NUMERIC);
    await chooseKind(/^Change the answer/);
    await fillField('Answer', '2.4');
    await fillField('Answer up to', '2.5');
    await pressControl('Continue');
    expect((await confirmRegrade())?.change).toMatchObject({
      numericRanges: [{ min: 2.4, max: 2.5 }],
    });
  });

  it('asks for two accepted options', async () => {
    await chooseKind(/^Accept several options/);
    await pressControl(/^Option C/, 'checkbox');
    await pressControl('Continue');
    expect(await screen.findByText('Choose at least two options.')).toBeOnTheScreen();
  });

  it('asks for a numeric answer', async () => {
    serveQuestion(NUMERIC);
    await chooseKind(/^Change the answer/);
    await pressControl('Continue');
    expect(await screen.findByText('Enter the correct answer.')).toBeOnTheScreen();
  });
});

describe('reviewing a regrade', () => {
  it('shows how many scores rise and fall before anything is sent', async () => {
    await chooseKind(/^Drop the question/);
    expect(await screen.findByLabelText('Go up: 24')).toBeOnTheScreen();
    expect(screen.getByLabelText('Go down: 10')).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', START_PATH)).toEqual([]);
  });

  it('cannot start before the preview has arrived', async () => {
    fakeApi.stall('post', PREVIEW_PATH);
    await chooseKind(/^Drop the question/);
    expect(await screen.findByRole('button', { name: 'Start regrade' })).toBeDisabled();
  });

  it('says when the marking would stay the same', async () => {
    fakeApi.fail('post', PREVIEW_PATH, { status: 409, code: 'keyUnchanged' });
    await chooseKind(/^Drop the question/);
    expect(await screen.findByText(/how the question is marked already/)).toBeOnTheScreen();
  });

  it('starts from the current version after another editor’s change', async () => {
    await chooseKind(/^Drop the question/);
    await screen.findByText('34 scores will change');
    serveQuestion({ version: 2 });
    fakeApi.fail('post', START_PATH, { status: 409, code: 'versionConflict' });
    await pressControl('Start regrade');
    await screen.findByText(/Another editor just changed this question/);

    fakeApi.on('post', START_PATH, () => buildRegrade());

    expect((await confirmRegrade())?.version).toBe(2);
  });
});

describe('the progress of a regrade', () => {
  it('updates until the regrade completes', async () => {
    await renderEditorApp('/editor/regrades/regrade-1');
    await screen.findByLabelText('Attempts checked: 10 of 50');
    fakeApi.on('get', '/editor/regrades/{id}', () =>
      buildRegrade({ status: 'completed', processedCount: 50 }),
    );

    await act(() => jest.advanceTimersByTimeAsync(PROGRESS_INTERVAL_MS));

    expect(await screen.findByText('Regrade complete')).toBeOnTheScreen();
  });

  it('explains a delay', async () => {
    fakeApi.on('get', '/editor/regrades/{id}', () => buildRegrade({ status: 'delayed' }));
    await renderEditorApp('/editor/regrades/regrade-1');
    expect(await screen.findByText('This is taking longer than usual')).toBeOnTheScreen();
  });
});
