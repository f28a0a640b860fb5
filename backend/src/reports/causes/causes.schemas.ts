import { z } from 'zod';

import { mistakeCauseSchema } from '../../revision/revision.schemas.js';

const causeTotalSchema = z.object({
  cause: mistakeCauseSchema.nullable().describe('Null for wrong answers without a cause'),
  answerCount: z.int(),
  marksLost: z.number().describe('The marks of a correct answer plus the penalty'),
});
export type CauseTotal = z.infer<typeof causeTotalSchema>;

export const causeReportSchema = z
  .object({ totals: z.array(causeTotalSchema).describe('Most marks first; null cause last') })
  .meta({ id: 'CauseReport' });
export type CauseReport = z.infer<typeof causeReportSchema>;
