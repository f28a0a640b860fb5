import { z } from 'zod';

export const mistakeCauseSchema = z
  .enum(['concept', 'calculation', 'misread', 'guess'])
  .meta({ id: 'MistakeCause' });
