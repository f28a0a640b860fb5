import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';

import { tests } from '../catalog/catalog.tables.js';
import { Database, type Transaction } from '../common/database/database.js';
import { ASSESSED_OUTCOMES } from '../grading/score-summary.js';
import { normalizedValue } from './normalized-value.js';
import type { KeyFlag } from './question-quality.schemas.js';
import { confirmedKeys, keyAnalyses, keyFlags } from './question-quality.tables.js';

export const MIN_RANKED_COUNT = 20;
const MIN_HIGH_SCORER_ANSWER_COUNT = 5;
const HIGH_SCORER_SHARE = 0.25;
const MAX_SAMPLE_SIZE = 1000;
/** A test is analysed again when its number of ranked attempts has changed by this share. */
const COHORT_CHANGE_SHARE = 0.1;

type KeyAnalysis = typeof keyAnalyses.$inferSelect;

@Injectable()
export class KeyFlagsRepository {
  constructor(private readonly database: Database) {}

  /** Leaves out a test with a running regrade, whose outcomes come from two keys. */
  async listDueAnalyses(): Promise<KeyAnalysis[]> {
    const { rows } = await this.database.execute<KeyAnalysis>(sql`
      select test_id as "testId", tests.content_version as "contentVersion",
        cohort.ranked_count as "rankedCount"
      from (
        select test_id, sum(ranked_count)::int as ranked_count from score_histograms
        group by test_id having sum(ranked_count) >= ${MIN_RANKED_COUNT}
      ) as cohort
      join tests on tests.id = test_id
      left join key_analyses as previous using (test_id)
      where (
        previous.content_version is distinct from tests.content_version
        or abs(cohort.ranked_count - previous.ranked_count)
          >= ${COHORT_CHANGE_SHARE}::numeric * previous.ranked_count
      ) and not exists (
        select from regrades join test_questions as member using (question_id)
        where completed_at is null and member.test_id = tests.id)`);
    return rows;
  }

  /** Locks the test's analysis. Returns false when another instance has stored this one. */
  async claimAnalysis(transaction: Transaction, analysis: KeyAnalysis): Promise<boolean> {
    const { testId, contentVersion, rankedCount } = keyAnalyses;
    const rows = await transaction
      .insert(keyAnalyses)
      .values(analysis)
      .onConflictDoUpdate({
        target: testId,
        set: { contentVersion: analysis.contentVersion, rankedCount: analysis.rankedCount },
        setWhere: sql`(${contentVersion}, ${rankedCount}) <> (excluded.content_version, excluded.ranked_count)`,
      })
      .returning({ testId });
    return rows.length > 0;
  }

  /**
   * High scorers are ranked per question by their marks on the other questions, so that a wrong key
   * cannot push out those who were right. Ids are random, so the lowest ones are a random sample.
   */
  async replaceFlags(transaction: Transaction, testId: string): Promise<void> {
    await transaction.delete(keyFlags).where(eq(keyFlags.testId, testId));
    await transaction.execute(sql`
      with sample as (
        select attempt_id, score from attempts join attempt_results on attempt_id = attempts.id
        where attempts.test_id = ${testId} and is_ranked
        order by attempts.id limit ${MAX_SAMPLE_SIZE}
      ), ranked_responses as (
        select question_id, outcome, value,
          -- Tied attempts share their middle rank, so a large tie cannot make everyone a high scorer.
          (percent_rank() over by_other_marks + cume_dist() over by_other_marks) / 2 as share_above
        from sample join graded_responses using (attempt_id)
        window by_other_marks as (partition by question_id order by score - marks desc)
      ), answers as (
        select question_id, outcome, ${normalizedValue} as value, count(*) as chosen_count,
          sum(count(*)) over (partition by question_id) as answered_count
        from ranked_responses
        where share_above < ${HIGH_SCORER_SHARE} and ${inArray(sql`outcome`, ASSESSED_OUTCOMES)}
        group by 1, 2, 3
      )
      insert into key_flags (question_id, test_id, value, chosen_count, answered_count)
      select question_id, ${testId}, value, chosen_count, answered_count from answers
      where outcome = 'wrong' and 2 * chosen_count > answered_count
        and answered_count >= ${MIN_HIGH_SCORER_ANSWER_COUNT}`);
  }

  /** Returns the flag from the test with the most answers, unless the key is confirmed. */
  async findFlag(questionId: string): Promise<KeyFlag | undefined> {
    const { value, chosenCount, answeredCount } = keyFlags;
    const [row] = await this.database
      .select({ testTitle: tests.title, value, chosenCount, answeredCount })
      .from(keyFlags)
      .innerJoin(tests, eq(tests.id, keyFlags.testId))
      .leftJoin(confirmedKeys, eq(confirmedKeys.questionId, keyFlags.questionId))
      .where(and(eq(keyFlags.questionId, questionId), isNull(confirmedKeys.questionId)))
      .orderBy(desc(answeredCount), keyFlags.testId)
      .limit(1);
    return row;
  }

  async insertConfirmation(questionId: string): Promise<void> {
    await this.database.insert(confirmedKeys).values({ questionId }).onConflictDoNothing();
  }

  async deleteFlagsAndConfirmation(transaction: Transaction, questionId: string): Promise<void> {
    await transaction.delete(keyFlags).where(eq(keyFlags.questionId, questionId));
    await transaction.delete(confirmedKeys).where(eq(confirmedKeys.questionId, questionId));
  }
}
