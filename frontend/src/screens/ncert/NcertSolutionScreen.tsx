import { router, useLocalSearchParams } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { ImageSourceContext } from '@/components/rich-text/ImageSourceContext';
import { RichText } from '@/components/rich-text/RichText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { getVisibleData } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useCurrentUser } from '@/store/authStore';

import { ChapterPager } from './ChapterPager';
import { formatExercise } from './ncertWording';
import { SolutionHeading } from './SolutionHeading';
import { useNcertSolution, useSavedFigures } from './useNcertSolution';

export function NcertSolutionScreen(): ReactElement {
  const { solutionId } = useLocalSearchParams<{ solutionId: string }>();
  const isEditor = useCurrentUser().role === 'editor';
  const [lastReadId, setLastReadId] = useState<string>();
  const query = useNcertSolution(solutionId);
  const solution = getVisibleData(query);

  function openSolution(id: string): void {
    if (solution) setLastReadId(solution.id);
    router.setParams({ solutionId: id });
  }

  const editButton = isEditor && solution && (
    <IconButton
      icon={SquarePen}
      label="Edit solution"
      onPress={() => router.push(`/editor/ncert/${solutionId}`)}
    />
  );
  const returnButton = lastReadId && (
    <Button variant="ghost" label="Back to the last one" onPress={() => openSolution(lastReadId)} />
  );
  const skeleton = (
    <>
      <Skeleton height={56} width="60%" />
      <SkeletonList rowCount={3} rowHeight={96} />
    </>
  );
  return (
    <Screen
      // The key resets the scroll position.
      key={solutionId}
      header={
        <ScreenHeader
          title={solution ? formatExercise(solution.exercise) : 'NCERT solution'}
          trailing={editButton}
        />
      }
      footer={solution ? <ChapterPager solution={solution} onOpen={openSolution} /> : returnButton}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={skeleton}>
        {(data) => <SolutionBody solution={data} />}
      </QueryView>
    </Screen>
  );
}

function SolutionBody({ solution }: { solution: Schemas['NcertSolution'] }): ReactElement {
  const getFigureUri = useSavedFigures(solution);
  return (
    <ImageSourceContext value={getFigureUri}>
      <SolutionHeading location={solution} />
      <RichText document={solution.document} glyphs={solution.glyphs} />
    </ImageSourceContext>
  );
}
