import AsyncStorage from '@react-native-async-storage/async-storage';

import { logger } from '@/lib/logger';

import { readDeviceTime } from './examClock';
import type { LocalAttempt } from './localAttempt';
import {
  getAttemptId,
  KEY_PREFIX,
  listChangedEntries,
  parseAttempt,
  type Entry,
} from './storedFormat';

const BACKUP_KEY_PREFIX = 'kasoti.unreadable/';

/** The last state written for each attempt. A write holds only what differs from it. */
const storedAttempts = new Map<string, LocalAttempt>();
let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs storage operations in the order of their calls. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

async function listKeys(prefix: string = KEY_PREFIX): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function readEntriesByAttempt(): Promise<Entry[][]> {
  const entriesById = new Map<string, Entry[]>();
  for (const [key, json] of await AsyncStorage.multiGet(await listKeys())) {
    const attemptId = getAttemptId(key);
    entriesById.set(attemptId, [...(entriesById.get(attemptId) ?? []), [key, json ?? '']]);
  }
  return [...entriesById.values()];
}

/** Copies damaged entries to keys that nothing overwrites, then keeps only their readable part. */
async function repairEntries(entries: Entry[], attempt: LocalAttempt | null): Promise<void> {
  const keys = entries.map(([key]) => key);
  logger.error('Stored attempt is unreadable; its entries are copied to backup keys', { keys });
  const prefix = `${BACKUP_KEY_PREFIX}${Date.now()}/`;
  await AsyncStorage.multiSet(entries.map(([key, json]) => [prefix + key, json]));

  const repairedEntries = attempt ? listChangedEntries(attempt) : [];
  if (attempt) await AsyncStorage.multiSet(repairedEntries);
  const repairedKeys = new Set(repairedEntries.map(([key]) => key));
  const staleKeys = keys.filter((key) => !repairedKeys.has(key));
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}

interface StoredAttempts {
  attempts: Record<string, LocalAttempt>;
  hasUnreadableData: boolean;
}

/** Reads the attempts of every user of this device. */
export function readAttempts(): Promise<StoredAttempts> {
  return enqueueOperation(async () => {
    storedAttempts.clear();
    const result: StoredAttempts = { attempts: {}, hasUnreadableData: false };
    for (const entries of await readEntriesByAttempt()) {
      const { attempt, isDamaged } = parseAttempt(entries, readDeviceTime());
      if (isDamaged) await repairEntries(entries, attempt);
      if (attempt) result.attempts[attempt.id] = attempt;
      result.hasUnreadableData ||= isDamaged;
    }
    return result;
  });
}

/** After a failure, the next write also holds the entries of the failed one. */
export function writeAttempt(attempt: LocalAttempt): Promise<void> {
  return enqueueOperation(async () => {
    await AsyncStorage.multiSet(listChangedEntries(attempt, storedAttempts.get(attempt.id)));
    storedAttempts.set(attempt.id, attempt);
  });
}

export function deleteAttempt(attemptId: string): Promise<void> {
  return enqueueOperation(async () => {
    storedAttempts.delete(attemptId);
    const keys = (await listKeys()).filter((key) => getAttemptId(key) === attemptId);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}

/** Deletes the backups of all users, because a damaged entry does not reliably name its user. */
export function deleteBackups(): Promise<void> {
  return enqueueOperation(async () => {
    const keys = await listKeys(BACKUP_KEY_PREFIX);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}
