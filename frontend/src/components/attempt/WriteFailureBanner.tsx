import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { persistAttempt } from '@/store/attempts/attemptStore';

export function WriteFailureBanner({ attemptId }: { attemptId: string }): ReactElement {
  return (
    <Banner
      tone="error"
      title="Can’t save on this phone"
      message="Free up some space, and keep the app open until your answers are sent."
      action={{ label: 'Retry', onPress: () => persistAttempt(attemptId) }}
    />
  );
}
