import type { FieldError } from './problem.schemas.js';

/** A refusal that reaches the client as problem details. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly fieldErrors: FieldError[] = [],
  ) {
    super(detail);
  }
}

export class ValidationError extends ApiError {
  constructor(fieldErrors: FieldError[]) {
    const detail = fieldErrors.map((fieldError) => fieldError.message).join('; ');
    super(400, 'validationFailed', detail, fieldErrors);
  }
}

/** Also the reply for a resource that exists but that the user may not know of. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super(404, 'notFound', `${resourceName} ${id} was not found`);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    detail: string,
    readonly retryAfterSec: number,
  ) {
    super(429, 'rateLimited', detail);
  }
}
