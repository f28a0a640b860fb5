import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { fillField, pressControl } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildPost, buildThread } from '@test/fixtures/doubts';
import { renderApp } from '@test/renderApp';

const reply = buildPost('It opposes the sliding.', {
  id: 'reply-1',
  authorName: 'Meera',
  isByEditor: true,
});
const ownPost = buildPost('Why does it point up?', { isOwn: true });

async function renderThread(overrides: Partial<Schemas['DoubtThread']> = {}): Promise<void> {
  fakeApi.on('get', '/doubts/{id}', () => buildThread(overrides));
  fakeApi.on('get', '/doubts/{id}/replies', () => ({
    items: [reply],
    nextCursor: null,
    glyphs: {},
  }));
  await renderApp({ url: '/doubts/thread-1' });
  await screen.findByText('It opposes the sliding.');
}

describe('ThreadScreen', () => {
  it("marks an editor's reply and offers no accept button to a reader", async () => {
    await renderThread();

    expect(screen.getByText('Editor')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept answer' })).toBeNull();
  });

  it('shows the reply that the author accepts as the accepted answer', async () => {
    await renderThread({ openingPost: ownPost });
    fakeApi.on('put', '/doubts/{id}/accepted-reply', () => undefined);
    fakeApi.on('get', '/doubts/{id}', () =>
      buildThread({ openingPost: ownPost, acceptedReply: reply }),
    );

    await pressControl('Accept answer');

    expect(await screen.findByText('Accepted answer')).toBeOnTheScreen();
    expect(screen.getAllByText('It opposes the sliding.')).toHaveLength(1);
  });

  it('keeps a failed reply and retries with the same id', async () => {
    await renderThread();
    fakeApi.fail('post', '/doubts/{id}/replies', { status: 500, code: 'internalError' });
    await fillField('Your reply', 'Draw the forces first.');
    await pressControl('Post reply');
    await screen.findByText(/Something went wrong/);

    fakeApi.on('post', '/doubts/{id}/replies', () => undefined);
    await pressControl('Post reply');

    await screen.findByText('Reply posted');
    const [first, second] = fakeApi.getRequests('post', '/doubts/{id}/replies');
    expect(second?.body).toEqual(first?.body);
  });

  it('reports a post with the chosen reason', async () => {
    await renderThread();
    fakeApi.on('post', '/doubts/posts/{id}/reports', () => undefined);

    await pressControl('Options for the post by Kabir');
    await pressControl('Report');
    await pressControl('Spam or selling', 'radio');
    await pressControl('Send report');

    await screen.findByText('Reported. Thank you.');
    expect(fakeApi.getRequests('post', '/doubts/posts/{id}/reports')).toMatchObject([
      { params: { id: 'thread-1' }, body: { reason: 'spam' } },
    ]);
  });

  it('shows a failed deletion in its drawer', async () => {
    await renderThread({ openingPost: ownPost });
    fakeApi.fail('delete', '/doubts/posts/{id}', { status: 500, code: 'internalError' });

    await pressControl('Options for the post by You');
    await pressControl('Delete');
    await pressControl('Yes, delete');

    expect(await screen.findByText('That did not go through')).toBeOnTheScreen();
  });

  it('explains a withheld linked question', async () => {
    await renderThread({ hasLinkedQuestion: true });

    expect(
      screen.getByText('You can see it after you submit a test that has it.'),
    ).toBeOnTheScreen();
  });

  it('tells the author of a hidden thread and takes no reply', async () => {
    await renderThread({ openingPost: { ...ownPost, isHidden: true } });

    expect(screen.getByText('Hidden after reports')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your reply')).toBeNull();
  });
});
