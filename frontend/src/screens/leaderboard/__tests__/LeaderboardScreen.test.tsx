import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildHome } from '@test/fixtures/home';
import {
  buildEntry,
  buildFriendship,
  buildFriendshipPage,
  buildLeaderboard,
} from '@test/fixtures/people';
import { buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';
import { renderWithProviders } from '@test/renderWithProviders';
import { signInAs } from '@test/session';

import { LeaderboardRow } from '../LeaderboardRow';

const TEST_URL = '/leaderboard?testId=test-1&exam=neet';

const leaders = [
  buildEntry(1, 'Meera', 290),
  buildEntry(2, 'Kabir', 281),
  buildEntry(2, 'Tanvi', 281),
  buildEntry(4, 'Rohan', 271),
];
const friends = [buildEntry(1, 'Kabir', 281), buildEntry(2, 'Asha', 187)];

beforeEach(() => {
  fakeApi.on('get', '/friends', () => buildFriendshipPage([]));
  fakeApi.on('get', '/leaderboard', ({ query }) =>
    query.scope === 'friends'
      ? buildLeaderboard(friends)
      : buildLeaderboard(leaders, { entryCount: 3842, ownEntry: buildEntry(214, 'Asha', 187) }),
  );
});

describe('Leaderboard', () => {
  it('shows each entry once, with shared ranks', async () => {
    await renderApp({ url: TEST_URL });

    expect(await screen.findByLabelText('Rank 2, Kabir, score 281')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rank 2, Tanvi, score 281')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rank 4, Rohan, score 271')).toBeOnTheScreen();
  });

  it('pins the own row, which is on no loaded page', async () => {
    await renderApp({ url: TEST_URL });

    expect(await screen.findByLabelText('Your position: Rank 214, You, score 187')).toBeVisible();
  });

  it('says when the user has no ranked attempt', async () => {
    fakeApi.on('get', '/leaderboard', () => buildLeaderboard(leaders));
    await renderApp({ url: TEST_URL });

    expect(await screen.findByText('You have no ranked attempt at this test.')).toBeVisible();
  });

  it('lists a second page below the first, without a second podium', async () => {
    fakeApi.on('get', '/leaderboard', ({ query }) =>
      query.cursor
        ? buildLeaderboard([buildEntry(5, 'Nisha', 265)])
        : buildLeaderboard(leaders, { nextCursor: 'page-2' }),
    );
    await renderApp({ url: TEST_URL });

    expect(await screen.findByLabelText('Rank 5, Nisha, score 265')).toBeOnTheScreen();
  });

  it('replaces strangers with friends on the Friends toggle', async () => {
    await renderApp({ url: TEST_URL });

    fireEvent.press(await screen.findByText('Friends'));

    expect(await screen.findByLabelText('Rank 1, Kabir, score 281')).toBeOnTheScreen();
    expect(screen.queryByText('Meera')).toBeNull();
  });

  it('offers to add a friend to a student who is alone among friends', async () => {
    fakeApi.on('get', '/leaderboard', () => buildLeaderboard([buildEntry(1, 'Asha', 187)]));
    await renderApp({ url: TEST_URL });

    fireEvent.press(await screen.findByText('Friends'));

    expect(await screen.findByText('No friends here yet')).toBeOnTheScreen();
  });

  it('points to waiting friend requests', async () => {
    fakeApi.on('get', '/friends', () => buildFriendshipPage([buildFriendship('received')]));
    await renderApp({ url: TEST_URL });

    fireEvent.press(await screen.findByText('Friends'));
    fireEvent.press(await screen.findByText('1 friend request'));

    expect(await screen.findByRole('button', { name: 'Accept Kabir' })).toBeOnTheScreen();
  });

  it("opens the weekly leaderboard on the test's exam", async () => {
    await renderApp({ url: TEST_URL });
    fakeApi.on('get', '/leaderboard', () => buildLeaderboard([], { test: null }));

    fireEvent.press(await screen.findByRole('tab', { name: /week/i }));

    expect(await screen.findByText('No scores this week yet')).toBeOnTheScreen();
    expect(fakeApi.getRequests('get', '/leaderboard').at(-1)?.query).toMatchObject({
      exam: 'neet',
      week: 'current',
    });
  });

  it('loads on Retry after a failure', async () => {
    fakeApi.fail('get', '/leaderboard', { status: 400, code: 'validationFailed' });
    await renderApp({ url: '/leaderboard' });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    fakeApi.on('get', '/leaderboard', () => buildLeaderboard(leaders));

    fireEvent.press(retryButton);

    expect(await screen.findByText('Meera')).toBeOnTheScreen();
  });

  it('gives an editor no friend controls', async () => {
    await renderApp({ url: TEST_URL, user: buildUser({ role: 'editor' }) });
    await screen.findByText('Meera');

    expect(screen.queryByText('Friends')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Add a friend' })).toBeNull();
  });
});

describe("Home's Ranks link", () => {
  it("opens the weekly leaderboard of the student's target exam before any test", async () => {
    fakeApi.on('get', '/home', () => buildHome({ lastScore: null }));
    await renderApp({ user: buildUser({ targetExam: 'mhtCet' }) });

    fireEvent.press(await screen.findByRole('link', { name: 'Ranks' }));

    expect(await screen.findByRole('button', { name: 'Exam: MHT CET' })).toBeOnTheScreen();
  });
});

describe('the Leaderboard row', () => {
  it('shows the rank among friends', async () => {
    await signInAs(buildUser());

    renderWithProviders(<LeaderboardRow testId="test-1" exam="jeeMain" />);

    expect(await screen.findByText('2nd among friends')).toBeOnTheScreen();
  });
});
