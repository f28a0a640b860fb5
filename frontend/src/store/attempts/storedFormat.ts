import { z } from 'zod/v3';

import { restoreClock, type DeviceTime } from './examClock';
import { applyChange, EMPTY_ANSWER, endVisit, type LocalAttempt } from './localAttempt';

// The stored form of an attempt. Later releases must keep reading it: to change it, raise
// FORMAT_VERSION and convert the older entries in `parseEntry`.
const FORMAT_VERSION = 1;
export const KEY_PREFIX = 'kasoti.attempts/';

/** The logs are stored in chunks, so that a write stays small however long they grow. */
const CHUNK_LENGTH = 20;

const entrySchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

const headerSchema = z.object({
  id: z.string(),
  userId: z.string(),
  testId: z.string(),
  title: z.string(),
  startedAtMs: z.number(),
  durationMs: z.number(),
  questionCount: z.number(),
  clock: z.object({ elapsedMs: z.number(), wallMs: z.number() }),
  sentChangeCount: z.number(),
  sentVisitCount: z.number(),
  openVisit: z.object({ questionId: z.string(), startMs: z.number() }).nullable(),
  currentQuestionId: z.string().nullable(),
  submittedAtMs: z.number().nullable(),
  refusal: z.enum(['discarded', 'submittedElsewhere', 'tooLate', 'forbidden']).nullable(),
});

const changesSchema = z.array(
  z.object({
    questionId: z.string(),
    value: z.union([z.array(z.number()), z.string(), z.null()]).optional(),
    marked: z.boolean().optional(),
    changedAtMs: z.number(),
    isRemote: z.literal(true).optional(),
  }),
);

const visitsSchema = z.array(
  z.object({
    questionId: z.string(),
    startMs: z.number(),
    endMs: z.number(),
    exitAction: z.enum(['saveAndNext', 'markAndNext', 'navigate', 'submit', 'suspend']),
  }),
);

const responseMarksSchema = z.array(
  z.object({
    questionId: z.string(),
    skippedMarks: z.number(),
    choices: z.array(z.object({ options: z.array(z.number()), marks: z.number() })),
    ranges: z.array(z.object({ min: z.number(), max: z.number(), marks: z.number() })),
    otherMarks: z.number(),
  }),
);

export type Entry = [key: string, json: string];

export function getAttemptId(key: string): string {
  return key.slice(KEY_PREFIX.length, key.lastIndexOf('/'));
}

function getEntryName(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

function createEntry(attemptId: string, name: string, data: unknown): Entry {
  return [`${KEY_PREFIX}${attemptId}/${name}`, JSON.stringify({ version: FORMAT_VERSION, data })];
}

function listChunkEntries(
  attempt: LocalAttempt,
  stored: LocalAttempt | undefined,
  logName: 'changes' | 'visits',
): Entry[] {
  const log = attempt[logName];
  const storedLength = stored?.[logName].length ?? 0;
  if (log.length === storedLength) return [];
  const entries: Entry[] = [];
  const firstIndex = Math.floor(storedLength / CHUNK_LENGTH);
  for (let index = firstIndex; index * CHUNK_LENGTH < log.length; index += 1) {
    const chunk = log.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    // Zero padding makes the keys sort in log order.
    entries.push(createEntry(attempt.id, `${logName}.${String(index).padStart(5, '0')}`, chunk));
  }
  return entries;
}

/** Lists the entries to write, given the state that storage already holds. */
export function listChangedEntries(attempt: LocalAttempt, stored?: LocalAttempt): Entry[] {
  const { id, responseMarks } = attempt;
  return [
    ...listChunkEntries(attempt, stored, 'changes'),
    ...listChunkEntries(attempt, stored, 'visits'),
    ...(responseMarks && !stored ? [createEntry(id, 'responseMarks', responseMarks)] : []),
    createEntry(id, 'header', headerSchema.parse(attempt)),
  ];
}

function parseEntry<Data>(json: string, schema: z.ZodType<Data>): Data | null {
  try {
    return schema.parse(entrySchema.parse(JSON.parse(json)).data);
  } catch {
    return null;
  }
}

function deriveAnswers(
  attempt: Pick<LocalAttempt, 'changes' | 'visits' | 'openVisit'>,
): LocalAttempt['answers'] {
  const answers: LocalAttempt['answers'] = {};
  for (const visit of [...attempt.visits, attempt.openVisit]) {
    if (visit) answers[visit.questionId] = EMPTY_ANSWER;
  }
  for (const change of attempt.changes) {
    answers[change.questionId] = applyChange(answers[change.questionId], change);
  }
  return answers;
}

interface ParsedAttempt {
  /** Null when the header is missing or unreadable. */
  attempt: LocalAttempt | null;
  isDamaged: boolean;
}

/** Rebuilds one attempt from its readable entries. A damaged attempt sends its logs again. */
export function parseAttempt(entries: Entry[], now: DeviceTime): ParsedAttempt {
  const sortedEntries = [...entries].sort(([first], [second]) => (first < second ? -1 : 1));
  let isDamaged = false;
  function parseEntries<Data>(name: string, schema: z.ZodType<Data>): Data[] {
    const results = sortedEntries
      .filter(([key]) => getEntryName(key).startsWith(name))
      .map(([, json]) => parseEntry(json, schema));
    if (results.includes(null)) isDamaged = true;
    return results.filter((result) => result !== null);
  }

  const [header] = parseEntries('header', headerSchema);
  if (!header) return { attempt: null, isDamaged: true };
  const changes = parseEntries('changes', changesSchema).flat();
  const visits = parseEntries('visits', visitsSchema).flat();
  const [responseMarks = null] = parseEntries('responseMarks', responseMarksSchema);
  if (header.sentChangeCount > changes.length) isDamaged = true;
  const attempt: LocalAttempt = {
    ...header,
    ...(isDamaged && { sentChangeCount: 0, sentVisitCount: 0 }),
    clock: restoreClock(header.clock, now),
    changes,
    visits,
    responseMarks,
    answers: deriveAnswers({ changes, visits, openVisit: header.openVisit }),
  };
  // A visit that was open when the process ended lasted until the last checkpoint.
  const checkpointMs = Math.min(header.clock.elapsedMs, header.durationMs);
  return { attempt: endVisit(attempt, 'suspend', checkpointMs), isDamaged };
}
