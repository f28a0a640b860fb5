import { z } from 'zod';

import { examSchema } from '../common/enums.js';
import { idSchema } from '../common/validation/field-schemas.js';

const reportPeriodSchema = z.enum(['week', 'month', 'quarter', 'all']).meta({ id: 'ReportPeriod' });
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

export const reportQuerySchema = z.object({
  exam: examSchema.optional(),
  period: reportPeriodSchema.default('all'),
  studentId: idSchema.optional().describe("A linked student; by default the caller's own reports"),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;
