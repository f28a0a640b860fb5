import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  getRejectionListQueryOptions,
  saveRejectedRows,
  type QuestionImport,
} from '@/api/questionImports';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';

import { RejectionCard } from './RejectionCard';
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
      renderItem={(rejection) => (
        <RejectionCard
          rowNumber={rejection.rowNumber}
          columnLabel={rejection.column && columnLabels[rejection.column]}
          wording={describeRejection(rejection)}
        />
      )}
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
