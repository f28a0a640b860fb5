import { fakeApi } from '@test/fakeApi';
import { buildImportPreview, buildQuestionImport } from '@test/fixtures/questionImports';
import { buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { QuestionImport } from '@/api/questionImports';
import { getServices } from '@/services';

async function openImports(items: QuestionImport[] = []): Promise<void> {
  fakeApi.on('get', '/editor/question-imports', () => ({ items, nextCursor: null }));
  fakeApi.on('post', '/editor/question-imports', () => buildQuestionImport());
  fakeApi.on('get', '/editor/question-imports/{id}', () => buildQuestionImport());
  fakeApi.on('get', '/editor/question-imports/{id}/preview', () => buildImportPreview());
  await renderApp({ url: '/editor/imports', user: buildUser({ role: 'editor' }) });
  await screen.findByText(items[0]?.fileName ?? 'No imports yet');
}

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Makes the upload report `progress` and then wait until it is aborted. */
function stallUpload(progress: number): void {
  jest.spyOn(getServices().documentTransfer, 'uploadDocument').mockImplementation(
    (_document, { onProgress, signal }) =>
      new Promise((_resolve, reject) => {
        onProgress(progress);
        signal.addEventListener('abort', () => reject(new Error('aborted')));
      }),
  );
}

describe('uploading a file', () => {
  it('opens its preview', async () => {
    await openImports();
    await pressButton('Choose a file');
    expect(await screen.findByRole('button', { name: 'Import 7 drafts' })).toBeOnTheScreen();
  });

  it('shows the progress', async () => {
    await openImports();
    stallUpload(0.42);
    await pressButton('Choose a file');
    expect(await screen.findByText('Uploading 42%')).toBeOnTheScreen();
  });

  it('can be cancelled without an error', async () => {
    await openImports();
    stallUpload(0.42);
    await pressButton('Choose a file');
    await pressButton('Cancel');
    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('times out after a minute without progress', async () => {
    await openImports();
    stallUpload(0.42);
    await pressButton('Choose a file');
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  });

  it('retries the same file after a lost connection', async () => {
    await openImports();
    fakeApi.setOffline(true);
    await pressButton('Choose a file');
    const retryLink = await screen.findByText('Retry');
    fakeApi.setOffline(false);
    fireEvent.press(retryLink);
    expect(await screen.findByRole('button', { name: 'Import 7 drafts' })).toBeOnTheScreen();
  });

  it('names the columns that the file lacks', async () => {
    await openImports();
    const errors = [{ field: 'answer', code: 'missingColumns', message: 'technical detail' }];
    fakeApi.fail('post', '/editor/question-imports', {
      status: 400,
      code: 'missingColumns',
      errors,
    });
    await pressButton('Choose a file');
    expect(await screen.findByText(/columns are missing: answer\./)).toBeOnTheScreen();
  });

  it('refuses a file past the limit without sending it', async () => {
    await openImports();
    const document = { name: 'huge.zip', uri: 'file:///huge', sizeBytes: 300_000_000 };
    jest.spyOn(getServices().documentTransfer, 'pickDocument').mockResolvedValue(document);
    await pressButton('Choose a file');
    expect(await screen.findByText(/limit is 200 MB/)).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/editor/question-imports')).toEqual([]);
  });
});

it('lists recent imports with their outcome', async () => {
  await openImports([buildQuestionImport({ status: 'completed', pendingCount: 0, draftCount: 7 })]);
  expect(screen.getByText(/7 added · 1 to fix/)).toBeOnTheScreen();
});

it('saves the template', async () => {
  await openImports();
  const saveDownload = jest.spyOn(getServices().documentTransfer, 'saveDownload');
  await pressButton('Template');
  expect(saveDownload.mock.calls[0]?.[1].url).toMatch(/\/editor\/question-files\/template$/);
});
