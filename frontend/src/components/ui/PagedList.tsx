import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { layout, spacing, useTheme } from '@/theme';

import { Banner } from './Banner';
import { Button } from './Button';
import { PullToRefresh } from './PullToRefresh';
import { QueryFallback } from './QueryFallback';
import { getVisibleData } from './queryState';
import { StaleDataBanner } from './StaleDataBanner';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }, unknown>, unknown>;

type Props<Item> = {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  skeleton: ReactNode;
  empty: ReactNode;
  /** Scrolls with the items. It remounts when the first page arrives, so it holds no input. */
  header?: ReactNode;
  gap?: number;
  /** Replaces `query.refetch` on pull to refresh, when the header has data of its own. */
  onRefresh?: () => Promise<unknown>;
};

/** A virtualized list over an infinite query, with the states of `QueryView` and a paging footer. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  skeleton,
  empty,
  header,
  gap = spacing.md,
  onRefresh,
}: Props<Item>): ReactElement {
  const items = getVisibleData(query)?.pages.flatMap((page) => page.items);
  const isStale = items !== undefined && query.isRefetchError;
  const refreshControl = <PullToRefresh onRefresh={onRefresh ?? query.refetch} />;
  const listHeader = (isStale || Boolean(header)) && (
    <View style={styles.header}>
      {isStale && <StaleDataBanner query={query} />}
      {header}
    </View>
  );

  function fetchNextPage(): void {
    // After a failure only Retry fetches again, so that scrolling cannot repeat a failing request.
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  if (items === undefined || items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.fill]}
      >
        {listHeader}
        {items ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      </ScrollView>
    );
  }
  return (
    <DeferredList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={listHeader || null}
      ListFooterComponent={<PagingFooter query={query} />}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      // Keeping the first visible item in position would hide items added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

/** Renders changed rows in interruptible slices, so that a new page does not block scrolling. */
function DeferredList<Item>({
  data,
  renderItem,
  ...listProps
}: FlashListProps<Item>): ReactElement {
  const deferredData = useDeferredValue(data);
  const deferredRenderItem = useDeferredValue(renderItem);
  return <FlashList {...listProps} data={deferredData} renderItem={deferredRenderItem} />;
}

function PagingFooter<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={colors.accentText}
        style={styles.spinner}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Banner
        tone="error"
        title="Couldn’t load more"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: query.fetchNextPage }}
      />
    );
  }
  // The list reports its end once; this button covers a report made during a refetch.
  if (query.hasNextPage) {
    return <Button variant="ghost" size="small" label="Show more" onPress={query.fetchNextPage} />;
  }
  return null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.gutter, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  fill: { flexGrow: 1 },
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  spinner: { minHeight: layout.touchTarget },
});
