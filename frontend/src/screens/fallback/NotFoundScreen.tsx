import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        illustration="search"
        title="We could not find that page"
        message="The link may be old or mistyped."
        action={{ label: 'Go to the start', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
