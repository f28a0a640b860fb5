import { Injectable } from '@nestjs/common';

import { HOUR_MS } from '../common/durations.js';
import type { Role } from '../common/enums.js';
import { ApiError } from '../common/errors/api-error.js';
import { type RateLimit, RateLimiter } from '../common/rate-limits/rate-limiter.js';
import { UsersRepository } from './users.repository.js';

const FAILED_CODE_LOOKUPS_PER_USER: RateLimit = {
  name: 'failedCodeLookupsPerUser',
  maxCount: 10,
  windowMs: HOUR_MS,
};

export interface CodeOwner {
  id: string;
  displayName: string;
}

/** Resolves the codes that users type. Failures of every kind count against one limit per user. */
@Injectable()
export class CodeLookupService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** The link code of a user with another role is refused like an unused one. */
  resolveLinkCode(callerId: string, code: string, role: Role): Promise<CodeOwner> {
    return this.resolveCode(callerId, () => this.repository.findByLinkCode(code, role));
  }

  /** Throws 404 `unknownCode` when `findMatch` resolves to undefined, and 429 past the limit. */
  async resolveCode<Match>(
    callerId: string,
    findMatch: () => Promise<Match | undefined>,
  ): Promise<Match> {
    // Counting before the lookup keeps concurrent guesses within the limit.
    await this.rateLimiter.consume(FAILED_CODE_LOOKUPS_PER_USER, callerId);
    const match = await findMatch();
    if (match === undefined) {
      throw new ApiError(404, 'unknownCode', 'code has no match');
    }
    await this.rateLimiter.refund(FAILED_CODE_LOOKUPS_PER_USER, callerId);
    return match;
  }
}
