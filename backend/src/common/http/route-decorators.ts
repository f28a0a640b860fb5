import { applyDecorators, HttpCode, HttpStatus, Param, SerializeOptions } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';

import { idSchema } from '../validation/field-schemas.js';

/** Declares the response body for OpenAPI and strips every field that `schema` does not list. */
export function Returns(schema: z.ZodType, status: HttpStatus = HttpStatus.OK): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    SerializeOptions({ schema }),
    ApiResponse({ status, standardSchema: schema }),
  );
}

export function ReturnsNoContent(): MethodDecorator {
  const status = HttpStatus.NO_CONTENT;
  return applyDecorators(HttpCode(status), ApiResponse({ status }));
}

/** Injects a path parameter that must be a UUID. */
export function IdParam(name: string = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
