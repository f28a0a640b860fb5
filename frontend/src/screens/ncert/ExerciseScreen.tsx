import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

import { BrowseHeader } from './BrowseHeader';
import { ChapterBanner } from './ChapterBanner';
import { EmptyGroup } from './EmptyGroup';
import { formatExercise } from './ncertWording';
import { OfflineShortcut } from './OfflineShortcut';
import { SolutionList } from './SolutionList';
import { useLocationParams } from './useLocationParams';

export function ExerciseScreen(): ReactElement {
  const location = useLocationParams();
  return (
    <Screen
      header={<BrowseHeader title={formatExercise(location.exercise)} location={location} />}
      isScrollable={false}
      isPadded={false}
    >
      <SolutionList
        filter={location}
        header={<ChapterBanner location={location} />}
        empty={<EmptyGroup />}
      />
      <OfflineShortcut />
    </Screen>
  );
}
