/** A topic is weak below this mastery, once it has `WEAK_MIN_ANSWERED_COUNT` answers. */
export const MASTERY_THRESHOLD = 0.5;
export const WEAK_MIN_ANSWERED_COUNT = 10;
