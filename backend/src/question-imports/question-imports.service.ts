import { Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';

import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { addMs, DAY_MS, SECOND_MS } from '../common/durations.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import { JobQueue, type JobType } from '../common/jobs/job-queue.js';
import { PeriodicTasks } from '../common/jobs/periodic-tasks.js';
import { readTableFile } from '../common/table-files/table-file.js';
import type { LocalFile } from '../common/table-files/uploaded-file.js';
import { idSchema } from '../common/validation/field-schemas.js';
import { FileStager } from './file-stager.js';
import { ImportImagesService } from './import-images.service.js';
import { ImportReportsService, toQuestionImport } from './import-reports.service.js';
import { ImportRunner, LEASE_MS } from './import-runner.js';
import { QuestionImportsRepository } from './question-imports.repository.js';
import type { ImportOptions, QuestionImport } from './question-imports.schemas.js';
import type { ImportRow } from './question-imports.tables.js';
import { QUESTION_TABLE_FORMAT } from './rows/question-columns.js';
import { StagingRepository } from './staging.repository.js';

const SWEEP_INTERVAL_MS = 10 * SECOND_MS;
const UNSTARTED_RETENTION_MS = DAY_MS;

const IMPORT_JOB: JobType<{ importId: string }> = {
  name: 'importQuestions',
  payloadSchema: z.object({ importId: idSchema }),
};

/** The life cycle of an import: staged from a file, then started or discarded. */
@Injectable()
export class QuestionImportsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: QuestionImportsRepository,
    private readonly stagingRepository: StagingRepository,
    private readonly imagesService: ImportImagesService,
    private readonly reportsService: ImportReportsService,
    private readonly runner: ImportRunner,
    private readonly jobQueue: JobQueue,
    private readonly periodicTasks: PeriodicTasks,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobQueue.register(IMPORT_JOB, ({ importId }, signal) =>
      this.runner.runImport(importId, { signal }),
    );
    this.periodicTasks.register({
      name: 'sweepQuestionImports',
      intervalMs: SWEEP_INTERVAL_MS,
      run: () => this.sweepImports(),
    });
  }

  /** Reads and checks the whole file without writing to the question bank. */
  async stageFile(file: LocalFile): Promise<QuestionImport> {
    const { id } = await this.repository.insertImport(file.name, this.clock.now());
    try {
      const result = await readTableFile(file.path, QUESTION_TABLE_FORMAT, (table) => {
        const stageImages = this.imagesService.createStager(id, table.attachments);
        return new FileStager(id, this.stagingRepository, stageImages).stageTable(table);
      });
      await this.repository.updateImport(this.database, id, ['reading'], {
        ...result,
        status: 'ready',
      });
    } catch (error) {
      await this.repository.deleteUnstarted(id);
      throw error;
    }
    return this.reportsService.getImport(id);
  }

  /** Starts a staged import, or resumes a failed one, as a job. A repeated call changes nothing. */
  async startImport(id: string, options: ImportOptions): Promise<QuestionImport> {
    await this.database.transaction(async (transaction) => {
      const changes = this.getStartChanges(options);
      if (await this.repository.updateImport(transaction, id, ['ready', 'failed'], changes)) {
        await this.jobQueue.enqueue(transaction, IMPORT_JOB, { importId: id }, id);
      }
    });
    return this.reportsService.getImport(id);
  }

  /** Runs a staged import in this process. If the process dies, a server resumes the import. */
  async runToCompletion(
    id: string,
    options: ImportOptions,
    onProgress: (questionImport: QuestionImport) => void,
  ): Promise<QuestionImport> {
    await this.repository.updateImport(this.database, id, ['ready'], this.getStartChanges(options));
    let questionImport: QuestionImport;
    do {
      await this.runner.runImport(id, { onCheckpoint: (row) => onProgress(toQuestionImport(row)) });
      questionImport = await this.reportsService.getImport(id);
    } while (questionImport.status === 'running');
    return questionImport;
  }

  async discardImport(id: string): Promise<void> {
    if (await this.repository.deleteUnstarted(id)) {
      return;
    }
    throw (await this.repository.findById(id))
      ? new ApiError(409, 'importStarted', `Import ${id} has started and cannot be discarded`)
      : new NotFoundError('Import', id);
  }

  private getStartChanges(options: ImportOptions): Partial<ImportRow> {
    const leaseExpiresAt = addMs(this.clock.now(), LEASE_MS);
    return { ...options, leaseExpiresAt, status: 'running', failureCount: 0 };
  }

  /** Resumes the imports whose process has stopped, and deletes those that nobody started. */
  private async sweepImports(): Promise<void> {
    const now = this.clock.now();
    await this.database.transaction(async (transaction) => {
      const ids = await this.repository.renewExpiredLeases(transaction, now, addMs(now, LEASE_MS));
      for (const importId of ids) {
        await this.jobQueue.enqueue(transaction, IMPORT_JOB, { importId }, importId);
      }
    });
    await this.repository.deleteUnstartedBefore(addMs(now, -UNSTARTED_RETENTION_MS));
  }
}
