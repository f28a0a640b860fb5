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

/** A validation failure of one field; `requirement` starts with "must". */
export class InvalidFieldError extends ValidationError {
  constructor(field: string, code: string, requirement: string) {
    super([{ field, code, message: `${field} ${requirement}` }]);
  }
}

/** Another write changed the resource after the client loaded it. */
export class VersionConflictError extends ApiError {
  constructor(currentVersion: number, receivedVersion: number) {
    super(409, 'versionConflict', `version must be ${currentVersion}, received ${receivedVersion}`);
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
