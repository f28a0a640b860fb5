import { StandardSchemaValidationPipe } from '@nestjs/common';
import type { z } from 'zod';

import { ValidationError } from '../errors/api-error.js';
import type { FieldError } from '../errors/problem.schemas.js';

const MAX_REPORTED_ISSUE_COUNT = 50;

/** Prefixes each message with its field: "durationMin must be between 1 and 240, received 300". */
export function toFieldErrors(issues: readonly z.core.$ZodIssue[]): FieldError[] {
  return issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map((issue) => {
    const field = issue.path.join('.');
    const separator = issue.message.startsWith('must') ? ' ' : ': ';
    return {
      field,
      code: issue.code,
      message: `${field || 'request'}${separator}${issue.message}`,
    };
  });
}

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    // Every schema in this server is a Zod schema.
    exceptionFactory: (issues) => new ValidationError(toFieldErrors(issues as z.core.$ZodIssue[])),
  });
}
