import { z } from 'zod/v3';

import { DEFAULT_WORDING, WORDING_BY_CODE, WORDING_BY_STATUS } from './errorWording';

const problemSchema = z.object({
  code: z.string(),
  detail: z.string().optional(),
  errors: z
    .array(z.object({ field: z.string(), code: z.string(), message: z.string() }))
    .optional(),
});

type Problem = z.infer<typeof problemSchema>;

/** `ApiError.status` of a request that received no response. */
const NO_RESPONSE_STATUS = 0;

/** A failed API request. `message` is technical; show users `getErrorMessage(error)`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or 0 after a network failure or a timeout. */
  readonly status: number;
  /** The server's stable problem code, `network`, `timeout` or `unexpectedResponse`. */
  readonly code: string;
  readonly fieldErrors: NonNullable<Problem['errors']>;

  constructor(status: number, problem: Problem) {
    super(problem.detail ?? problem.code);
    this.status = status;
    this.code = problem.code;
    this.fieldErrors = problem.errors ?? [];
  }
}

export function createOfflineError(code: 'network' | 'timeout', detail: string): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, { code, detail });
}

/** Converts an error response. A proxy's error page is not a problem details document. */
export function createResponseError(status: number, body: string): ApiError {
  try {
    return new ApiError(status, problemSchema.parse(JSON.parse(body)));
  } catch {
    const detail = `HTTP ${status} response has no problem details body`;
    return new ApiError(status, { code: 'unexpectedResponse', detail });
  }
}

/** Whether the request received no response. The server may still have processed it. */
export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.status === NO_RESPONSE_STATUS;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the sentence that a user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return DEFAULT_WORDING;
  return WORDING_BY_CODE[error.code] ?? WORDING_BY_STATUS[error.status] ?? DEFAULT_WORDING;
}
