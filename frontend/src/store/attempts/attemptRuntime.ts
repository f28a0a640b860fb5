import { AppState, type AppStateStatus } from 'react-native';

import { useAuthStore } from '@/store/authStore';
import { subscribeToReconnect } from '@/store/connectivityStore';

import { loadAttempts, tickAttempt, updateAttempt, useAttemptStore } from './attemptStore';
import { getStage, resumeAttempt, suspendAttempt, type LocalAttempt } from './localAttempt';
import { downloadPaperFiles, stopPaperDownloads } from './paperDownloads';
import { scheduleSave, stopSyncQueue, syncAllAttempts, syncAttempt } from './syncQueue';

const SECOND_MS = 1000;

function listRunningAttempts(): LocalAttempt[] {
  const attempts = Object.values(useAttemptStore.getState().attempts);
  return attempts.filter((attempt) => getStage(attempt) === 'running');
}

/** Ticks at each whole second of the running attempts, on any screen. Returns its stop function. */
function startTicker(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    const attempts = listRunningAttempts();
    if (timer !== undefined || attempts.length === 0) return;
    const delaysMs = attempts.map(({ clock }) => SECOND_MS - (clock.elapsedMs % SECOND_MS));
    timer = setTimeout(tick, Math.min(...delaysMs));
  }

  function tick(): void {
    listRunningAttempts().forEach(tickAttempt);
    timer = undefined;
    scheduleTick();
  }

  const unsubscribe = useAttemptStore.subscribe(scheduleTick);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Sends the queues and fetches missing files at once, without waiting for a retry timer. */
function resumeTransfers(): void {
  syncAllAttempts();
  for (const { id } of listRunningAttempts()) void downloadPaperFiles(id);
}

/** Syncs on the way to the background too, since the system may end the process there. */
function handleAppStateChange(state: AppStateStatus): void {
  if (state !== 'active' && state !== 'background') return;
  for (const attemptId of Object.keys(useAttemptStore.getState().attempts)) {
    updateAttempt(attemptId, state === 'active' ? resumeAttempt : suspendAttempt);
  }
  resumeTransfers();
}

/** A submission, or an attempt just read from storage, is synced at once; a change is debounced. */
function scheduleSync(attempt: LocalAttempt, previous: LocalAttempt | undefined): void {
  if (!previous || attempt.submittedAtMs !== previous.submittedAtMs) {
    void syncAttempt(attempt.id);
  } else if (attempt.changes !== previous.changes || attempt.visits !== previous.visits) {
    scheduleSave();
  }
}

/** An attempt starts to run when it is created or loaded, or when a correction gives time back. */
function scheduleDownload(attempt: LocalAttempt, previous: LocalAttempt | undefined): void {
  if (!previous || getStage(previous) !== getStage(attempt)) void downloadPaperFiles(attempt.id);
}

/**
 * Loads the stored attempts, runs their clocks, stores their papers and keeps them in sync with the
 * server, on any screen. The returned function stops all of that and forgets the state in memory.
 */
export function startAttemptRuntime(): () => void {
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const stopFunctions = [
    () => appStateSubscription.remove(),
    startTicker(),
    subscribeToReconnect(resumeTransfers),
    useAuthStore.subscribe(({ session }, previous) => {
      if (session?.token !== previous.session?.token) resumeTransfers();
    }),
    useAttemptStore.subscribe(({ attempts }, previous) => {
      for (const attempt of Object.values(attempts)) {
        scheduleSync(attempt, previous.attempts[attempt.id]);
        scheduleDownload(attempt, previous.attempts[attempt.id]);
      }
    }),
    stopSyncQueue,
    stopPaperDownloads,
  ];
  void loadAttempts();

  return () => {
    stopFunctions.forEach((stop) => stop());
    useAttemptStore.setState(useAttemptStore.getInitialState());
  };
}
