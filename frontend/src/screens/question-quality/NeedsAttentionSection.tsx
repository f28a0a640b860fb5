import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { attentionListQueryOptions } from '@/api/questionQuality';
import { Banner } from '@/components/ui/Banner';
import { ConsoleSection } from '@/screens/console/ConsoleSection';

import { AttentionCard } from './AttentionCard';

const SHOWN_COUNT = 3;

/** The Console's part of the list. It takes no space while there is nothing to show. */
export function NeedsAttentionSection(): ReactElement | null {
  const query = useInfiniteQuery(attentionListQueryOptions);
  const items = query.data?.pages[0]?.items;
  if (!items && query.isError) {
    return (
      <Banner
        tone="warning"
        title="Couldn’t check for reported questions"
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  if (!items || items.length === 0) return null;
  const action = { label: 'See all', onPress: () => router.push('/editor/needs-attention') };
  return (
    <ConsoleSection
      title="Needs attention"
      action={items.length > SHOWN_COUNT ? action : undefined}
    >
      {items.slice(0, SHOWN_COUNT).map((item) => (
        <AttentionCard key={item.questionId} item={item} />
      ))}
    </ConsoleSection>
  );
}
