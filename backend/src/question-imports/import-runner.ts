import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { addMs, SECOND_MS } from '../common/durations.js';
import { type BulkQuestion, QuestionBulkService } from '../questions/question-bulk.service.js';
import { TopicsService } from '../questions/topics.service.js';
import { QuestionImportsRepository } from './question-imports.repository.js';
import type { ImportRow } from './question-imports.tables.js';
import { RowTypesetter, type TypesetBatch, type TypesetRow } from './row-typesetter.js';
import { StagingRepository } from './staging.repository.js';
import { TopicResolver } from './topic-resolver.js';

export const LEASE_MS = 30 * SECOND_MS;
export const BATCH_SIZE = 400;
const MAX_FAILURE_COUNT = 3;

interface Batch extends TypesetBatch {
  /** The checkpoints before and after the batch; they are equal when no row is left. */
  startCheckpoint: number;
  endCheckpoint: number;
}

interface RunOptions {
  /** Stops the run at its next checkpoint, for any instance to resume. */
  signal?: AbortSignal;
  onCheckpoint?: (questionImport: ImportRow) => void;
}

/**
 * Moves staged rows into the question bank. A batch and its checkpoint commit together, and only
 * from the checkpoint at which the batch was read: of two concurrent runs, the slower one stops.
 */
@Injectable()
export class ImportRunner {
  constructor(
    private readonly database: Database,
    private readonly repository: QuestionImportsRepository,
    private readonly stagingRepository: StagingRepository,
    private readonly rowTypesetter: RowTypesetter,
    private readonly topicsService: TopicsService,
    private readonly questionBulkService: QuestionBulkService,
    private readonly clock: Clock,
  ) {}

  async runImport(id: string, options: RunOptions = {}): Promise<void> {
    const questionImport = await this.repository.findById(id);
    if (questionImport?.status !== 'running') {
      return;
    }
    try {
      await this.runBatches(questionImport, options);
    } catch (error) {
      if (!options.signal?.aborted) {
        await this.recordFailure(id);
        throw error;
      }
    }
    if (options.signal?.aborted) {
      await this.repository.updateImport(this.database, id, ['running'], {
        leaseExpiresAt: this.clock.now(),
      });
    }
  }

  private async runBatches(
    { id, checkpointRowNumber }: ImportRow,
    options: RunOptions,
  ): Promise<void> {
    const topicResolver = new TopicResolver(this.topicsService);
    let batch = await this.prepareBatch(id, checkpointRowNumber);
    while (!options.signal?.aborted) {
      // The next batch is typeset while PostgreSQL writes this one.
      const [updatedImport, nextBatch] = await Promise.all([
        this.commitBatch(id, batch, topicResolver),
        this.prepareBatch(id, batch.endCheckpoint),
      ]);
      if (updatedImport?.status !== 'running') {
        return;
      }
      options.onCheckpoint?.(updatedImport);
      batch = nextBatch;
    }
  }

  private async prepareBatch(id: string, startCheckpoint: number): Promise<Batch> {
    const stagedRows = await this.stagingRepository.listRowsAfter(id, startCheckpoint, BATCH_SIZE);
    const endCheckpoint = stagedRows.at(-1)?.rowNumber ?? startCheckpoint;
    return {
      ...(await this.rowTypesetter.typesetRows(stagedRows)),
      startCheckpoint,
      endCheckpoint,
    };
  }

  /** Returns undefined, and writes no question, if another run has passed the batch's start. */
  private async commitBatch(
    id: string,
    batch: Batch,
    topicResolver: TopicResolver,
  ): Promise<ImportRow | undefined> {
    const { startCheckpoint, endCheckpoint, rejections } = batch;
    const topicIds = await topicResolver.resolveIds(batch.rows.map(({ topic }) => topic));
    return this.database.transaction(async (transaction) => {
      const current = await this.repository.lockAtCheckpoint(transaction, id, startCheckpoint);
      if (!current) {
        return undefined;
      }
      if (startCheckpoint === endCheckpoint) {
        await this.stagingRepository.deleteImages(transaction, id);
        return this.repository.updateImport(transaction, id, ['running'], { status: 'completed' });
      }
      const questions = batch.rows.map((row, index) =>
        toBulkQuestion(row, topicIds[index] ?? null, current),
      );
      const results = await this.questionBulkService.insertQuestions(transaction, questions);
      const inserted = questions.filter((_question, index) => !results[index]?.isDuplicate);
      const publishedCount = inserted.filter(({ input }) => input.status === 'published').length;
      const duplicates = batch.rows.flatMap(({ rowNumber }, index) => {
        const result = results[index];
        return result?.isDuplicate ? { importId: id, rowNumber, questionId: result.id } : [];
      });
      await this.stagingRepository.insertDuplicates(duplicates, transaction);
      await this.stagingRepository.insertRejections(id, rejections, transaction);
      await this.stagingRepository.deleteRowRange(transaction, id, startCheckpoint, endCheckpoint);
      return this.repository.updateImport(transaction, id, ['running'], {
        publishedCount: current.publishedCount + publishedCount,
        draftCount: current.draftCount + inserted.length - publishedCount,
        duplicateCount: current.duplicateCount + duplicates.length,
        rejectedCount: current.rejectedCount + rejections.length,
        checkpointRowNumber: endCheckpoint,
        failureCount: 0,
        leaseExpiresAt: addMs(this.clock.now(), LEASE_MS),
      });
    });
  }

  private async recordFailure(id: string): Promise<void> {
    const failureCount = ((await this.repository.findById(id))?.failureCount ?? 0) + 1;
    const status = failureCount < MAX_FAILURE_COUNT ? 'running' : 'failed';
    await this.repository.updateImport(this.database, id, ['running'], { failureCount, status });
  }
}

function toBulkQuestion(row: TypesetRow, topicId: string | null, options: ImportRow): BulkQuestion {
  const status = options.publish && !row.isDraftOnly ? 'published' : 'draft';
  return {
    input: { ...row.input, status, topicId, isOpenForPractice: options.openForPractice },
    documents: row.documents,
    importId: row.importId,
    importRowNumber: row.rowNumber,
  };
}
