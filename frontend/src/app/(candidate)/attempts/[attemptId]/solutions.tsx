import type { ReactElement } from 'react';

import { SolutionsScreen } from '@/screens/solutions/SolutionsScreen';
import { SubmissionGate } from '@/screens/submission/SubmissionGate';

export default function SolutionsRoute(): ReactElement {
  return (
    <SubmissionGate>
      <SolutionsScreen />
    </SubmissionGate>
  );
}
