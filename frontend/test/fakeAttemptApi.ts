import type { Schemas } from '@/api/types';

import { fakeApi } from './fakeApi';
import { fakeDevice } from './fakeDevice';
import { buildPaper } from './fixtures/papers';
import { buildSubmittedAttempt } from './fixtures/results';

export const ATTEMPT_ID = 'attempt-1';
const STARTED_AT_MS = Date.UTC(2027, 0, 9, 4, 30);

export interface FakeAttemptApi {
  /** Returns the attempt as the server holds it now. */
  getAttempt: () => Schemas['Attempt'];
  /** Changes what the server holds, as its deadline job or another device would. */
  update: (overrides: Partial<Schemas['Attempt']>) => void;
  /** Stores a submission and returns its response. */
  submit: (batch: Schemas['AnswerBatch']) => Schemas['SubmittedAttempt'];
  /** The last value received for each question, by question id. */
  getValues: () => Record<string, Schemas['AttemptAnswer']['value']>;
}

export function buildServerAnswer(
  questionId: string,
  overrides: Partial<Schemas['AttemptAnswer']> = {},
): Schemas['AttemptAnswer'] {
  return {
    questionId,
    value: null,
    valueChangedAtMs: null,
    marked: false,
    markedChangedAtMs: null,
    visited: true,
    timeSec: 0,
    ...overrides,
  };
}

/** Serves one attempt that starts now. It echoes the values it receives and grades nothing. */
export function serveAttempt(paper: Schemas['Paper'] = buildPaper()): FakeAttemptApi {
  const startRealTimeMs = fakeDevice.getRealTimeMs();
  const answers = new Map<string, Schemas['AttemptAnswer']>();
  let overrides: Partial<Schemas['Attempt']> = {};

  const getServerTime = (): string =>
    new Date(STARTED_AT_MS + fakeDevice.getRealTimeMs() - startRealTimeMs).toISOString();

  function getAttempt(): Schemas['Attempt'] {
    return buildSubmittedAttempt({
      id: ATTEMPT_ID,
      startedAt: new Date(STARTED_AT_MS).toISOString(),
      endsAt: new Date(STARTED_AT_MS + paper.durationMin * 60_000).toISOString(),
      serverTime: getServerTime(),
      answers: [...answers.values()],
      ...(overrides.status !== 'submitted' && {
        status: 'inProgress',
        submittedAt: null,
        result: null,
      }),
      ...overrides,
    });
  }

  function update(newOverrides: Partial<Schemas['Attempt']>): void {
    overrides = { ...overrides, ...newOverrides };
  }

  function storeValues(batch: Schemas['AnswerBatch']): void {
    for (const { questionId, value, changedAtMs } of batch.answers) {
      if (value === undefined) continue;
      answers.set(
        questionId,
        buildServerAnswer(questionId, { value, valueChangedAtMs: changedAtMs }),
      );
    }
  }

  function submit(batch: Schemas['AnswerBatch']): Schemas['SubmittedAttempt'] {
    storeValues(batch);
    update({ status: 'submitted' });
    return { ...getAttempt(), rejected: [] };
  }

  fakeApi.on('post', '/attempts', getAttempt);
  fakeApi.on('get', '/attempts/{id}', getAttempt);
  fakeApi.on('get', '/attempts/{id}/paper', () => paper);
  fakeApi.on('put', '/attempts/{id}/answers', ({ body }) => {
    storeValues(body);
    return { serverTime: getServerTime(), rejected: [] };
  });
  fakeApi.on('post', '/attempts/{id}/submit', ({ body }) => submit(body));
  fakeApi.on('post', '/attempts/{id}/discard', () => {
    update({ status: 'abandoned' });
    return getAttempt();
  });

  const getValues: FakeAttemptApi['getValues'] = () =>
    Object.fromEntries([...answers].map(([questionId, { value }]) => [questionId, value]));
  return { getAttempt, update, submit, getValues };
}
