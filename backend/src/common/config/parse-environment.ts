import type { z } from 'zod';

import { CommandError } from '../errors/command-error.js';

/** Validates environment variables. An empty value counts as unset; errors never quote values. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new CommandError(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.data;
}
