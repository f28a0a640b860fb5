import type { Tone } from '@/theme';

import type { CheckoutStatus } from './checkoutFlow';

interface Wording {
  title: string;
  message: string;
}

export type CheckoutView =
  | { kind: 'order'; notice?: Wording & { tone: Tone }; isRetry?: boolean }
  | ({ kind: 'waiting' | 'unlocked' } & Wording);

export const VIEW_BY_STATUS: Record<CheckoutStatus, CheckoutView> = {
  ready: { kind: 'order' },
  cancelled: {
    kind: 'order',
    isRetry: true,
    notice: { tone: 'info', title: 'Payment cancelled', message: 'The series is still locked.' },
  },
  failed: {
    kind: 'order',
    isRetry: true,
    notice: {
      tone: 'error',
      title: 'The payment didn’t go through',
      message: 'If the store completes it later, the series unlocks by itself.',
    },
  },
  invalid: {
    kind: 'order',
    isRetry: true,
    notice: {
      tone: 'error',
      title: 'The store didn’t confirm this payment',
      message: 'If you were charged, ask the store for a refund.',
    },
  },
  unavailable: {
    kind: 'order',
    isRetry: true,
    notice: {
      tone: 'error',
      title: 'The store can’t sell this right now',
      message: 'Check that you are signed in to the store on this phone.',
    },
  },
  otherAccount: {
    kind: 'order',
    isRetry: true,
    notice: {
      tone: 'warning',
      title: 'Bought on another Kasoti account',
      message: 'Sign in to that account, or pay from another store account.',
    },
  },
  refunded: {
    kind: 'order',
    notice: {
      tone: 'info',
      title: 'Your last purchase was refunded',
      message: 'Your past results are safe.',
    },
  },
  pending: {
    kind: 'waiting',
    title: 'Payment pending',
    message:
      'The store hasn’t confirmed it yet. UPI can take a few minutes. Don’t pay again: the series unlocks by itself, even if you close the app.',
  },
  deferred: {
    kind: 'waiting',
    title: 'Waiting for approval',
    message:
      'The store is waiting for a parent or your bank to approve this payment. The series unlocks by itself when they do.',
  },
  unconfirmed: {
    kind: 'waiting',
    title: 'We couldn’t confirm it yet',
    message: 'Your payment is safe with the store. Don’t pay again: we keep checking it for you.',
  },
  paid: {
    kind: 'unlocked',
    title: 'Series unlocked',
    message: 'Your payment is confirmed, and every test is ready for you.',
  },
  alreadyOwned: {
    kind: 'unlocked',
    title: 'You already own this series',
    message: 'There is nothing more to pay. Every test is ready for you.',
  },
  free: {
    kind: 'unlocked',
    title: 'Nothing to pay',
    message: 'Every test in this series is open to you.',
  },
};
