import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { removeAttempt } from '@/store/attempts/attemptStore';
import type { Refusal } from '@/store/attempts/localAttempt';

type Props = { attemptId: string; refusal: Refusal };

const wordings: Record<Refusal, { title: string; message: string; actionLabel: string }> = {
  discarded: {
    title: 'This attempt was discarded',
    message: 'It was discarded from your account, so the answers on this phone can’t be marked.',
    actionLabel: 'OK',
  },
  submittedElsewhere: {
    title: 'Already submitted',
    message:
      'This test was submitted from another device first. Your result counts the answers sent by then, without the last ones on this phone.',
    actionLabel: 'See result',
  },
  tooLate: {
    title: 'These answers came too late',
    message:
      'Answers can be sent up to 7 days after a test ends. Your result counts the ones that reached us in time.',
    actionLabel: 'See result',
  },
  forbidden: {
    title: 'This attempt is no longer available',
    message: 'Your account no longer has access to it, so the answers on this phone can’t be sent.',
    actionLabel: 'OK',
  },
};

/** Explains why the server refused the device's copy, which is kept until the student confirms. */
export function RefusedSubmission({ attemptId, refusal }: Props): ReactElement {
  const { title, message, actionLabel } = wordings[refusal];
  return (
    <Screen header={<ScreenHeader title="Result" />}>
      <EmptyState
        illustration={refusal === 'forbidden' ? 'locked' : 'tests'}
        title={title}
        message={message}
        action={{ label: actionLabel, onPress: () => removeAttempt(attemptId) }}
      />
    </Screen>
  );
}
