import { Clock } from '../src/common/clock.js';
import { addMs } from '../src/common/durations.js';

/** A clock that moves only when told to. */
export class FakeClock extends Clock {
  constructor(private currentTime: Date) {
    super();
  }

  now(): Date {
    return this.currentTime;
  }

  advance(durationMs: number): void {
    this.currentTime = addMs(this.currentTime, durationMs);
  }

  setTime(time: Date): void {
    this.currentTime = time;
  }
}
