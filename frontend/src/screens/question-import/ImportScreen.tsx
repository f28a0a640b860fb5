import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getImportQueryOptions } from '@/api/questionImports';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { getVisibleData } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';

import { ImportPreview } from './ImportPreview';
import { ImportReport } from './ImportReport';

/** One import: its preview until it starts, then its progress and report. */
export function ImportScreen(): ReactElement {
  const { importId } = useLocalSearchParams<{ importId: string }>();
  const query = useQuery(getImportQueryOptions(importId));
  const questionImport = getVisibleData(query);

  if (!questionImport) {
    return (
      <Screen header={<ScreenHeader title="Import" />}>
        <QueryFallback query={query} skeleton={<SkeletonList rowCount={3} rowHeight={140} />} />
      </Screen>
    );
  }
  if (questionImport.status === 'ready') return <ImportPreview questionImport={questionImport} />;
  return <ImportReport questionImport={questionImport} query={query} />;
}
