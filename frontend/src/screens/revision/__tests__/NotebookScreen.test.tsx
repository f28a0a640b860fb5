import { fakeApi } from '@test/fakeApi';
import { buildHome, buildLastScore } from '@test/fixtures/home';
import { buildCard, buildRevisionSolution, buildRevisionSummary } from '@test/fixtures/revision';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

beforeEach(() => {
  fakeApi.on('get', '/revision/cards', () => ({ items: [buildCard()], nextCursor: null }));
  fakeApi.on('get', '/revision/summary', () => buildRevisionSummary());
  fakeApi.on('get', '/revision/topics', () => ({
    topics: [{ id: 'topic-1', name: 'Friction', subject: 'Physics' as const }],
  }));
});

async function expectLastQuery(expectedQuery: object): Promise<void> {
  await waitFor(() =>
    expect(fakeApi.getRequests('get', '/revision/cards').at(-1)?.query).toEqual(expectedQuery),
  );
}

describe('the notebook', () => {
  it("opens from Home's count of due mistakes", async () => {
    fakeApi.on('get', '/home', () =>
      buildHome({ lastScore: buildLastScore(), dueMistakeCount: 12 }),
    );
    await renderApp();
    fireEvent.press(await screen.findByRole('button', { name: 'Due for revision: 12 mistakes' }));
    expect(await screen.findByText('3 of 20 fixed')).toBeOnTheScreen();
  });

  it('shows on Home that the count of due mistakes has stopped', async () => {
    fakeApi.on('get', '/home', () =>
      buildHome({ lastScore: buildLastScore(), dueMistakeCount: 1000 }),
    );
    await renderApp();
    expect(await screen.findByText('999+ mistakes')).toBeOnTheScreen();
  });

  it('opens the solution of a card', async () => {
    fakeApi.on('get', '/revision/cards/{questionId}', () => buildRevisionSolution());
    await renderApp({ url: '/revision' });
    fireEvent.press(await screen.findByText('A block rests on a rough floor.'));
    expect(await screen.findByText('Friction balances the applied force.')).toBeOnTheScreen();
  });

  it('filters by bookmark within the topic that it was opened for', async () => {
    await renderApp({ url: '/revision?topicId=topic-1' });
    fireEvent.press(await screen.findByRole('radio', { name: 'Bookmarked' }));
    await expectLastQuery({ topicId: 'topic-1', isBookmarked: 'true' });
  });

  it('filters by cause', async () => {
    await renderApp({ url: '/revision' });
    fireEvent.press(await screen.findByRole('button', { name: 'Cause: Any cause' }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Misread' }));
    await expectLastQuery({ cause: 'misread' });
  });

  it('clears filters that match nothing', async () => {
    fakeApi.on('get', '/revision/cards', () => ({ items: [], nextCursor: null }));
    await renderApp({ url: '/revision?cause=guess&topicId=topic-1' });
    fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));
    expect(await screen.findByText('Nothing to revise yet')).toBeOnTheScreen();
  });

  it('offers no review when nothing is due', async () => {
    fakeApi.on('get', '/revision/summary', () =>
      buildRevisionSummary({ dueCount: 0, nextDueAt: '2027-01-13T10:00:00.000Z' }),
    );
    await renderApp({ url: '/revision' });
    await screen.findByText(/Next on 13 Jan/);
    expect(screen.queryByRole('button', { name: 'Revise' })).not.toBeOnTheScreen();
  });

  it('says how many questions are withheld', async () => {
    fakeApi.on('get', '/revision/summary', () => buildRevisionSummary({ reservedCount: 2 }));
    await renderApp({ url: '/revision' });
    expect(await screen.findByText('2 questions hidden for now')).toBeOnTheScreen();
  });
});
