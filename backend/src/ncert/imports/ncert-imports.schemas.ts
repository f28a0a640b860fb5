import { z } from 'zod';

import { rejectionCodeSchema } from '../../question-imports/question-imports.schemas.js';
import { glyphTableSchema, richDocumentSchema } from '../../rich-text/rich-text.schemas.js';
import { ncertLocationSchema } from '../ncert.schemas.js';

export const ncertColumnSchema = z
  .enum(['class', 'subject', 'chapter', 'exercise', 'question_no', 'question', 'solution', 'image'])
  .meta({ id: 'NcertColumn' });
export type NcertColumn = z.infer<typeof ncertColumnSchema>;

const ncertRejectionSchema = z
  .object({
    rowNumber: z.int().describe('As a spreadsheet shows it'),
    column: ncertColumnSchema.nullable(),
    code: z.enum([
      ...rejectionCodeSchema.options,
      'numberCell',
      'solutionDiffersInFile',
      'solutionDiffers',
    ]),
    value: z
      .string()
      .describe('The start of the offending text, or the number of a conflicting row'),
    detail: z.string(),
  })
  .meta({ id: 'NcertRejection' });
export type NcertRejection = z.infer<typeof ncertRejectionSchema>;

export const ncertImportReportSchema = z
  .object({
    newCount: z.int().describe('Rows that were added, or that an import would add'),
    duplicateCount: z.int(),
    rejectedCount: z.int(),
    rejections: z.array(ncertRejectionSchema).describe('The first 100'),
    recognizedColumns: z.array(ncertColumnSchema),
    ignoredColumns: z.array(z.string()),
    hasEmbeddedImages: z.boolean().describe('The workbook holds pictures, which are not imported'),
    samples: z.array(
      ncertLocationSchema.extend({ rowNumber: z.int(), document: richDocumentSchema }),
    ),
    glyphs: glyphTableSchema,
  })
  .meta({ id: 'NcertImportReport' });
export type NcertImportReport = z.infer<typeof ncertImportReportSchema>;
