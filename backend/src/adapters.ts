import type { Clock } from './common/clock.js';

/** What an entry point hands to the server: real adapters in production, fakes in dev and tests. */
export interface Adapters {
  clock: Clock;
}
