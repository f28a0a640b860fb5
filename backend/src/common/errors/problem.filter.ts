import { STATUS_CODES } from 'node:http';

import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { describeError } from '../logging.js';
import { ApiError, RateLimitError } from './api-error.js';
import type { Problem } from './problem.schemas.js';

const CODE_BY_STATUS: Record<number, string> = {
  404: 'notFound',
  413: 'payloadTooLarge',
  415: 'unsupportedMediaType',
};

/** Sends every error as problem details and logs those that the server did not expect. */
@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<FastifyRequest>();
    const reply = host.switchToHttp().getResponse<FastifyReply>();

    const apiError = toApiError(error);
    if (apiError.status === 500) {
      request.log.error(describeError(error));
    }
    if (apiError instanceof RateLimitError) {
      reply.header('retry-after', apiError.retryAfterSec);
    }
    const problem: Problem = {
      title: STATUS_CODES[apiError.status] ?? 'Error',
      status: apiError.status,
      code: apiError.code,
      detail: apiError.message,
      errors: apiError.fieldErrors,
      correlationId: request.id,
    };
    reply.status(apiError.status).type('application/problem+json').send(problem);
  }
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof Error) {
    const status = getHttpStatus(error);
    if (status >= 400 && status < 500) {
      return new ApiError(status, CODE_BY_STATUS[status] ?? 'malformedRequest', error.message);
    }
  }
  return new ApiError(500, 'internalError', 'The server failed to process the request');
}

/** Reads the status of a NestJS exception, or of an error from Fastify or one of its plugins. */
function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return 'statusCode' in error && typeof error.statusCode === 'number' ? error.statusCode : 500;
}
