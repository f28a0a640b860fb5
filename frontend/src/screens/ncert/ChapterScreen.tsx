import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getNcertExercisesQueryOptions } from '@/api/ncert';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/theme';

import { BrowseHeader } from './BrowseHeader';
import { ChapterBanner } from './ChapterBanner';
import { EmptyGroup } from './EmptyGroup';
import { GroupRow } from './GroupRow';
import { formatExercise } from './ncertWording';
import { OfflineShortcut } from './OfflineShortcut';
import { useLocationParams } from './useLocationParams';

export function ChapterScreen(): ReactElement {
  const { classLevel, subject, chapter } = useLocationParams();
  const location = { classLevel, subject, chapter };
  const query = useInfiniteQuery(getNcertExercisesQueryOptions(location));
  return (
    <Screen
      header={<BrowseHeader title="Exercises" location={location} />}
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        query={query}
        header={<ChapterBanner location={location} />}
        gap={spacing.sm}
        getKey={({ name }) => name}
        renderItem={({ name, solutionCount }) => (
          <GroupRow
            title={formatExercise(name)}
            subject={subject}
            solutionCount={solutionCount}
            onPress={() =>
              router.push({ pathname: '/ncert/exercise', params: { ...location, exercise: name } })
            }
          />
        )}
        skeleton={<SkeletonList rowCount={4} rowHeight={68} />}
        empty={<EmptyGroup />}
      />
      <OfflineShortcut />
    </Screen>
  );
}
