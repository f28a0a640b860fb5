import {
  advanceClock,
  CHECKPOINT_INTERVAL_MS,
  correctClock,
  createClock,
  restoreClock,
  type DeviceTime,
  type ExamClock,
} from '../examClock';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const START: DeviceTime = { wallMs: Date.UTC(2027, 0, 9), monotonicMs: 500 };

function getTimeAfter(wallIntervalMs: number, monotonicIntervalMs: number): DeviceTime {
  return {
    wallMs: START.wallMs + wallIntervalMs,
    monotonicMs: START.monotonicMs + monotonicIntervalMs,
  };
}

function buildClock(mode: ExamClock['mode'], elapsedMs = 0): ExamClock {
  return { ...START, elapsedMs, mode };
}

describe('in the foreground', () => {
  it("starts from the server's elapsed time whatever the wall clock reads", () => {
    const receivedAt = getTimeAfter(HOUR_MS, 0);
    expect(createClock({ elapsedMs: 40, sentAt: receivedAt, receivedAt }).elapsedMs).toBe(40);
  });

  it.each([HOUR_MS, -HOUR_MS])('ignores a wall clock moved by %d ms', (shiftMs) => {
    const clock = advanceClock(buildClock('confirmed'), getTimeAfter(1000 + shiftMs, 1000));
    expect(clock.elapsedMs).toBe(1000);
  });
});

describe('in the background', () => {
  it('counts device sleep, during which the monotonic clock pauses', () => {
    const clock = advanceClock(buildClock('suspended'), getTimeAfter(2 * MINUTE_MS, 300));
    expect(clock.elapsedMs).toBe(2 * MINUTE_MS);
  });

  it('gives no time back for a wall clock moved backwards', () => {
    const clock = advanceClock(buildClock('suspended'), getTimeAfter(-HOUR_MS, 20_000));
    expect(clock.elapsedMs).toBe(20_000);
  });
});

describe('after a restart', () => {
  it('adds the wall time since the checkpoint', () => {
    const clock = restoreClock(buildClock('confirmed', 1000), getTimeAfter(MINUTE_MS, -400));
    expect(clock).toMatchObject({ elapsedMs: 1000 + MINUTE_MS, mode: 'estimated' });
  });

  it('resumes past the last displayed time when the wall clock was moved backwards', () => {
    const clock = restoreClock(buildClock('confirmed', 1000), getTimeAfter(-HOUR_MS, 0));
    expect(clock.elapsedMs).toBe(1000 + CHECKPOINT_INTERVAL_MS);
  });
});

describe('on a server response that took 800 ms', () => {
  const roundTrip = { sentAt: START, receivedAt: getTimeAfter(800, 800) };

  it('keeps a clock that the round trip explains', () => {
    const clock = correctClock(buildClock('confirmed', 5000), { ...roundTrip, elapsedMs: 5300 });
    expect(clock.elapsedMs).toBe(5800);
  });

  it('advances a clock that is behind', () => {
    const clock = correctClock(buildClock('estimated'), { ...roundTrip, elapsedMs: HOUR_MS });
    expect(clock).toMatchObject({ elapsedMs: HOUR_MS, mode: 'confirmed' });
  });

  it('sets back a clock that is ahead', () => {
    const clock = correctClock(buildClock('estimated', HOUR_MS), { ...roundTrip, elapsedMs: 5000 });
    expect(clock.elapsedMs).toBe(5800);
  });
});

it('keeps the sleep that delayed the processing of a response', () => {
  const reading = { elapsedMs: 100, sentAt: START, receivedAt: getTimeAfter(2 * MINUTE_MS, 200) };
  expect(correctClock(buildClock('suspended'), reading).elapsedMs).toBe(2 * MINUTE_MS);
});
