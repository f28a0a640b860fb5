import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getRejectionListQueryOptions,
  saveRejectedRows,
  type QuestionImport,
} from '@/api/questionImports';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { radii, spacing, useTheme } from '@/theme';

import { columnLabels, describeRejection } from './rejectionWording';
import { saveFile } from './saveFile';

type Props = { questionImport: QuestionImport; header?: ReactNode };

export function RejectionList({ questionImport, header }: Props): ReactElement {
  const { id, status, rejectedCount } = questionImport;
  const rejectionsQuery = useInfiniteQuery(getRejectionListQueryOptions(id));
  const heading = rejectedCount > 0 && (
    <View>
      <SectionHeader
        title={`${formatCount(rejectedCount, 'row')} to fix`}
        action={{ label: 'Download', onPress: () => saveFile(() => saveRejectedRows(id)) }}
      />
      <Text variant="meta" color="textMuted">
        Fix them and upload the same file again. Questions already in the bank are skipped.
      </Text>
    </View>
  );
  return (
    <PagedList
      query={rejectionsQuery}
      header={
        <>
          {header}
          {heading}
        </>
      }
      getKey={({ rowNumber }) => String(rowNumber)}
      renderItem={(rejection) => <RejectionCard rejection={rejection} />}
      skeleton={<SkeletonList rowCount={3} rowHeight={120} />}
      empty={
        <EmptyState
          illustration="done"
          title="Nothing to fix"
          message={
            status === 'completed'
              ? 'Every row was read without a problem.'
              : 'Formulas and images are checked during the import.'
          }
        />
      }
    />
  );
}

function RejectionCard({ rejection }: { rejection: Schemas['RowRejection'] }): ReactElement {
  const { colors } = useTheme();
  const { cause, remedy, excerpt } = describeRejection(rejection);
  return (
    <Card style={styles.card}>
      <View style={styles.location}>
        <Badge label={`Row ${rejection.rowNumber}`} tone="error" />
        {rejection.column && (
          <Text variant="label" color="textMuted">
            {columnLabels[rejection.column]}
          </Text>
        )}
      </View>
      <Text variant="row">{cause}</Text>
      {excerpt ? (
        <View style={[styles.excerpt, { backgroundColor: colors.surface }]}>
          <Text variant="meta" selectable>
            {excerpt}
          </Text>
        </View>
      ) : null}
      <Text variant="meta" color="textSecondary">
        {remedy}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  excerpt: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.tile },
});
