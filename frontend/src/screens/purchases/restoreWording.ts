import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps } from 'react';

import type { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/lib/format';
import type { SubmissionResult } from '@/store/purchases/receiptSubmission';

type Notice = ComponentProps<typeof Banner>;

export const STORE_UNREACHABLE_NOTICE: Notice = {
  tone: 'error',
  title: 'We couldn’t reach the store',
  message: 'Check that you are online and signed in to the store.',
};

/** Reports the result that most needs the student's attention. */
export function describeRestore(results: SubmissionResult[]): Notice {
  const statuses = results.map(({ status }) => status);
  const paidCount = statuses.filter((status) => status === 'paid').length;
  const restoredTitle = paidCount > 0 && `${formatCount(paidCount, 'purchase')} restored`;

  if (statuses.includes('unconfirmed')) {
    return {
      tone: 'error',
      title: 'We couldn’t check every purchase',
      message: 'Check your connection and try again.',
    };
  }
  if (statuses.includes('otherAccount')) {
    return {
      tone: 'warning',
      title: restoredTitle || 'Bought on another Kasoti account',
      message: 'A series bought on this phone belongs to another account. Sign in there to use it.',
    };
  }
  if (restoredTitle) return { tone: 'success', icon: CircleCheck, title: restoredTitle };
  if (statuses.includes('pending')) {
    return {
      tone: 'warning',
      title: 'A payment is still pending',
      message: 'The series unlocks when the store confirms it.',
    };
  }
  return {
    tone: 'info',
    title: 'Nothing to restore',
    message: 'Check that the store is signed in to the account you paid with.',
  };
}
