import type { z } from 'zod';

import { toFieldErrors } from '../common/validation/validation.pipe.js';
import { normalizeValue, VALUE_REQUIREMENTS } from '../grading/answer-value.js';
import {
  type AnswerBatch,
  type AnswerChange,
  answerChangeSchema,
  type BatchEnvelope,
  type RejectedItem,
  type Visit,
  visitSchema,
} from './answers.schemas.js';
import type { DefinedQuestion, TestDefinition, TimeWindow } from './test-definition.js';

type Refusal = Pick<RejectedItem, 'code' | 'message'>;

interface ItemRules<Item> {
  list: RejectedItem['list'];
  schema: z.ZodType<Item>;
  normalize: (item: Item, question: DefinedQuestion) => Item | Refusal;
}

const ANSWER_RULES: ItemRules<AnswerChange> = {
  list: 'answers',
  schema: answerChangeSchema,
  normalize: normalizeAnswer,
};
const VISIT_RULES: ItemRules<Visit> = {
  list: 'visits',
  schema: visitSchema,
  normalize: normalizeVisit,
};

/** Validates each item on its own, so that a bad item never blocks the others. */
export function parseBatch(
  envelope: BatchEnvelope,
  definition: TestDefinition,
): { batch: AnswerBatch; rejected: RejectedItem[] } {
  const answers = parseItems(envelope.answers, ANSWER_RULES, definition);
  const visits = parseItems(envelope.visits, VISIT_RULES, definition);
  return {
    batch: { answers: answers.accepted, visits: visits.accepted },
    rejected: [...answers.rejected, ...visits.rejected],
  };
}

function parseItems<Item extends { questionId: string }>(
  inputs: unknown[],
  rules: ItemRules<Item>,
  definition: TestDefinition,
): { accepted: Item[]; rejected: RejectedItem[] } {
  const accepted: Item[] = [];
  const rejected: RejectedItem[] = [];
  for (const [index, input] of inputs.entries()) {
    const item = parseItem(input, rules, definition);
    if ('questionId' in item) {
      accepted.push(item);
    } else {
      rejected.push({ list: rules.list, index, ...item });
    }
  }
  return { accepted, rejected };
}

function parseItem<Item extends { questionId: string }>(
  input: unknown,
  rules: ItemRules<Item>,
  definition: TestDefinition,
): Item | Refusal {
  const parsed = rules.schema.safeParse(input);
  if (!parsed.success) {
    const messages = toFieldErrors(parsed.error.issues).map(({ message }) => message);
    return { code: 'malformed', message: messages.join('; ') };
  }
  const { questionId } = parsed.data;
  const question = definition.questionsById.get(questionId);
  if (!question) {
    return { code: 'unknownQuestion', message: `questionId ${questionId} is not in the test` };
  }
  return rules.normalize(parsed.data, question);
}

function normalizeAnswer(
  change: AnswerChange,
  { type, window }: DefinedQuestion,
): AnswerChange | Refusal {
  if (!isWithinWindow(change.changedAtMs, window)) {
    return refuseStamp('changedAtMs', change.changedAtMs, window);
  }
  const changedAtMs = Math.floor(change.changedAtMs);
  if (change.value === undefined) {
    return { ...change, changedAtMs };
  }
  const value = normalizeValue(type, change.value);
  if (value === undefined) {
    return { code: 'invalidValue', message: `value must be null or ${VALUE_REQUIREMENTS[type]}` };
  }
  return { ...change, value, changedAtMs };
}

/** A visit that outlasts its window is cut at the end of the window. */
function normalizeVisit(visit: Visit, { window }: DefinedQuestion): Visit | Refusal {
  if (!isWithinWindow(visit.startMs, window)) {
    return refuseStamp('startMs', visit.startMs, window);
  }
  const endMs = Math.floor(Math.min(visit.endMs, window.endMs));
  return { ...visit, startMs: Math.floor(visit.startMs), endMs };
}

function isWithinWindow(stampMs: number, { startMs, endMs }: TimeWindow): boolean {
  return startMs <= stampMs && stampMs <= endMs;
}

function refuseStamp(field: string, stampMs: number, { startMs, endMs }: TimeWindow): Refusal {
  const message = `${field} must be between ${startMs} and ${endMs}, received ${stampMs}`;
  return { code: 'outsideWindow', message };
}
