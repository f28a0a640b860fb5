import { z } from 'zod';

import { questionFilterQuerySchema } from '../../questions/question-bank.schemas.js';

export const exportQuerySchema = questionFilterQuerySchema.extend({
  format: z
    .enum(['csv', 'zip'], 'must be csv or zip')
    .default('zip')
    .describe('A ZIP archive holds the CSV file and its images'),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;
