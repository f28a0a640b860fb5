import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { Clock } from '../common/clock.js';
import { Database, type Executor, type Transaction } from '../common/database/database.js';
import { ApiError, NotFoundError, VersionConflictError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, toPage } from '../common/pagination.js';
import { ContentLock } from '../questions/content-lock.js';
import { QuestionBankService } from '../questions/question-bank.service.js';
import { truncateText } from '../rich-text/rich-document.js';
import {
  assertNoDraftQuestion,
  buildSections,
  listQuestionIds,
  listWarnings,
} from './section-rules.js';
import { SeriesEditorService } from './series-editor.service.js';
import { MAX_TITLE_LENGTH } from './series.schemas.js';
import { toTestFacts } from './test-facts.js';
import { type EditableTest, TestsRepository } from './tests.repository.js';
import type {
  BuiltSection,
  EditorTest,
  EditorTestQuery,
  EditorTestSummary,
  TestInput,
  TestUpdate,
} from './tests.schemas.js';

const COPY_SUFFIX = ' (copy)';

@Injectable()
export class TestEditorService {
  constructor(
    private readonly repository: TestsRepository,
    private readonly seriesEditorService: SeriesEditorService,
    private readonly bankService: QuestionBankService,
    private readonly contentLock: ContentLock,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listTests(query: EditorTestQuery): Promise<Page<EditorTestSummary>> {
    const rows = await this.repository.listEditable(
      this.database,
      query,
      decodeCursor(query.cursor, z.int()),
    );
    const { items, nextCursor } = toPage(rows, query.limit, (row) => row.test.ordinal);
    return { items: items.map(toEditorTestSummary), nextCursor };
  }

  async getTest(id: string): Promise<EditorTest> {
    const row = await this.getEditable(this.database, id);
    const sections = await this.repository.listSections(this.database, id);
    const questionIds = listQuestionIds(sections);
    const questions = await this.bankService.findQuestions(this.database, questionIds);
    return {
      ...toEditorTestSummary(row),
      version: row.test.version,
      phaseDurationsMin: row.test.phaseDurationsMin,
      sections,
      questions,
      warnings: listWarnings(questions, questionIds),
    };
  }

  async createTest(input: TestInput): Promise<EditorTest> {
    const id = await this.contentLock.runInTransaction(async (transaction) => {
      const position = await this.seriesEditorService.getNextPosition(transaction, input.seriesId);
      const sections = await this.validateSections(transaction, input);
      const testId = await this.repository.insertTest(transaction, {
        ...input,
        position,
        createdAt: this.clock.now(),
      });
      await this.repository.replaceSections(transaction, testId, sections);
      await this.repository.refreshTest(transaction, testId);
      return testId;
    });
    return this.getTest(id);
  }

  async updateTest(id: string, { version, ...input }: TestUpdate): Promise<EditorTest> {
    await this.contentLock.runInTransaction(async (transaction) => {
      const { test } = await this.getEditable(transaction, id);
      if (test.version !== version) {
        throw new VersionConflictError(test.version, version);
      }
      const sections = await this.validateSections(transaction, input);
      const isStructureKept = isDeepStrictEqual(
        [
          test.exam,
          test.durationMin,
          test.phaseDurationsMin,
          await this.repository.listSections(transaction, id),
        ],
        [input.exam, input.durationMin, input.phaseDurationsMin, sections],
      );
      if (!isStructureKept) {
        await this.lockUnattemptedTest(transaction, id);
        await this.repository.replaceSections(transaction, id, sections);
      }
      const position =
        input.seriesId === test.seriesId
          ? test.position
          : await this.seriesEditorService.getNextPosition(transaction, input.seriesId);
      await this.repository.updateTest(transaction, id, { ...input, position });
      await this.repository.refreshTest(transaction, id);
    });
    return this.getTest(id);
  }

  async setPublished(id: string, published: boolean): Promise<EditorTest> {
    await this.contentLock.runInTransaction(async (transaction) => {
      const { test } = await this.getEditable(transaction, id);
      const sections = await this.repository.listSections(transaction, id);
      await this.validateSections(transaction, { exam: test.exam, sections, published });
      await this.repository.updateTest(transaction, id, { published });
    });
    return this.getTest(id);
  }

  /** Creates an unpublished copy at the end of the same series. */
  async duplicateTest(id: string): Promise<EditorTest> {
    const { test, series } = await this.getEditable(this.database, id);
    return this.createTest({
      seriesId: series.id,
      title: truncateText(test.title, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX,
      kind: test.kind,
      exam: test.exam,
      durationMin: test.durationMin,
      phaseDurationsMin: test.phaseDurationsMin,
      published: false,
      sections: await this.repository.listSections(this.database, id),
    });
  }

  async deleteTest(id: string): Promise<void> {
    await this.contentLock.runInTransaction(async (transaction) => {
      await this.lockUnattemptedTest(transaction, id);
      await this.repository.deleteTest(transaction, id);
    });
  }

  private async validateSections(
    transaction: Transaction,
    input: Pick<TestInput, 'exam' | 'sections' | 'published'>,
  ): Promise<BuiltSection[]> {
    const questions = await this.bankService.findQuestions(
      transaction,
      listQuestionIds(input.sections),
    );
    const sections = buildSections(input.exam, input.sections, questions);
    if (input.published) {
      assertNoDraftQuestion(sections, questions);
    }
    return sections;
  }

  /** The lock comes first, so that the check sees an attempt that was just starting. */
  private async lockUnattemptedTest(transaction: Transaction, id: string): Promise<void> {
    await this.repository.lockForEdit(transaction, id);
    if ((await this.getEditable(transaction, id)).isAttempted) {
      throw new ApiError(
        409,
        'testAttempted',
        `test ${id} has attempts, so it keeps its exam, duration and sections; duplicate it`,
      );
    }
  }

  private async getEditable(executor: Executor, id: string): Promise<EditableTest> {
    const row = await this.repository.findEditable(executor, id);
    if (!row) {
      throw new NotFoundError('test', id);
    }
    return row;
  }
}

function toEditorTestSummary({ test, series, isAttempted }: EditableTest): EditorTestSummary {
  return {
    ...toTestFacts(test),
    seriesId: series.id,
    seriesTitle: series.title,
    isSeriesPublished: series.published,
    isAttempted,
  };
}
