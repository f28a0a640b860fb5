import type { ReactElement } from 'react';

import { ResultScreen } from '@/screens/result/ResultScreen';
import { SubmissionGate } from '@/screens/submission/SubmissionGate';

export default function ResultRoute(): ReactElement {
  return (
    <SubmissionGate>
      <ResultScreen />
    </SubmissionGate>
  );
}
