import { z } from 'zod';

import { examSchema } from '../common/enums.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { idSchema } from '../common/validation/field-schemas.js';

export const leaderboardQuerySchema = pageQuerySchema.extend({
  testId: idSchema.optional().describe('Selects the leaderboard of a test. Set this or exam'),
  exam: examSchema.optional().describe('Selects the weekly leaderboard of an exam'),
  week: z.enum(['current', 'previous'], 'must be current or previous').default('current'),
  scope: z.enum(['all', 'friends'], 'must be all or friends').default('all'),
});
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;

const entrySchema = z
  .object({
    rank: z.int().describe('1 + the number of higher scores in the scope'),
    displayName: z.string(),
    score: z.number(),
    testCount: z.int().describe('The number of ranked attempts that the score adds up'),
    isOwn: z.boolean(),
  })
  .meta({ id: 'LeaderboardEntry' });
export type LeaderboardEntry = z.infer<typeof entrySchema>;

export const leaderboardSchema = createPageSchema(entrySchema)
  .extend({
    exam: examSchema,
    test: z.object({ title: z.string(), maxScore: z.number() }).nullable(),
    entryCount: z.int(),
    ownEntry: entrySchema.nullable().describe('Null when the user has no ranked attempt here'),
  })
  .meta({ id: 'Leaderboard' });
export type Leaderboard = z.infer<typeof leaderboardSchema>;
