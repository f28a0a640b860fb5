import type { z } from 'zod';

import type { Exam } from '../../common/enums.js';
import { findRowFault } from '../../common/table-files/row-fault.js';
import type { TableRow } from '../../common/table-files/table-rows.js';
import { type QuestionInput, questionInputSchema } from '../../questions/questions.schemas.js';
import { type TopicInput, topicLabelSchema } from '../../questions/topics.schemas.js';
import { difficulties, parseExams, statuses, subjects } from './cell-values.js';
import { getColumnOfField, QUESTION_COLUMNS, type QuestionColumn } from './question-columns.js';
import { parseRowAnswer, requireCell, type RowTexts } from './row-answer.js';
import { RowError } from './row-error.js';

/** Stands in for the row's image during validation, which precedes storing it. */
const PENDING_IMAGE_URL = '/uploads/00000000-0000-0000-0000-000000000000';

export interface ParsedQuestion {
  /**
   * Has no `topicId` yet, and `imageUrl` and inline images hold the file's own references.
   * `status` is `draft` only for a row that asks to stay one.
   */
  input: QuestionInput;
  /** `exams` is empty when the row names none. */
  topic: TopicInput | null;
}

export interface ParsedRow extends ParsedQuestion {
  hasNumberedKey: boolean;
}

/** Throws RowError for the first fault of the row. */
export function parseQuestionRow(row: TableRow<QuestionColumn>): ParsedRow {
  const texts = readTexts(row);
  const status = texts.status === '' ? 'published' : statuses.parseValue(texts.status);
  const isDraft = status === 'draft';
  if (texts.image === '') {
    requireCell(texts, 'question');
  }
  const exams = parseExams(texts.exams);
  const { hasNumberedKey, ...answer } = parseRowAnswer(texts, {
    isDraft,
    isJeeAdvanced: exams.includes('jeeAdvanced'),
  });
  const input = validate(
    questionInputSchema,
    {
      ...answer,
      status,
      text: texts.question,
      explanation: texts.explanation,
      imageUrl: texts.image === '' ? null : PENDING_IMAGE_URL,
      difficulty: texts.difficulty === '' ? undefined : difficulties.parseValue(texts.difficulty),
      sourceYear: parseYear(texts.source_year),
    },
    texts,
  );
  const hasNoTopic = isDraft && texts.subject + texts.chapter + texts.topic === '';
  return {
    input: { ...input, imageUrl: texts.image || null },
    topic: hasNoTopic ? null : parseTopic(texts, exams),
    hasNumberedKey,
  };
}

function readTexts(row: TableRow<QuestionColumn>): RowTexts {
  const fault = findRowFault(row, QUESTION_COLUMNS);
  if (fault) {
    throw new RowError(fault.code, fault.column, fault.detail, fault.value);
  }
  const entries = QUESTION_COLUMNS.map((column) => [column, row.cells[column]?.text ?? '']);
  return Object.fromEntries(entries) as RowTexts;
}

function parseYear(text: string): number | null {
  if (text === '') {
    return null;
  }
  if (!/^\d,?\d{3}(?:\.0+)?$/.test(text)) {
    throw new RowError(
      'unknownValue',
      'source_year',
      'source_year must be a year such as 2024',
      text,
    );
  }
  return Number(text.replace(',', ''));
}

function parseTopic(texts: RowTexts, exams: Exam[]): TopicInput {
  const parseLabel = (column: QuestionColumn): string =>
    validate(topicLabelSchema, requireCell(texts, column), texts, column);
  const subject = subjects.parseValue(requireCell(texts, 'subject'));
  const chapter = parseLabel('chapter');
  return { exams, subject, chapter, name: texts.topic === '' ? chapter : parseLabel('topic') };
}

/** Applies a schema of the question bank, so that a row has the limits of the question editor. */
function validate<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  texts: RowTexts,
  knownColumn?: QuestionColumn,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const column = knownColumn ?? getColumnOfField(issue?.path.join('.') ?? '');
  throw new RowError('limitExceeded', column, `${column} ${issue?.message}`, texts[column]);
}
