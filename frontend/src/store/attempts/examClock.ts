/** The longest time between two stored checkpoints of a running clock. */
export const CHECKPOINT_INTERVAL_MS = 5000;

/** Over a round trip, the two device clocks differ by more only after sleep or a clock change. */
const MAX_CLOCK_SKEW_MS = 1000;

export interface DeviceTime {
  /** Runs during device sleep and across restarts, but the user or the network can move it. */
  wallMs: number;
  /** Cannot be moved, but may pause during device sleep and restarts with the process. */
  monotonicMs: number;
}

interface ClockCheckpoint {
  /** Time since the attempt's `startedAt`, when the device's wall clock read `wallMs`. */
  elapsedMs: number;
  wallMs: number;
}

export interface ExamClock extends ClockCheckpoint, DeviceTime {
  /**
   * - `confirmed`: counted by the monotonic clock alone since a server response.
   * - `suspended`: the app is in the background, where the device may sleep.
   * - `estimated`: includes a suspension or a restart that the server has not confirmed.
   */
  mode: 'confirmed' | 'suspended' | 'estimated';
}

interface RoundTrip {
  sentAt: DeviceTime;
  receivedAt: DeviceTime;
}

/** A response body with the device time at both ends of its request. */
export type Timed<Body> = RoundTrip & { body: Body };

/** The elapsed time that a server response reported. */
type ServerReading = RoundTrip & { elapsedMs: number };

export function readDeviceTime(): DeviceTime {
  return { wallMs: Date.now(), monotonicMs: Math.round(performance.now()) };
}

export async function timeRequest<Body>(send: () => Promise<Body>): Promise<Timed<Body>> {
  const sentAt = readDeviceTime();
  const body = await send();
  return { body, sentAt, receivedAt: readDeviceTime() };
}

export function toServerReading(
  { body, ...roundTrip }: Timed<{ serverTime: string }>,
  startedAtMs: number,
): ServerReading {
  return { ...roundTrip, elapsedMs: Math.max(0, Date.parse(body.serverTime) - startedAtMs) };
}

function getLongestIntervalMs(start: DeviceTime, end: DeviceTime): number {
  return Math.max(end.monotonicMs - start.monotonicMs, end.wallMs - start.wallMs);
}

export function createClock({ elapsedMs, receivedAt }: ServerReading): ExamClock {
  return { ...receivedAt, elapsedMs, mode: 'confirmed' };
}

/** Moves the clock to `now`. The wall clock counts only while the device may have slept. */
export function advanceClock(clock: ExamClock, now: DeviceTime): ExamClock {
  const intervalMs =
    clock.mode === 'suspended'
      ? getLongestIntervalMs(clock, now)
      : now.monotonicMs - clock.monotonicMs;
  return { ...now, elapsedMs: clock.elapsedMs + intervalMs, mode: clock.mode };
}

/**
 * Rebuilds the clock in a new process. The previous process may have run for a whole checkpoint
 * interval after `checkpoint`, so at least that much is added: the time left never increases.
 */
export function restoreClock(checkpoint: ClockCheckpoint, now: DeviceTime): ExamClock {
  const intervalMs = Math.max(now.wallMs - checkpoint.wallMs, CHECKPOINT_INTERVAL_MS);
  return { ...now, elapsedMs: checkpoint.elapsedMs + intervalMs, mode: 'estimated' };
}

function isUninterrupted({ sentAt, receivedAt }: RoundTrip): boolean {
  const monotonicIntervalMs = receivedAt.monotonicMs - sentAt.monotonicMs;
  return Math.abs(receivedAt.wallMs - sentAt.wallMs - monotonicIntervalMs) <= MAX_CLOCK_SKEW_MS;
}

/**
 * The true elapsed time is between the server's reading and that reading plus the round trip.
 * A clock within those bounds is kept, so that varying latency does not make the timer jump.
 * A round trip that spans sleep or a clock change has no reliable length, and confirms nothing.
 */
export function correctClock(clock: ExamClock, reading: ServerReading): ExamClock {
  const current = advanceClock(clock, reading.receivedAt);
  const upperBoundMs = reading.elapsedMs + getLongestIntervalMs(reading.sentAt, reading.receivedAt);
  return {
    ...current,
    elapsedMs: Math.min(Math.max(current.elapsedMs, reading.elapsedMs), upperBoundMs),
    mode: clock.mode === 'estimated' && isUninterrupted(reading) ? 'confirmed' : clock.mode,
  };
}
