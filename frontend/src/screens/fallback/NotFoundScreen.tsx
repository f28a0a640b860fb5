import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAuthStore, type User } from '@/store/authStore';

/** The router ignores navigation into a group that the user may not open. */
function getStartPath(user: User | undefined): string {
  if (!user) return '/sign-in';
  return user.role ? '/' : '/onboarding';
}

export function NotFoundScreen(): ReactElement {
  const startPath = useAuthStore((state) => getStartPath(state.session?.user));
  return (
    <Screen>
      <EmptyState
        illustration="search"
        title="We could not find that page"
        message="The link may be old or mistyped."
        action={{ label: 'Go to the start', onPress: () => router.replace(startPath) }}
      />
    </Screen>
  );
}
