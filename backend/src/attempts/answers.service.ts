import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { parseBatch } from './answer-batch.js';
import { AnswersRepository } from './answers.repository.js';
import type { BatchEnvelope, SaveReceipt } from './answers.schemas.js';
import { createClosedError } from './attempt-rules.js';
import { AttemptsService } from './attempts.service.js';
import { TestDefinitionsService, type TestVersion } from './test-definitions.service.js';

const MAX_CACHED_ATTEMPT_COUNT = 50_000;

/** What a save is validated against. The questions and timing of an attempted test are fixed. */
type SaveContext = TestVersion & { endsAt: Date };

@Injectable()
export class AnswersService {
  private readonly contexts = new LRUCache<string, SaveContext>({ max: MAX_CACHED_ATTEMPT_COUNT });

  constructor(
    private readonly database: Database,
    private readonly repository: AnswersRepository,
    private readonly attemptsService: AttemptsService,
    private readonly definitionsService: TestDefinitionsService,
    private readonly clock: Clock,
  ) {}

  /** Takes one statement, except for the first save of an attempt on this instance. */
  async saveAnswers(userId: string, id: string, envelope: BatchEnvelope): Promise<SaveReceipt> {
    const context = await this.getSaveContext(userId, id);
    const definition = await this.definitionsService.getDefinition(this.database, context);
    const { batch, rejected } = parseBatch(envelope, definition);
    const isSaved =
      this.clock.now() < context.endsAt &&
      (await this.repository.mergeBatch(this.database, { id, status: 'inProgress' }, batch));
    if (!isSaved) {
      throw createClosedError(await this.attemptsService.getOwnedAttempt(userId, id));
    }
    return { serverTime: this.clock.now().toISOString(), rejected };
  }

  private async getSaveContext(userId: string, id: string): Promise<SaveContext> {
    const cacheKey = `${userId}:${id}`;
    let context = this.contexts.get(cacheKey);
    if (!context) {
      const { testId, contentVersion, endsAt } = await this.attemptsService.getOwnedAttempt(
        userId,
        id,
      );
      context = { testId, contentVersion, endsAt };
      this.contexts.set(cacheKey, context);
    }
    return context;
  }
}
