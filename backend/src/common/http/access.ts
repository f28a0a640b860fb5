import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';

import type { Role } from '../enums.js';

export const ACCESS_POLICY_KEY = 'accessPolicy';

/** Who may call a route. AuthGuard refuses a route that declares no policy. */
export type AccessPolicy = 'public' | 'signedIn' | Role[];

export interface AuthUser {
  id: string;
  /** Null until onboarding is complete. */
  role: Role | null;
  sessionId: string;
}

export interface AuthenticatedRequest extends FastifyRequest {
  user?: AuthUser;
}

type RouteDecorator = ClassDecorator & MethodDecorator;

export function Public(): RouteDecorator {
  return SetMetadata(ACCESS_POLICY_KEY, 'public');
}

/** Admits any signed-in user, onboarded or not. */
export function SignedIn(): RouteDecorator {
  return applyDecorators(SetMetadata(ACCESS_POLICY_KEY, 'signedIn'), ApiBearerAuth());
}

export function Roles(...roles: Role[]): RouteDecorator {
  return applyDecorators(SetMetadata(ACCESS_POLICY_KEY, roles), ApiBearerAuth());
}

/** Injects the AuthUser of a route that is not public. */
export const CurrentUser = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
