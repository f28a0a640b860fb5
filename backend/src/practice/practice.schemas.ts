import { z } from 'zod';

import { difficultySchema, examSchema, subjectSchema } from '../common/enums.js';
import { boundedInteger, dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { topicLabelSchema } from '../questions/topics.schemas.js';

const DEFAULT_QUESTION_COUNT = 10;
const MAX_QUESTION_COUNT = 50;
const MAX_DURATION_MIN = 180;
const MAX_FILTER_LENGTH = 300;

function boundedList<Item extends z.ZodType>(item: Item): z.ZodOptional<z.ZodArray<Item>> {
  const error = `must have 1 to ${MAX_FILTER_LENGTH} items`;
  return z.array(item).min(1, { error }).max(MAX_FILTER_LENGTH, { error }).optional();
}

const practiceSourceSchema = z
  .enum(['any', 'unseen', 'wrong', 'bookmarked'])
  .meta({ id: 'PracticeSource' });
export type PracticeSource = z.infer<typeof practiceSourceSchema>;

export const practiceInputSchema = z
  .object({
    id: idSchema.describe('Chosen by the client. A repeated id returns the existing test'),
    exam: examSchema.optional(),
    topicIds: boundedList(idSchema),
    relatedQuestionIds: boundedList(idSchema).describe(
      'Selects the topics of these questions. Only questions of submitted attempts count',
    ),
    chapters: boundedList(z.object({ subject: subjectSchema, chapter: topicLabelSchema })),
    difficulties: boundedList(difficultySchema),
    source: practiceSourceSchema.optional(),
    questionCount: boundedInteger(1, MAX_QUESTION_COUNT)
      .optional()
      .transform((count) => count ?? DEFAULT_QUESTION_COUNT)
      .describe(`An upper bound; ${DEFAULT_QUESTION_COUNT} when absent`),
    durationMin: boundedInteger(1, MAX_DURATION_MIN)
      .optional()
      .describe('Follows the pace of the exam when absent'),
  })
  .meta({ id: 'PracticeInput' });
export type PracticeInput = z.infer<typeof practiceInputSchema>;
export type PracticeFilter = Omit<PracticeInput, 'id' | 'questionCount' | 'durationMin'>;

export const practiceTestSchema = z
  .object({ id: idSchema, title: z.string(), questionCount: z.int(), durationMin: z.int() })
  .meta({ id: 'PracticeTest' });
export type PracticeTest = z.infer<typeof practiceTestSchema>;

export const overviewQuerySchema = z.object({ exam: examSchema });
export type OverviewQuery = z.infer<typeof overviewQuerySchema>;

const questionGroupSchema = z
  .object({
    subject: subjectSchema,
    chapter: z.string(),
    difficulty: difficultySchema,
    counts: z.object({ any: z.int(), unseen: z.int(), wrong: z.int(), bookmarked: z.int() }),
  })
  .meta({ id: 'PracticeQuestionGroup' });
export type QuestionGroup = z.infer<typeof questionGroupSchema>;

const practiceResultSchema = z
  .object({
    attemptId: idSchema,
    title: z.string(),
    submittedAt: dateTimeSchema,
    score: z.number(),
    maxScore: z.number(),
  })
  .meta({ id: 'PracticeResult' });
export type PracticeResult = z.infer<typeof practiceResultSchema>;

export const practiceOverviewSchema = z
  .object({
    secondsPerQuestion: z.int(),
    groups: z.array(questionGroupSchema).describe('The qualifying questions of the exam'),
    recentResults: z.array(practiceResultSchema).describe('In any exam, latest first'),
  })
  .meta({ id: 'PracticeOverview' });
export type PracticeOverview = z.infer<typeof practiceOverviewSchema>;
