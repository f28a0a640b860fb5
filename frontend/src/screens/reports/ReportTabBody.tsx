import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import type { QueryState } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { layout, spacing } from '@/theme';

import { EmptyReport } from './EmptyReport';
import type { ReportTabProps } from './reportTabProps';

type Props<Data> = ReportTabProps & {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** Returns true when the filter matches no submitted test. */
  isEmpty: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
};

/** The scrolling content of a report tab, with every state of its query. */
export function ReportTabBody<Data>({
  query,
  skeleton,
  isEmpty,
  children,
  ...tabProps
}: Props<Data>): ReactElement {
  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={styles.content}
    >
      <QueryView
        query={query}
        skeleton={skeleton}
        isEmpty={isEmpty}
        empty={<EmptyReport {...tabProps} />}
      >
        {children}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});
