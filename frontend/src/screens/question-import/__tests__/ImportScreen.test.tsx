import { fakeApi } from '@test/fakeApi';
import {
  buildImportPreview,
  buildQuestionImport,
  buildRejection,
} from '@test/fixtures/questionImports';
import { buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { QuestionImport } from '@/api/questionImports';

const IMPORT_PATH = '/editor/question-imports/{id}';
const START_PATH = '/editor/question-imports/{id}/start';
const RUNNING: Partial<QuestionImport> = { status: 'running', pendingCount: 4, publishedCount: 3 };

async function openImport(overrides: Partial<QuestionImport> = {}): Promise<void> {
  let questionImport = buildQuestionImport(overrides);
  fakeApi.on('get', IMPORT_PATH, () => questionImport);
  fakeApi.on('post', START_PATH, () => (questionImport = buildQuestionImport(RUNNING)));
  fakeApi.on('get', '/editor/question-imports/{id}/preview', () =>
    buildImportPreview({ draftOnlyCount: 2 }),
  );
  fakeApi.on('get', '/editor/question-imports/{id}/rejections', () => ({
    items: [buildRejection()],
    nextCursor: null,
  }));
  await renderApp({ url: '/editor/imports/import-1', user: buildUser({ role: 'editor' }) });
  await screen.findByText(/bank\.csv/);
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function turnOn(name: string): void {
  fireEvent(screen.getByLabelText(name), 'valueChange', true);
}

describe('the preview', () => {
  it('shows the counts, ignored columns and new topics', async () => {
    await openImport();
    expect(screen.getByLabelText('Duplicates: 2')).toBeOnTheScreen();
    expect(await screen.findByText('Author')).toBeOnTheScreen();
    expect(screen.getByText('Lenses')).toBeOnTheScreen();
  });

  it('marks the key of a sample question', async () => {
    await openImport();
    fireEvent.press(screen.getByRole('tab', { name: 'Samples' }));
    expect(await screen.findByLabelText('Option B: Concave. Correct answer')).toBeOnTheScreen();
  });

  it('explains a rejected row in the words of an editor', async () => {
    await openImport();
    fireEvent.press(screen.getByRole('tab', { name: 'To fix (1)' }));
    expect(await screen.findByText(/turned this into a date/)).toBeOnTheScreen();
    expect(screen.getByText('Row 5')).toBeOnTheScreen();
  });

  it('warns of rows that cannot be published', async () => {
    await openImport();
    turnOn('Publish');
    expect(await screen.findByText('2 questions will stay unpublished')).toBeOnTheScreen();
  });

  it('starts the import with the chosen options', async () => {
    await openImport();
    turnOn('Publish');
    turnOn('Open for practice');
    pressButton('Import and publish');
    await screen.findByLabelText('60% done');
    expect(fakeApi.getRequests('post', START_PATH)).toMatchObject([
      { body: { publish: true, openForPractice: true } },
    ]);
  });

  it('shows a failure to start', async () => {
    await openImport();
    fakeApi.setOffline(true);
    pressButton('Import 7 drafts');
    expect(await screen.findByText('Couldn’t start')).toBeOnTheScreen();
  });

  it('offers no import for a file with nothing new', async () => {
    await openImport({ pendingCount: 0, duplicateCount: 9 });
    expect(screen.getByText('Nothing new in this file')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });

  it('discards the file after a confirmation', async () => {
    fakeApi.on('delete', IMPORT_PATH, () => undefined);
    fakeApi.on('get', '/editor/question-imports', () => ({ items: [], nextCursor: null }));
    await openImport();
    pressButton('Discard this file');
    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
    expect(await screen.findByText('No imports yet')).toBeOnTheScreen();
  });
});

describe('a started import', () => {
  it('turns into its report when it finishes', async () => {
    await openImport(RUNNING);
    fakeApi.on('get', IMPORT_PATH, () =>
      buildQuestionImport({ status: 'completed', pendingCount: 0, publishedCount: 7 }),
    );
    expect(await screen.findByText('Row 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Published: 7')).toBeOnTheScreen();
  });

  it('continues with its options after a failure', async () => {
    await openImport({ status: 'failed', publish: true });
    pressButton('Continue import');
    await screen.findByText('Importing');
    expect(fakeApi.getRequests('post', START_PATH)).toMatchObject([{ body: { publish: true } }]);
  });
});
