import { Injectable } from '@nestjs/common';

import { TestAccessService } from '../catalog/test-access.service.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { addMs, MINUTE_MS } from '../common/durations.js';
import { NotFoundError } from '../common/errors/api-error.js';
import type { AuthUser } from '../common/http/access.js';
import type { UnrankedReason } from '../results/results.schemas.js';
import { createClosedError, isOverdue } from './attempt-rules.js';
import { AttemptViewsService } from './attempt-views.service.js';
import { AttemptsRepository, type VersionedAttempt } from './attempts.repository.js';
import type { Attempt } from './attempts.schemas.js';
import type { AttemptRow } from './attempts.tables.js';
import { ExpiryService } from './expiry.service.js';

type Candidate = Pick<AuthUser, 'id' | 'role'>;

@Injectable()
export class AttemptsService {
  constructor(
    private readonly database: Database,
    private readonly repository: AttemptsRepository,
    private readonly testAccessService: TestAccessService,
    private readonly expiryService: ExpiryService,
    private readonly viewsService: AttemptViewsService,
    private readonly clock: Clock,
  ) {}

  /** Resumes the running attempt, even when its test is no longer available, or starts one. */
  async startAttempt(user: Candidate, testId: string): Promise<Attempt> {
    const found = await this.repository.findLatest(user.id, testId);
    const latest = found && (await this.expireIfOverdue(found));
    if (latest?.status === 'inProgress') {
      return this.viewsService.buildView(latest);
    }
    const attempt = await this.createAttempt(user, testId, latest);
    // Without an attempt, a concurrent request has started one, which the next call resumes.
    return attempt
      ? this.viewsService.buildView(attempt, new Map())
      : this.startAttempt(user, testId);
  }

  async getAttempt(userId: string, id: string): Promise<Attempt> {
    return this.viewsService.buildView(await this.getOwnedAttempt(userId, id));
  }

  async discardAttempt(userId: string, id: string): Promise<Attempt> {
    await this.repository.abandonRunning(userId, id, this.clock.now());
    const attempt = await this.getOwnedAttempt(userId, id);
    if (attempt.status !== 'abandoned') {
      throw createClosedError(attempt);
    }
    return this.viewsService.buildView(attempt);
  }

  /** Returns the user's attempt, which is submitted first when it is overdue. */
  async getOwnedAttempt(userId: string, id: string): Promise<VersionedAttempt> {
    const attempt = await this.repository.findOwned(userId, id);
    if (!attempt) {
      throw new NotFoundError('Attempt', id);
    }
    return this.expireIfOverdue(attempt);
  }

  private async expireIfOverdue(attempt: VersionedAttempt): Promise<VersionedAttempt> {
    if (!isOverdue(attempt, this.clock.now())) {
      return attempt;
    }
    await this.expiryService.expireAttempts([attempt.id]);
    return this.getOwnedAttempt(attempt.userId, attempt.id);
  }

  private createAttempt(
    user: Candidate,
    testId: string,
    previous: AttemptRow | undefined,
  ): Promise<VersionedAttempt | undefined> {
    return this.database.transaction(async (transaction) => {
      const test = await this.testAccessService.lockStartableTest(transaction, user, testId);
      const now = this.clock.now();
      const isPractice = test.ownerId !== null;
      if (previous) {
        // The marks that a retake carries imply the key as much as the solutions do.
        await this.repository.recordKeyServed(transaction, previous, now);
      }
      const attempt = await this.repository.insertAttempt(transaction, {
        userId: user.id,
        testId,
        attemptNumber: (previous?.attemptNumber ?? 0) + 1,
        unrankedReason: isPractice ? 'practice' : getUnrankedReason(user, previous),
        isKeyKnown: isPractice || previous?.status === 'submitted' || previous?.isKeyKnown === true,
        startedAt: now,
        endsAt: addMs(now, test.durationMin * MINUTE_MS),
      });
      return attempt && { ...attempt, contentVersion: test.contentVersion };
    });
  }
}

function getUnrankedReason(
  user: Candidate,
  previous: AttemptRow | undefined,
): UnrankedReason | null {
  if (user.role === 'editor') {
    return 'editor';
  }
  return previous ? 'retake' : null;
}
