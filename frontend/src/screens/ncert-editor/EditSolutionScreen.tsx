import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getNcertSourceQueryOptions } from '@/api/ncert';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useDraftValues } from '@/store/draftStore';

import { SolutionEditor } from './SolutionEditor';
import { solutionDraftStore, toSolutionValues } from './solutionValues';

export function EditSolutionScreen(): ReactElement {
  const { solutionId } = useLocalSearchParams<{ solutionId: string }>();
  const query = useQuery(getNcertSourceQueryOptions(solutionId));
  const draftValues = useDraftValues(solutionDraftStore, solutionId);
  // A draft stays editable while offline, and after another editor has deleted the solution.
  const initialValues = query.data ? toSolutionValues(query.data) : draftValues;
  if (initialValues) return <SolutionEditor id={solutionId} initialValues={initialValues} />;
  return (
    <Screen header={<ScreenHeader title="Edit solution" />}>
      <QueryFallback query={query} skeleton={<SkeletonList rowCount={4} rowHeight={72} />} />
    </Screen>
  );
}
