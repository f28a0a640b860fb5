import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, lt, sql } from 'drizzle-orm';

import { Database, type Executor, type Transaction } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { questions } from '../questions/questions.tables.js';
import { gradedResponses } from '../results/results.tables.js';
import type { KeyedQuestion } from './key-change.js';
import {
  type NewRegradeRow,
  NIL_UUID,
  type RegradeRow,
  regrades,
  type ScoreChangeRow,
  scoreChanges,
} from './regrades.tables.js';

export type BatchAttempt = {
  id: string;
  testId: string;
  testTitle: string;
  isSubmitted: boolean;
  /** It was discarded, or a device's submit has been graded by the current content version. */
  isUpToDate: boolean;
};

@Injectable()
export class RegradesRepository {
  constructor(private readonly database: Database) {}

  async findQuestion(executor: Executor, id: string): Promise<KeyedQuestion | undefined> {
    const { type, version, missingFields, correctOptions, numericRanges, gradingOverride } =
      questions;
    const [row] = await executor
      .select({ type, version, missingFields, correctOptions, numericRanges, gradingOverride })
      .from(questions)
      .where(eq(questions.id, id));
    return row;
  }

  async countSubmittedAttempts(executor: Executor, questionId: string): Promise<number> {
    return executor.$count(gradedResponses, eq(gradedResponses.questionId, questionId));
  }

  async insertRegrade(transaction: Transaction, row: NewRegradeRow): Promise<RegradeRow> {
    return getFirstRow(await transaction.insert(regrades).values(row).returning());
  }

  async findById(executor: Executor, id: string): Promise<RegradeRow | undefined> {
    const [row] = await executor.select().from(regrades).where(eq(regrades.id, id));
    return row;
  }

  listByQuestion(questionId: string, limit: number, beforeOrdinal?: number): Promise<RegradeRow[]> {
    return this.database
      .select()
      .from(regrades)
      .where(
        and(
          eq(regrades.questionId, questionId),
          beforeOrdinal === undefined ? undefined : lt(regrades.ordinal, beforeOrdinal),
        ),
      )
      .orderBy(desc(regrades.ordinal))
      .limit(limit);
  }

  async listRunningIds(): Promise<string[]> {
    const rows = await this.database
      .select({ id: regrades.id })
      .from(regrades)
      .where(isNull(regrades.completedAt))
      .orderBy(regrades.ordinal);
    return rows.map(({ id }) => id);
  }

  /** Lists the attempts after the checkpoint, of any status, at every test with the question. */
  async listNextAttempts(
    transaction: Transaction,
    { questionId, checkpointTestId, checkpointAttemptId }: RegradeRow,
    limit: number,
  ): Promise<BatchAttempt[]> {
    const { rows } = await transaction.execute<BatchAttempt>(sql`
      with batch as (
        select attempt.* from test_questions as member,
        lateral (
          select id, test_id, status, submission_kind from attempts
          where test_id = member.test_id and id > case member.test_id
            when ${checkpointTestId} then ${checkpointAttemptId}::uuid else ${NIL_UUID} end
          order by id limit ${limit}
        ) as attempt
        where question_id = ${questionId} and member.test_id >= ${checkpointTestId}
        order by member.test_id, attempt.id limit ${limit}
      )
      select batch.id, batch.test_id as "testId", tests.title as "testTitle",
        status = 'submitted' as "isSubmitted",
        (status = 'abandoned'
          or (submission_kind <> 'server' and result.content_version = tests.content_version)
        ) is true as "isUpToDate"
      from batch
      join tests on tests.id = batch.test_id
      left join attempt_results as result on result.attempt_id = batch.id
      order by batch.test_id, batch.id`);
    return rows;
  }

  async updateRegrade(
    transaction: Transaction,
    id: string,
    columns: Partial<NewRegradeRow>,
  ): Promise<void> {
    await transaction.update(regrades).set(columns).where(eq(regrades.id, id));
  }

  /**
   * Stores the changes and counts each for the latest regrade of its questions: a batch applies
   * every committed key, also those of other running regrades.
   */
  async insertScoreChanges(transaction: Transaction, rows: ScoreChangeRow[]): Promise<void> {
    await transaction.insert(scoreChanges).values(rows);
    const questionIds = rows.flatMap((row) => row.questionIds);
    await transaction.execute(sql`
      update regrades set changed_count = changed_count + changes.attempt_count
      from (
        select question_id, count(*) as attempt_count
        from unnest(${sql.param(questionIds)}::uuid[]) as question_id group by question_id
      ) as changes
      where regrades.question_id = changes.question_id and ordinal = (
        select max(ordinal) from regrades where question_id = changes.question_id)`);
  }
}
