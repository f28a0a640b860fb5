import { z } from 'zod';

import { questionTypeSchema, subjectSchema } from '../common/enums.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import {
  booleanParameterSchema,
  boundedText,
  dateTimeSchema,
  idSchema,
} from '../common/validation/field-schemas.js';
import { answerValueSchema, outcomeSchema } from '../grading/grading.schemas.js';
import { glyphTableSchema, richDocumentSchema } from '../rich-text/rich-text.schemas.js';

const MAX_NOTE_LENGTH = 1000;

export const mistakeCauseSchema = z
  .enum(['concept', 'calculation', 'misread', 'guess'])
  .meta({ id: 'MistakeCause' });

const cardStatusSchema = z.enum(['due', 'scheduled', 'fixed']).meta({ id: 'RevisionCardStatus' });
export type CardStatus = z.infer<typeof cardStatusSchema>;

export const cardScopeSchema = z.object({
  subject: subjectSchema.optional(),
  topicId: idSchema.optional(),
});
export type CardScope = z.infer<typeof cardScopeSchema>;

export const cardQuerySchema = pageQuerySchema.extend({
  ...cardScopeSchema.shape,
  status: cardStatusSchema.optional(),
  cause: mistakeCauseSchema.optional(),
  isBookmarked: booleanParameterSchema,
  hasNote: booleanParameterSchema,
});
export type CardQuery = z.infer<typeof cardQuerySchema>;

export const annotationSchema = z
  .object({
    questionId: idSchema,
    cause: mistakeCauseSchema.nullable(),
    note: z.string(),
    isBookmarked: z.boolean(),
  })
  .meta({ id: 'Annotation' });
export type Annotation = z.infer<typeof annotationSchema>;

export const annotationListSchema = z
  .object({ items: z.array(annotationSchema).describe('At most one per question of the attempt') })
  .meta({ id: 'AnnotationList' });
export type AnnotationList = z.infer<typeof annotationListSchema>;

export const annotationChangeSchema = z
  .object({
    cause: mistakeCauseSchema.nullable(),
    note: boundedText(0, MAX_NOTE_LENGTH),
    isBookmarked: z.boolean(),
  })
  .partial()
  .refine((change) => Object.keys(change).length > 0, 'must have cause, note or isBookmarked')
  .meta({ id: 'AnnotationChange' });
export type AnnotationChange = z.infer<typeof annotationChangeSchema>;

const cardSchema = annotationSchema
  .extend({
    subject: subjectSchema,
    topicName: z.string(),
    excerpt: z.string(),
    addedAt: dateTimeSchema,
    mistakeCount: z.int().describe('Wrong answers in submitted tests'),
    status: cardStatusSchema.nullable().describe('Null when mistakeCount is 0'),
    dueAt: dateTimeSchema.nullable(),
    correctStreak: z.int(),
    requiredStreak: z.int().describe('The correctStreak at which the mistake is fixed'),
  })
  .meta({ id: 'RevisionCard' });
export type Card = z.infer<typeof cardSchema>;

export const cardPageSchema = createPageSchema(cardSchema).meta({ id: 'RevisionCardPage' });
export type CardPage = z.infer<typeof cardPageSchema>;

export const revisionSummarySchema = z
  .object({
    dueCount: z.int(),
    scheduledCount: z.int(),
    fixedCount: z.int(),
    reservedCount: z.int().describe('Cards withheld until the student submits another test'),
    nextDueAt: dateTimeSchema.nullable().describe('Of the earliest scheduled card'),
  })
  .meta({ id: 'RevisionSummary' });
export type RevisionSummary = z.infer<typeof revisionSummarySchema>;

export const notebookTopicsSchema = z
  .object({ topics: z.array(z.object({ id: idSchema, name: z.string(), subject: subjectSchema })) })
  .meta({ id: 'NotebookTopics' });
export type NotebookTopics = z.infer<typeof notebookTopicsSchema>;

const questionFields = {
  type: questionTypeSchema,
  text: richDocumentSchema,
  options: z.array(richDocumentSchema),
};

const dueQuestionSchema = z
  .object({
    ...questionFields,
    id: idSchema,
    subject: subjectSchema,
    topicName: z.string(),
    reviewCount: z.int().describe('To send back with the review'),
  })
  .meta({ id: 'DueQuestion' });

export const reviewQueueSchema = z
  .object({
    questions: z.array(dueQuestionSchema).describe('Longest due first, without their keys'),
    glyphs: glyphTableSchema,
  })
  .meta({ id: 'ReviewQueue' });
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;

export const reviewInputSchema = z
  .object({
    value: answerValueSchema,
    reviewCount: z
      .int()
      .min(0, 'must be at least 0')
      .describe('From the queue. A repeated value returns the stored review'),
  })
  .meta({ id: 'ReviewInput' });
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const cardSolutionSchema = z
  .object({
    card: cardSchema,
    question: z.object({
      ...questionFields,
      correctOptions: z.array(z.int()),
      numericRanges: z.array(z.object({ min: z.number(), max: z.number() })),
      explanation: richDocumentSchema,
    }),
    response: z.object({ value: answerValueSchema, outcome: outcomeSchema }),
    glyphs: glyphTableSchema,
  })
  .meta({ id: 'RevisionSolution' });
export type CardSolution = z.infer<typeof cardSolutionSchema>;
