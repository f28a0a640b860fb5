import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { useCurrentUser } from '@/store/authStore';

/** The first attempt locks a test, also when an editor makes it. */
export function EditorLockWarning({ test }: { test: Schemas['TestDetail'] }): ReactElement | null {
  const { role } = useCurrentUser();
  if (role !== 'editor' || test.seriesId === null || test.attemptCount > 0) return null;
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title="Any attempt locks this test, yours too"
      message="Its questions, marks and time can’t change afterwards. Tap to preview it instead."
      onPress={() => router.push(`/editor/tests/${test.id}/preview?source=saved`)}
    />
  );
}
