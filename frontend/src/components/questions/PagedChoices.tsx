import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { RadioList } from '@/components/ui/RadioList';
import type { SelectOption } from '@/components/ui/selectOption';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';

type Props<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }, unknown>, unknown>;
  toOption: (item: Item) => SelectOption<string>;
  value: string | undefined;
  onSelect: (item: Item) => void;
  emptyMessage: string;
  excludedValue?: string;
};

/** The choices of a paged query, for a drawer. */
export function PagedChoices<Item>({
  query,
  toOption,
  value,
  onSelect,
  emptyMessage,
  excludedValue,
}: Props<Item>): ReactElement {
  const items = (query.data?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((item) => toOption(item).value !== excludedValue);

  function selectValue(nextValue: string): void {
    const item = items.find((candidate) => toOption(candidate).value === nextValue);
    if (item) onSelect(item);
  }

  return (
    <QueryView
      query={query}
      skeleton={<SkeletonList rowCount={4} rowHeight={60} />}
      isEmpty={() => items.length === 0}
      empty={<Text color="textSecondary">{emptyMessage}</Text>}
    >
      {() => (
        <>
          <RadioList options={items.map(toOption)} value={value} onChange={selectValue} />
          {query.hasNextPage && (
            <Button variant="ghost" size="small" label="Show more" onPress={query.fetchNextPage} />
          )}
        </>
      )}
    </QueryView>
  );
}
