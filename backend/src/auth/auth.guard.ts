import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ApiError } from '../common/errors/api-error.js';
import {
  ACCESS_POLICY_KEY,
  type AccessPolicy,
  type AuthenticatedRequest,
} from '../common/http/access.js';
import { SessionsService } from './sessions.service.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Enforces the access policy of every route, and refuses a route that declares none. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const policy = this.reflector.getAllAndOverride<AccessPolicy | undefined>(ACCESS_POLICY_KEY, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (policy === undefined) {
      throw new ApiError(403, 'forbidden', 'The route declares no access policy');
    }
    if (policy === 'public') {
      return true;
    }

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    const user = token && (await this.sessionsService.authenticateToken(token));
    if (!user) {
      throw new ApiError(401, 'unauthenticated', 'Authorization must hold a valid Bearer token');
    }
    if (policy !== 'signedIn' && (user.role === null || !policy.includes(user.role))) {
      const detail = `role must be ${policy.join(' or ')}, received ${user.role}`;
      throw new ApiError(403, 'forbidden', detail);
    }
    request.user = user;
    return true;
  }
}
