import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { Clock } from '../common/clock.js';
import { Database, type Executor } from '../common/database/database.js';
import { addMs, MINUTE_MS } from '../common/durations.js';
import { NotFoundError, VersionConflictError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, type PageQuery, toPage } from '../common/pagination.js';
import { QuestionQualityService } from '../question-quality/question-quality.service.js';
import { ContentLock } from '../questions/content-lock.js';
import { QuestionKeysService } from '../questions/question-keys.service.js';
import type { KeyColumns } from '../questions/questions.tables.js';
import { applyKeyChange } from './key-change.js';
import { buildRegradePreview } from './regrade-preview.js';
import { RegradePreviewRepository } from './regrade-preview.repository.js';
import { RegradesRepository } from './regrades.repository.js';
import type { Regrade, RegradeInput, RegradePreview } from './regrades.schemas.js';
import type { RegradeRow } from './regrades.tables.js';

const DELAY_THRESHOLD_MS = MINUTE_MS;

@Injectable()
export class RegradesService {
  constructor(
    private readonly database: Database,
    private readonly repository: RegradesRepository,
    private readonly previewRepository: RegradePreviewRepository,
    private readonly keysService: QuestionKeysService,
    private readonly qualityService: QuestionQualityService,
    private readonly contentLock: ContentLock,
    private readonly clock: Clock,
  ) {}

  async previewRegrade(questionId: string, input: RegradeInput): Promise<RegradePreview> {
    const key = await this.buildNewKey(this.database, questionId, input);
    const groups = await this.previewRepository.listResponseGroups(questionId);
    return buildRegradePreview(groups, questionId, key);
  }

  /** Commits the new key, which every later submit uses. RegradeRunner updates the stored results. */
  async startRegrade(questionId: string, input: RegradeInput): Promise<Regrade> {
    const row = await this.contentLock.runInTransaction(async (transaction) => {
      const key = await this.buildNewKey(transaction, questionId, input);
      await this.keysService.replaceKey(transaction, questionId, key);
      await this.qualityService.closeKeyFindings(transaction, questionId);
      const now = this.clock.now();
      return this.repository.insertRegrade(transaction, {
        questionId,
        change: input.change,
        attemptCount: await this.repository.countSubmittedAttempts(transaction, questionId),
        createdAt: now,
        checkpointAt: now,
      });
    });
    return toRegrade(row, this.clock.now());
  }

  async getRegrade(id: string): Promise<Regrade> {
    const row = await this.repository.findById(this.database, id);
    if (!row) {
      throw new NotFoundError('regrade', id);
    }
    return toRegrade(row, this.clock.now());
  }

  async listRegrades(questionId: string, { cursor, limit }: PageQuery): Promise<Page<Regrade>> {
    const beforeOrdinal = decodeCursor(cursor, z.int());
    const rows = await this.repository.listByQuestion(questionId, limit + 1, beforeOrdinal);
    const { items, nextCursor } = toPage(rows, limit, ({ ordinal }) => ordinal);
    return { items: items.map((row) => toRegrade(row, this.clock.now())), nextCursor };
  }

  private async buildNewKey(
    executor: Executor,
    questionId: string,
    { change, version }: RegradeInput,
  ): Promise<KeyColumns> {
    const question = await this.repository.findQuestion(executor, questionId);
    if (!question) {
      throw new NotFoundError('question', questionId);
    }
    if (question.version !== version) {
      throw new VersionConflictError(question.version, version);
    }
    return applyKeyChange(question, change);
  }
}

function toRegrade(row: RegradeRow, now: Date): Regrade {
  const { id, questionId, change, processedCount, changedCount } = row;
  return {
    id,
    questionId,
    change,
    status: getStatus(row, now),
    // Attempts are submitted and deleted while a regrade runs.
    attemptCount: row.completedAt ? processedCount : Math.max(row.attemptCount, processedCount),
    processedCount,
    changedCount,
    createdAt: row.createdAt.toISOString(),
  };
}

function getStatus({ completedAt, checkpointAt }: RegradeRow, now: Date): Regrade['status'] {
  if (completedAt) {
    return 'completed';
  }
  return addMs(checkpointAt, DELAY_THRESHOLD_MS) < now ? 'delayed' : 'running';
}
