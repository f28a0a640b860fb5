import { customType, pgEnum } from 'drizzle-orm/pg-core';

import { type AnswerValue, outcomeSchema } from './grading.schemas.js';

export const outcomeEnum = pgEnum('outcome', outcomeSchema.enum);

/** Drizzle's own jsonb column parses a string twice, which turns the answer "5" into 5. */
export const answerValue = customType<{ data: NonNullable<AnswerValue>; driverData: unknown }>({
  dataType: () => 'jsonb',
  toDriver: (value) => JSON.stringify(value),
});
