import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getSeriesListQueryOptions } from '@/api/series';
import { ProgressHero } from '@/components/ui/ProgressHero';
import { formatCount } from '@/lib/format';
import { useOwnAttempts } from '@/store/attempts/attemptHooks';
import { useCurrentUser } from '@/store/authStore';

/** Suggests an unfinished series of the target exam, a started one first. It has no error state. */
export function NextSeriesCard(): ReactElement | null {
  const { targetExam } = useCurrentUser();
  const { data } = useInfiniteQuery(getSeriesListQueryOptions({ exam: targetExam ?? undefined }));
  const deviceAttemptIds = useOwnAttempts((attempts) => attempts.map(({ id }) => id));
  const unfinished = data?.pages[0]?.items.filter(
    ({ isLocked, completedCount, testCount }) => !isLocked && completedCount < testCount,
  );
  const series = unfinished?.find(({ completedCount }) => completedCount > 0) ?? unfinished?.[0];
  if (!series || deviceAttemptIds.length > 0) return null;

  const { id, title, completedCount, testCount } = series;
  return (
    <ProgressHero
      overline="Up next"
      title={title}
      status={`${completedCount} of ${formatCount(testCount, 'test')} done`}
      progress={completedCount / testCount}
      progressLabel="Tests done"
      action={{
        label: 'Open',
        accessibilityLabel: `Up next: ${title}`,
        onPress: () => router.push(`/series/${id}`),
      }}
    />
  );
}
