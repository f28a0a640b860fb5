import { z } from 'zod';

import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';

/** Some questions of one attempt, for a report that opens them in Solutions. */
export const attemptQuestionsSchema = z.object({
  attemptId: idSchema,
  testTitle: z.string(),
  submittedAt: dateTimeSchema,
  questionIds: z.array(idSchema),
});
