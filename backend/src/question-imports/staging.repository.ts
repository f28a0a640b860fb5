import { Injectable } from '@nestjs/common';
import { and, between, eq, gt, inArray, sql } from 'drizzle-orm';

import { isAnyOf } from '../common/database/any-of.js';
import { Database, type Executor } from '../common/database/database.js';
import { insertRows } from '../common/database/insert-rows.js';
import { type QuestionRow, questions, topics } from '../questions/questions.tables.js';
import type { FileSummary, NewTopic, RowRejection } from './question-imports.schemas.js';
import {
  type DuplicateRow,
  duplicateRows,
  rowRejections,
  type StagedImage,
  stagedImages,
  type StagedRow,
  stagedRows,
} from './question-imports.tables.js';

const MAX_LISTED_TOPIC_COUNT = 50;

type BankKey = Pick<
  QuestionRow,
  'id' | 'contentHash' | 'type' | 'correctOptions' | 'numericRanges'
>;

/** The rows, images and rejections of imports, and what the bank already holds of them. */
@Injectable()
export class StagingRepository {
  constructor(private readonly database: Database) {}

  insertRows(rows: StagedRow[]): Promise<void> {
    return insertRows(this.database, stagedRows, rows);
  }

  listRowsAfter(importId: string, rowNumber: number, limit: number): Promise<StagedRow[]> {
    return this.database
      .select()
      .from(stagedRows)
      .where(and(eq(stagedRows.importId, importId), gt(stagedRows.rowNumber, rowNumber)))
      .orderBy(stagedRows.rowNumber)
      .limit(limit);
  }

  listSampleRows(importId: string): Promise<StagedRow[]> {
    return this.database
      .select()
      .from(stagedRows)
      .where(and(eq(stagedRows.importId, importId), stagedRows.isSample))
      .orderBy(stagedRows.rowNumber);
  }

  async deleteRows(importId: string, rowNumbers: number[]): Promise<void> {
    await this.database
      .delete(stagedRows)
      .where(and(eq(stagedRows.importId, importId), inArray(stagedRows.rowNumber, rowNumbers)));
  }

  async deleteRowRange(
    executor: Executor,
    importId: string,
    first: number,
    last: number,
  ): Promise<void> {
    await executor
      .delete(stagedRows)
      .where(and(eq(stagedRows.importId, importId), between(stagedRows.rowNumber, first, last)));
  }

  insertDuplicates(rows: DuplicateRow[], executor: Executor = this.database): Promise<void> {
    return insertRows(executor, duplicateRows, rows);
  }

  async insertImage(image: StagedImage): Promise<void> {
    await this.database.insert(stagedImages).values(image).onConflictDoNothing();
  }

  async findImage(importId: string, reference: string): Promise<StagedImage | undefined> {
    const [image] = await this.database
      .select()
      .from(stagedImages)
      .where(and(eq(stagedImages.importId, importId), eq(stagedImages.reference, reference)));
    return image;
  }

  async deleteImages(executor: Executor, importId: string): Promise<void> {
    await executor.delete(stagedImages).where(eq(stagedImages.importId, importId));
  }

  async insertRejections(
    importId: string,
    rejections: RowRejection[],
    executor: Executor = this.database,
  ): Promise<void> {
    if (rejections.length > 0) {
      await executor.insert(rowRejections).values(rejections.map((row) => ({ ...row, importId })));
    }
  }

  listRejectionsAfter(importId: string, rowNumber: number, limit: number): Promise<RowRejection[]> {
    return this.database
      .select()
      .from(rowRejections)
      .where(and(eq(rowRejections.importId, importId), gt(rowRejections.rowNumber, rowNumber)))
      .orderBy(rowRejections.rowNumber)
      .limit(limit);
  }

  listBankKeys(contentHashes: string[]): Promise<BankKey[]> {
    const { id, contentHash, type, correctOptions, numericRanges } = questions;
    return this.database
      .select({ id, contentHash, type, correctOptions, numericRanges })
      .from(questions)
      .where(isAnyOf(contentHash, contentHashes));
  }

  countDraftOnlyRows(importId: string): Promise<number> {
    return this.database.$count(
      stagedRows,
      and(eq(stagedRows.importId, importId), stagedRows.isDraftOnly),
    );
  }

  /** The topics of staged rows that the bank lacks, in the order of the file. */
  async summarizeNewTopics(
    importId: string,
  ): Promise<Pick<FileSummary, 'newTopics' | 'newTopicCount'>> {
    const { rows } = await this.database.execute<NewTopic & { topicCount: number }>(sql`
      with file_topics as (
        select (topic ->> 'subject')::subject as subject, min(topic ->> 'chapter') as chapter,
          min(topic ->> 'name') as name, count(*)::int as question_count, min(row_number) as first_row
        from ${stagedRows}
        where import_id = ${importId} and topic is not null
        group by 1, lower(topic ->> 'chapter'), lower(topic ->> 'name')
      )
      select subject, chapter, name, question_count as "questionCount",
        (count(*) over ())::int as "topicCount"
      from file_topics
      where not exists (
        select from ${topics}
        where ${topics.subject} = file_topics.subject
          and lower(${topics.chapter}) = lower(file_topics.chapter)
          and lower(${topics.name}) = lower(file_topics.name)
      )
      order by first_row
      limit ${MAX_LISTED_TOPIC_COUNT}`);
    return {
      newTopicCount: rows[0]?.topicCount ?? 0,
      newTopics: rows.map(({ topicCount: _topicCount, ...topic }) => topic),
    };
  }
}
