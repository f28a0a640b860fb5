import { Reflector } from '@nestjs/core';
import type { ExecutionContext } from '@nestjs/common';
import { expect, it } from 'vitest';

import { AuthGuard } from './auth.guard.js';
import type { SessionsService } from './sessions.service.js';

it('refuses a route that declares no access policy', async () => {
  const guard = new AuthGuard(new Reflector(), {} as SessionsService);
  const context = { getHandler: () => () => undefined, getClass: () => class {} };

  const decision = guard.canActivate(context as unknown as ExecutionContext);

  await expect(decision).rejects.toMatchObject({ status: 403 });
});
