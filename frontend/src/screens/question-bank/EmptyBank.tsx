import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type BankFilter, listActiveFilters } from '@/components/questions/bankFilter';
import { EmptyState } from '@/components/ui/EmptyState';

type Props = { filter: BankFilter; onClearFilters: () => void };

export function EmptyBank({ filter, onClearFilters }: Props): ReactElement {
  if (listActiveFilters(filter).length > 0) {
    return (
      <EmptyState
        illustration="search"
        title="No questions match"
        message="Remove a filter to see more."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  if (filter.search) {
    return (
      <EmptyState
        illustration="search"
        title="No questions match"
        message="Every word must be in the question or its options. Try fewer words."
      />
    );
  }
  return (
    <EmptyState
      illustration="tests"
      title="The bank is empty"
      message="Questions that you write or import appear here."
      action={{ label: 'Write a question', onPress: () => router.push('/editor/questions/new') }}
    />
  );
}
