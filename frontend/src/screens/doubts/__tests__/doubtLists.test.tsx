import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderEditorApp } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildReportedPost, buildThreadSummary } from '@test/fixtures/doubts';
import { renderApp } from '@test/renderApp';

const EMPTY_PAGE = { items: [], nextCursor: null };

describe('DoubtsScreen', () => {
  it('combines the subject and the filter in one request', async () => {
    fakeApi.on('get', '/doubts', ({ query }) =>
      query.subject === 'Physics' && query.filter === 'mine'
        ? { items: [buildThreadSummary()], nextCursor: null }
        : EMPTY_PAGE,
    );
    await renderApp({ url: '/doubts' });
    await screen.findByText('No doubts here yet');

    await pressControl('Physics', 'radio');
    fireEvent.press(screen.getByRole('tab', { name: 'Mine' }));

    expect(await screen.findByText('Friction on a slope')).toBeOnTheScreen();
  });
});

describe('QueueScreen', () => {
  it('takes a restored thread out of the queue', async () => {
    fakeApi.on('get', '/editor/doubts/reported', () => ({
      items: [buildReportedPost()],
      nextCursor: null,
    }));
    fakeApi.on('post', '/editor/doubts/posts/{id}/restore', () => {
      fakeApi.on('get', '/editor/doubts/reported', () => EMPTY_PAGE);
    });
    await renderEditorApp('/editor/doubts');

    await pressControl('Restore');
    await pressControl('Yes, restore');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('BlockedUsersScreen', () => {
  it('takes an unblocked user out of the list', async () => {
    fakeApi.on('get', '/doubts/blocks', () => ({
      items: [{ id: 'block-1', displayName: 'Kabir' }],
      nextCursor: null,
    }));
    fakeApi.on('delete', '/doubts/blocks/{id}', () => {
      fakeApi.on('get', '/doubts/blocks', () => EMPTY_PAGE);
    });
    await renderApp({ url: '/blocked-users' });

    await pressControl('Unblock Kabir');

    expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
  });
});
