import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { getQueueCountsQueryOptions } from '@/api/doubts';
import { Banner } from '@/components/ui/Banner';
import { formatNumber } from '@/lib/format';

/** Opens the editor's queue. It works without its counts, so it has no loading or error state. */
export function QueueEntry(): ReactElement {
  const { data: counts } = useQuery(getQueueCountsQueryOptions());
  return (
    <Banner
      tone={counts?.reportedCount ? 'warning' : 'accent'}
      icon={ShieldCheck}
      title="Doubts queue"
      message={
        counts &&
        `${formatNumber(counts.reportedCount)} reported · ${formatNumber(counts.unansweredCount)} unanswered`
      }
      onPress={() => router.push('/editor/doubts')}
    />
  );
}
