import { fakeApi } from '@test/fakeApi';
import { buildSeries } from '@test/fixtures/series';
import { buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invalidatePaths } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

function serveSeries(...items: Schemas['SeriesSummary'][]): void {
  fakeApi.on('get', '/series', () => ({ items, nextCursor: null }));
}

async function openCatalog(url: string = '/series'): Promise<void> {
  await renderApp({ url, user: buildUser({ targetExam: 'neet' }) });
}

async function expectLastQuery(expectedQuery: Record<string, string>): Promise<void> {
  await waitFor(() =>
    expect(fakeApi.getRequests('get', '/series').at(-1)?.query).toEqual(expectedQuery),
  );
}

describe('a series card', () => {
  it('shows the test count, the price and the difficulty mix', async () => {
    serveSeries(buildSeries());
    await openCatalog();
    expect(await screen.findByText('Chapter · 24 tests')).toBeOnTheScreen();
    expect(screen.getByText('Free')).toBeOnTheScreen();
    expect(screen.getByText('40% simple · 45% intermediate · 15% difficult')).toBeOnTheScreen();
  });

  it('shows a paid series as locked, with its price', async () => {
    serveSeries(buildSeries({ priceInr: 1499, isLocked: true }));
    await openCatalog();
    expect(await screen.findByText('₹1,499')).toBeOnTheScreen();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  it('shows a bought series as owned, with its progress', async () => {
    serveSeries(buildSeries({ priceInr: 1499, isOwned: true, completedCount: 3 }));
    await openCatalog();
    expect(await screen.findByText('Owned')).toBeOnTheScreen();
    expect(screen.getByText('3 of 24 done')).toBeOnTheScreen();
  });

  it('opens the series', async () => {
    serveSeries(buildSeries());
    fakeApi.on('get', '/series/{id}', () => buildSeries());
    await openCatalog();
    fireEvent.press(await screen.findByText('Mechanics, by chapter'));
    expect(await screen.findByLabelText('Questions: 480')).toBeOnTheScreen();
  });
});

describe('the catalogue filters', () => {
  beforeEach(() => serveSeries(buildSeries()));

  it('start at the target exam', async () => {
    await openCatalog();
    await expectLastQuery({ exam: 'neet' });
  });

  it('follow the route parameters', async () => {
    await openCatalog('/series?exam=mhtCet&kind=mock');
    await expectLastQuery({ exam: 'mhtCet', kind: 'mock' });
  });

  it('ignore unknown route parameters', async () => {
    await openCatalog('/series?exam=constructor&kind=quiz');
    await expectLastQuery({ exam: 'neet' });
  });

  it('request the exam chosen in the picker', async () => {
    await openCatalog();
    fireEvent.press(screen.getByRole('button', { name: 'Exam: NEET' }));
    fireEvent.press(screen.getByRole('radio', { name: 'JEE Advanced' }));
    await expectLastQuery({ exam: 'jeeAdvanced' });
  });

  it('request the kind of the pressed chip', async () => {
    await openCatalog();
    fireEvent.press(screen.getByRole('radio', { name: 'Previous year' }));
    await expectLastQuery({ exam: 'neet', kind: 'previousYear' });
  });

  it('request the typed search', async () => {
    await openCatalog();
    fireEvent.changeText(screen.getByPlaceholderText('Search series and tests'), 'optics');
    await expectLastQuery({ exam: 'neet', search: 'optics' });
  });
});

describe('the catalogue list', () => {
  it('offers every series when the filters match none', async () => {
    serveSeries();
    await openCatalog();
    fireEvent.press(await screen.findByRole('button', { name: 'See all series' }));
    await expectLastQuery({});
  });

  it('appends the next page at its end', async () => {
    fakeApi.on('get', '/series', ({ query }) =>
      query.cursor
        ? { items: [buildSeries({ id: 'series-2', title: 'Optics' })], nextCursor: null }
        : { items: [buildSeries()], nextCursor: 'page-2' },
    );
    await openCatalog();
    fireEvent(await screen.findByText('Mechanics, by chapter'), 'endReached');
    expect(await screen.findByText('Optics')).toBeOnTheScreen();
    expect(screen.getByText('Mechanics, by chapter')).toBeOnTheScreen();
  });

  it('keeps the loaded series when the next page fails', async () => {
    fakeApi.on('get', '/series', ({ query }) => {
      if (query.cursor) throw new TypeError('Network request failed');
      return { items: [buildSeries()], nextCursor: 'page-2' };
    });
    await openCatalog();
    fireEvent(await screen.findByText('Mechanics, by chapter'), 'endReached');
    expect(await screen.findByText('Couldn’t load more')).toBeOnTheScreen();
    expect(screen.getByText('Mechanics, by chapter')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    fakeApi.fail('get', '/series', { status: 500, code: 'internalError' });
    await openCatalog();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    serveSeries(buildSeries());
    fireEvent.press(retryButton);
    expect(await screen.findByText('Mechanics, by chapter')).toBeOnTheScreen();
  });

  it('keeps the cached series under a banner when offline', async () => {
    serveSeries(buildSeries());
    await openCatalog();
    await screen.findByText('Mechanics, by chapter');
    fakeApi.setOffline(true);
    act(() => void invalidatePaths('/series'));
    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Mechanics, by chapter')).toBeOnTheScreen();
  });
});
