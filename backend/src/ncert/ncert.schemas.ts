import { z } from 'zod';

import { subjectSchema } from '../common/enums.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { boundedInteger, boundedText, idSchema } from '../common/validation/field-schemas.js';
import { glyphTableSchema, richDocumentSchema } from '../rich-text/rich-text.schemas.js';
import { parseImageUrl } from '../uploads/image-url.js';

const ncertClassSchema = z.enum(['XI', 'XII'], 'must be XI or XII').meta({ id: 'NcertClass' });
export type NcertClass = z.infer<typeof ncertClassSchema>;

const bookShape = { classLevel: ncertClassSchema, subject: subjectSchema };
const chapterSchema = boundedText(1, 120);
const exerciseSchema = boundedText(1, 40);

export const ncertInputSchema = z
  .object({
    ...bookShape,
    chapter: chapterSchema,
    exercise: exerciseSchema,
    questionNo: boundedText(1, 20),
    body: boundedText(1, 20_000),
    imageUrl: z.string().refine(parseImageUrl, 'must be the url of an upload').nullish(),
  })
  .meta({ id: 'NcertInput' });
export type NcertInput = z.infer<typeof ncertInputSchema>;
export type NcertLocation = Omit<NcertInput, 'body' | 'imageUrl'>;

export const ncertUpdateSchema = ncertInputSchema.extend({
  version: boundedInteger(1, 2 ** 31 - 1),
});
export type NcertUpdate = z.infer<typeof ncertUpdateSchema>;

export const ncertLocationSchema = z.object({
  ...bookShape,
  chapter: z.string(),
  exercise: z.string(),
  questionNo: z.string(),
});

export const ncertSourceSchema = ncertLocationSchema
  .extend({ id: idSchema, version: z.int(), body: z.string(), imageUrl: z.string().nullable() })
  .meta({ id: 'NcertSource' });
export type NcertSource = z.infer<typeof ncertSourceSchema>;

const ncertSummarySchema = ncertLocationSchema
  .extend({ id: idSchema, excerpt: z.string() })
  .meta({ id: 'NcertSummary' });
export type NcertSummary = z.infer<typeof ncertSummarySchema>;
export const ncertSummaryPageSchema = createPageSchema(ncertSummarySchema);

export const ncertSolutionSchema = ncertSummarySchema
  .extend({
    version: z.int(),
    document: richDocumentSchema,
    glyphs: glyphTableSchema,
    previousId: idSchema.nullable().describe('In the same chapter, across exercises'),
    nextId: idSchema.nullable(),
    position: z.int().describe('From 1, within the chapter'),
    chapterSolutionCount: z.int(),
  })
  .meta({ id: 'NcertSolution' });
export type NcertSolution = z.infer<typeof ncertSolutionSchema>;

const ncertGroupSchema = z
  .object({ name: z.string(), solutionCount: z.int() })
  .meta({ id: 'NcertGroup' });
/** A chapter or an exercise. */
export type NcertGroup = z.infer<typeof ncertGroupSchema>;
export const ncertGroupPageSchema = createPageSchema(ncertGroupSchema);

export const chapterQuerySchema = pageQuerySchema.extend(bookShape);
export type ChapterQuery = z.infer<typeof chapterQuerySchema>;

export const exerciseQuerySchema = chapterQuerySchema.extend({ chapter: chapterSchema });
export type ExerciseQuery = z.infer<typeof exerciseQuerySchema>;

export const solutionQuerySchema = pageQuerySchema.extend({
  classLevel: ncertClassSchema.optional(),
  subject: subjectSchema.optional(),
  chapter: chapterSchema.optional(),
  exercise: exerciseSchema.optional(),
  search: boundedText(0, 200).optional(),
});
export type SolutionQuery = z.infer<typeof solutionQuerySchema>;
