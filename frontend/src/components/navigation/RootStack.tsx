import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAuthStore, type User } from '@/store/authStore';

type Audience = NonNullable<User['role']> | 'signedOut' | 'onboarding';

/** Who may open each group in src/app. A refused route falls back to the first permitted group. */
const AUDIENCES_BY_GROUP: Record<string, Audience[]> = {
  '(tabs)': ['student', 'mentor', 'editor'],
  '(signed-in)': ['student', 'mentor', 'editor'],
  '(candidate)': ['student', 'editor'],
  '(student)': ['student'],
  '(mentor)': ['mentor'],
  '(editor)': ['editor'],
  '(onboarding)': ['onboarding'],
  '(signed-out)': ['signedOut'],
};

function getAudience(user: User | undefined): Audience {
  if (!user) return 'signedOut';
  return user.role ?? 'onboarding';
}

export function RootStack(): ReactElement {
  const audience = useAuthStore((state) => getAudience(state.session?.user));
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {Object.entries(AUDIENCES_BY_GROUP).map(([group, audiences]) => (
        <Stack.Protected key={group} guard={audiences.includes(audience)}>
          <Stack.Screen name={group} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
