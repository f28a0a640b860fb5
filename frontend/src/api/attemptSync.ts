import { apiClient, readData } from './client';
import { createApiFetch } from './transport';
import type { Schemas } from './types';

/** About 50 kB, which a weak connection may not upload within the standard timeout. */
const LARGE_BATCH_ITEM_COUNT = 500;
const LARGE_BATCH_TIMEOUT_MS = 120_000;
/** A formula-heavy paper is about 60 kB compressed, and the timer runs until it arrives. */
const PAPER_TIMEOUT_MS = 60_000;

function getPathOptions(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}

function getTransportOptions({ answers, visits }: Schemas['AnswerBatch']): {
  fetch?: ReturnType<typeof createApiFetch>;
} {
  const isLarge = answers.length + visits.length >= LARGE_BATCH_ITEM_COUNT;
  return isLarge ? { fetch: createApiFetch(LARGE_BATCH_TIMEOUT_MS) } : {};
}

/** Starts an attempt at the test, or returns the one in progress. */
export function startAttempt(testId: string): Promise<Schemas['Attempt']> {
  return readData(apiClient.POST('/attempts', { body: { testId } }));
}

export function fetchAttempt(id: string): Promise<Schemas['Attempt']> {
  return readData(apiClient.GET('/attempts/{id}', getPathOptions(id)));
}

export function fetchPaper(id: string): Promise<Schemas['Paper']> {
  const options = { ...getPathOptions(id), fetch: createApiFetch(PAPER_TIMEOUT_MS) };
  return readData(apiClient.GET('/attempts/{id}/paper', options));
}

export function saveAnswers(
  id: string,
  body: Schemas['AnswerBatch'],
): Promise<Schemas['SaveReceipt']> {
  const options = { ...getPathOptions(id), ...getTransportOptions(body), body };
  return readData(apiClient.PUT('/attempts/{id}/answers', options));
}

export function submitAttempt(
  id: string,
  body: Schemas['Submission'],
): Promise<Schemas['SubmittedAttempt']> {
  const options = { ...getPathOptions(id), ...getTransportOptions(body), body };
  return readData(apiClient.POST('/attempts/{id}/submit', options));
}

export function discardAttempt(id: string): Promise<Schemas['Attempt']> {
  return readData(apiClient.POST('/attempts/{id}/discard', getPathOptions(id)));
}
