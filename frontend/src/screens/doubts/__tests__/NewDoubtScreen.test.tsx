import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { fakePhotoLibrary } from '@test/fakePhotoLibrary';
import { buildPost, buildThread, buildThreadSummary } from '@test/fixtures/doubts';
import { buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';

const BODY = 'Why does it point up the slope?';
let userCount = 0;

async function fillForm(body: string = BODY, query: string = ''): Promise<void> {
  // Drafts are kept per account, so each test uses its own.
  userCount += 1;
  await renderApp({
    url: `/doubts/new?subject=Physics${query}`,
    user: buildUser({ id: `user-${userCount}` }),
  });
  await fillField('Title', 'Friction');
  await fillField('Details', body);
}

async function postSuccessfully(): Promise<void> {
  fakeApi.on('post', '/doubts', () => undefined);
  await pressControl('Post doubt');
  await screen.findByText('Physics doubt');
}

function listPostedBodies() {
  return fakeApi.getRequests('post', '/doubts').map(({ body }) => body);
}

beforeEach(() => {
  fakeApi.on('get', '/doubts/{id}', () => buildThread());
  fakeApi.on('get', '/doubts/{id}/replies', () => ({ items: [], nextCursor: null, glyphs: {} }));
});

describe('NewDoubtScreen', () => {
  it('rejects a body of 9 characters without a request', async () => {
    await fillForm('Why this?');

    await pressControl('Post doubt');

    expect(await screen.findByText('Write at least 10 characters.')).toBeOnTheScreen();
    expect(screen.getByText('9 / 2,000')).toBeOnTheScreen();
    expect(listPostedBodies()).toEqual([]);
  });

  it('keeps the draft after a failure and retries with the same id', async () => {
    fakeApi.fail('post', '/doubts', { status: 500, code: 'internalError' });
    await fillForm();
    await pressControl('Post doubt');
    await screen.findByText('Couldn’t post. Your draft is saved.');

    await postSuccessfully();

    const [first, second] = listPostedBodies();
    expect(first).toMatchObject({ id: expect.any(String), body: BODY });
    expect(second).toEqual(first);
  });

  it('posts the text after the photo permission is refused', async () => {
    fakePhotoLibrary.pickPhoto.mockResolvedValueOnce({ status: 'denied' });
    await fillForm();
    await pressControl('Add a photo');
    await screen.findByText('Photo access is off');

    await postSuccessfully();

    expect(listPostedBodies()).toEqual([
      { id: expect.any(String), subject: 'Physics', title: 'Friction', body: BODY },
    ]);
  });

  it('posts an attached photo by its id', async () => {
    fakeApi.on('post', '/uploads', () => ({
      id: 'image-1',
      url: '/uploads/image-1',
      width: 40,
      height: 20,
    }));
    await fillForm();
    await pressControl('Add a photo');
    await screen.findByText('Remove');

    await postSuccessfully();

    expect(listPostedBodies()).toMatchObject([{ imageId: 'image-1' }]);
  });

  it('shows the threads on a linked question and posts only its id', async () => {
    const text = buildPost('A block rests on a slope.').body;
    fakeApi.on('get', '/doubts/questions/{id}', () => ({
      id: 'question-1',
      text,
      options: [],
      glyphs: {},
    }));
    fakeApi.on('get', '/doubts', () => ({ items: [buildThreadSummary()], nextCursor: null }));
    await fillForm(BODY, '&questionId=question-1');
    await screen.findByText('Already asked');

    await postSuccessfully();

    expect(listPostedBodies()).toMatchObject([{ questionId: 'question-1', body: BODY }]);
  });
});
