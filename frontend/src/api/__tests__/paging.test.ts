import { createPagedQueryOptions } from '../paging';
import { queryClient } from '../queryClient';

it('requests each page with the cursor of the page before, until there is none', async () => {
  const fetchPage = jest.fn(async (cursor: string | undefined) => ({
    data: { items: [], nextCursor: cursor ? null : 'second' },
  }));

  await queryClient.fetchInfiniteQuery({
    ...createPagedQueryOptions(['get', '/editor/questions'], fetchPage),
    pages: 3,
  });

  expect(fetchPage.mock.calls.map(([cursor]) => cursor)).toEqual([undefined, 'second']);
});
