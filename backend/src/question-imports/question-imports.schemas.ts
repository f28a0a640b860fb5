import { z } from 'zod';

import { questionTypeSchema, subjectSchema } from '../common/enums.js';
import { createPageSchema } from '../common/pagination.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { questionDocumentsSchema, questionSchema } from '../questions/questions.schemas.js';
import { glyphTableSchema } from '../rich-text/rich-text.schemas.js';
import { QUESTION_COLUMNS } from './rows/question-columns.js';

export const importStatusSchema = z
  .enum(['reading', 'ready', 'running', 'completed', 'failed'])
  .meta({ id: 'ImportStatus' });

const questionColumnSchema = z.enum(QUESTION_COLUMNS).meta({ id: 'QuestionColumn' });

export const rejectionCodeSchema = z
  .enum([
    'dateCell',
    'errorCell',
    'unclosedQuote',
    'extraCells',
    'unreadableText',
    'missingValue',
    'unknownValue',
    'limitExceeded',
    'tooManyOptions',
    'typeMismatch',
    'typeRequired',
    'invalidOptionAnswer',
    'answerIsOptionText',
    'ambiguousOptionAnswer',
    'zeroBasedAnswers',
    'invalidNumericAnswer',
    'ambiguousNumericAnswer',
    'answerDiffersInFile',
    'answerDiffersInBank',
    'imageNotFound',
    'ambiguousImage',
    'invalidImage',
    'invalidRichText',
  ])
  .meta({ id: 'RejectionCode' });
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

const rowRejectionSchema = z
  .object({
    rowNumber: z.int().describe('As a spreadsheet shows it'),
    column: questionColumnSchema.nullable(),
    code: rejectionCodeSchema,
    value: z
      .string()
      .describe('The start of the offending text, or the number of a conflicting row'),
    detail: z.string(),
  })
  .meta({ id: 'RowRejection' });
export type RowRejection = z.infer<typeof rowRejectionSchema>;
export const rejectionPageSchema = createPageSchema(rowRejectionSchema);

export const importOptionsSchema = z.object({
  publish: z.boolean().default(false),
  openForPractice: z.boolean().default(false),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const questionImportSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    status: importStatusSchema,
    publish: z.boolean(),
    openForPractice: z.boolean(),
    rowCount: z.int().describe('The sum of the five other counts'),
    pendingCount: z.int(),
    publishedCount: z.int(),
    draftCount: z.int(),
    duplicateCount: z.int(),
    rejectedCount: z.int(),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'QuestionImport' });
export type QuestionImport = z.infer<typeof questionImportSchema>;
export const questionImportPageSchema = createPageSchema(questionImportSchema);

const newTopicSchema = z.object({
  subject: subjectSchema,
  chapter: z.string(),
  name: z.string(),
  questionCount: z.int(),
});
export type NewTopic = z.infer<typeof newTopicSchema>;

const fileSummarySchema = z.object({
  recognizedColumns: z.array(z.object({ title: z.string(), column: questionColumnSchema })),
  ignoredColumns: z.array(z.string()),
  hasEmbeddedImages: z.boolean().describe('The workbook holds pictures, which are not imported'),
  newTopicCount: z.int(),
  newTopics: z.array(newTopicSchema).describe('The first 50'),
  draftOnlyCount: z.int().describe('Pending rows that are incomplete or marked as drafts'),
});
export type FileSummary = z.infer<typeof fileSummarySchema>;

const sampleQuestionSchema = z
  .object({
    rowNumber: z.int(),
    type: questionTypeSchema,
    correctOptions: questionSchema.shape.correctOptions,
    numericRanges: questionSchema.shape.numericRanges,
    ...questionDocumentsSchema.shape,
  })
  .meta({ id: 'SampleQuestion' });

export const importPreviewSchema = fileSummarySchema
  .extend({ samples: z.array(sampleQuestionSchema), glyphs: glyphTableSchema })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;
