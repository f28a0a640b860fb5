import { fillField, pressControl, renderEditorApp } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildNcertReport, buildNcertSource } from '@test/fixtures/ncert';
import { screen } from '@testing-library/react-native';

import { solutionDraftStore } from '../solutionValues';

const SOURCE_PATH = '/editor/ncert/solutions/{id}';

async function editSolution(): Promise<void> {
  await renderEditorApp('/editor/ncert/first');
  await fillField('Solution', 'Mine');
}

beforeEach(() => {
  solutionDraftStore.setState({ entries: {} });
  fakeApi.on('get', SOURCE_PATH, () => buildNcertSource());
});

describe('the solution editor', () => {
  it('names an empty field', async () => {
    await renderEditorApp('/editor/ncert/new');
    await pressControl('Save solution');

    expect(await screen.findByText('Enter the chapter.')).toBeOnTheScreen();
  });

  it('keeps the text after a failed save', async () => {
    await editSolution();
    fakeApi.setOffline(true);
    await pressControl('Save solution');
    await screen.findByText('Not saved');

    expect(screen.getByLabelText('Solution')).toHaveDisplayValue('Mine');
  });

  it('replaces another editor’s version only after showing it', async () => {
    await editSolution();
    fakeApi.on('get', SOURCE_PATH, () => buildNcertSource({ version: 2, body: 'Theirs' }));
    fakeApi.fail('put', SOURCE_PATH, { status: 409, code: 'versionConflict' });
    await pressControl('Save solution');
    await screen.findByText('Theirs');
    fakeApi.on('put', SOURCE_PATH, () => buildNcertSource({ version: 3 }));
    await pressControl('Replace it with mine');
    await screen.findByText('Solution saved');

    expect(fakeApi.getRequests('put', SOURCE_PATH)).toMatchObject([
      { body: { version: 1 } },
      { body: { version: 2, body: 'Mine' } },
    ]);
  });

  it('saves the text as new after another editor deleted the solution', async () => {
    fakeApi.fail('put', SOURCE_PATH, { status: 404, code: 'notFound' });
    fakeApi.on('post', '/editor/ncert/solutions', () => buildNcertSource({ id: 'second' }));
    await editSolution();
    await pressControl('Save solution');
    await pressControl('Save as new');
    await screen.findByText('Solution saved');

    expect(fakeApi.getRequests('post', '/editor/ncert/solutions')).toMatchObject([
      { body: { body: 'Mine' } },
    ]);
  });

  it('deletes a solution after a confirmation', async () => {
    fakeApi.on('delete', SOURCE_PATH, () => undefined);
    await renderEditorApp('/editor/ncert/first');
    await pressControl('Delete solution');
    await pressControl('Yes, delete');

    expect(await screen.findByText('The solution was deleted')).toBeOnTheScreen();
  });
});

describe('the import', () => {
  it('lists a rejected row before anything is added', async () => {
    const rejection = {
      rowNumber: 7,
      column: 'exercise',
      code: 'numberCell',
      value: '1.1',
      detail: '',
    } as const;
    fakeApi.on('post', '/editor/ncert/imports/preview', () =>
      buildNcertReport({ rejectedCount: 1, rejections: [rejection] }),
    );
    await renderEditorApp('/editor/ncert/import');
    await pressControl('Choose a file');

    expect(await screen.findByText('Row 7')).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/editor/ncert/imports')).toEqual([]);
  });

  it('reports what it added', async () => {
    fakeApi.on('post', '/editor/ncert/imports/preview', () => buildNcertReport());
    fakeApi.on('post', '/editor/ncert/imports', () => buildNcertReport());
    await renderEditorApp('/editor/ncert/import');
    await pressControl('Choose a file');
    await pressControl('Import 2 solutions');

    expect(await screen.findByLabelText('Added: 2')).toBeOnTheScreen();
  });
});
