import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import type { AnswerValue, Outcome } from '../grading/grading.schemas.js';
import { normalizedValue } from './normalized-value.js';
import type { AttentionItem } from './question-quality.schemas.js';

export type ResponseSummary = {
  medianTimeMs: number | null;
  /** Most frequent first. */
  groups: { value: AnswerValue; outcome: Outcome; count: number }[];
};

export type AttentionSortKey = [isKeyFlagged: boolean, openReportCount: number, questionId: string];

@Injectable()
export class QuestionQualityRepository {
  constructor(private readonly database: Database) {}

  /** Reads ranked attempts only: in a retake the student may have seen the key. */
  async summarizeResponses(questionId: string): Promise<ResponseSummary> {
    const { rows } = await this.database.execute<ResponseSummary>(sql`
      with responses as (
        select ${normalizedValue} as value, outcome, visited, time_ms
        from graded_responses join attempt_results using (attempt_id)
        where question_id = ${questionId} and is_ranked
      )
      select (
        select percentile_cont(0.5) within group (order by time_ms) from responses where visited
      ) as "medianTimeMs", (
        select coalesce(json_agg(answer order by count desc, value), '[]')
        from (select value, outcome, count(*) from responses group by value, outcome) as answer
      ) as groups`);
    return getFirstRow(rows);
  }

  /** Reads the open reports and stored flags only, so its cost is independent of the bank's size. */
  async listAttentionItems(limit: number, after?: AttentionSortKey): Promise<AttentionItem[]> {
    const isAfterCursor = after
      ? sql`(is_flagged, report_count, question_id) < (${after[0]}, ${after[1]}, ${after[2]})`
      : sql`true`;
    const { rows } = await this.database.execute<AttentionItem>(sql`
      with reported as (
        select question_id, count(*)::int as report_count from question_reports
        where status = 'open' group by question_id
      ), flagged as (
        select question_id from key_flags except select question_id from confirmed_keys
      ), findings as (
        select question_id, flagged.question_id is not null as is_flagged,
          coalesce(report_count, 0) as report_count
        from reported full join flagged using (question_id)
      ), page as (
        select * from findings where ${isAfterCursor}
        order by is_flagged desc, report_count desc, question_id desc limit ${limit}
      )
      select question_id as "questionId", excerpt, subject, topics.name as "topicName",
        is_flagged as "isKeyFlagged", report_count as "openReportCount"
      from page
      join questions on questions.id = question_id
      left join topics on topics.id = topic_id
      order by is_flagged desc, report_count desc, question_id desc`);
    return rows;
  }
}
