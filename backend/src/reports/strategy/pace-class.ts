import { TRACE_STATES, type TracedQuestion } from '../../results/attempt-trace.js';
import type { PaceClass } from './strategy.schemas.js';

/** Multiples of the reference time. */
const SLOW_FACTOR = 1.5;
const RUSHED_FACTOR = 0.5;
const STUCK_FACTOR = 1;

/** `solverTimeSec` is absent while too few students have solved the question. */
export function getReferenceTimeSec(
  { paperTimeSec }: TracedQuestion,
  solverTimeSec: number | null | undefined,
): number {
  return solverTimeSec ?? paperTimeSec;
}

export function classifyPace({ state, timeSec }: TracedQuestion, referenceSec: number): PaceClass {
  switch (state) {
    case TRACE_STATES.right:
      return timeSec > referenceSec * SLOW_FACTOR ? 'slowButRight' : 'onPace';
    case TRACE_STATES.wrong:
      return timeSec < referenceSec * RUSHED_FACTOR ? 'rushed' : 'wrongAfterEffort';
    case TRACE_STATES.skipped:
      return timeSec > referenceSec * STUCK_FACTOR ? 'stuckThenSkipped' : 'skippedQuickly';
    case TRACE_STATES.unseen:
      return 'notSeen';
  }
}
