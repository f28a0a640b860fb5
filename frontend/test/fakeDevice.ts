import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let monotonicOffsetMs = 0;

/** Turns on fake timers and routes AppState listeners to `fakeDevice`, for each test of a file. */
export function setUpFakeDevice(): void {
  beforeEach(() => {
    jest.useFakeTimers();
    monotonicOffsetMs = 0;
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
  });
}

/** The phone's clocks and the app's state. Its monotonic clock pauses in sleep, as on Android. */
export const fakeDevice = {
  /** The true time, which neither sleep nor a moved wall clock distorts. */
  getRealTimeMs: (): number => Math.round(performance.now()) + monotonicOffsetMs,

  /** Lets time pass with the app running. */
  async advanceTime(durationMs: number): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
  },

  /** Lets time pass with no code running. */
  sleep(durationMs: number): void {
    monotonicOffsetMs += durationMs;
    fakeDevice.moveWallClock(durationMs);
  },

  /** Drops all timers and restarts the monotonic clock from zero, as a new process does. */
  endProcess(): void {
    monotonicOffsetMs = fakeDevice.getRealTimeMs();
    jest.useFakeTimers({ now: Date.now() });
  },

  moveWallClock(offsetMs: number): void {
    jest.setSystemTime(Date.now() + offsetMs);
  },

  async setAppState(state: AppStateStatus): Promise<void> {
    AppState.currentState = state;
    act(() => appStateListeners.forEach((listener) => listener(state)));
    await fakeDevice.advanceTime(0);
  },

  /** Puts the app in the background, runs `whileSuspended` and returns to the foreground. */
  async suspendApp(whileSuspended: () => void): Promise<void> {
    await fakeDevice.setAppState('background');
    whileSuspended();
    await fakeDevice.setAppState('active');
  },
};
