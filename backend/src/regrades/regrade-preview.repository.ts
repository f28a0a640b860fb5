import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from '../common/database/database.js';
import type { GradableSection } from '../grading/grade-section.js';
import type { AnswerValue } from '../grading/grading.schemas.js';

/** The submitted attempts at one test that responded alike to the questions of `section`. */
export type ResponseGroup = {
  testId: string;
  /** Holds only the questions whose marks depend on the key that is changed. */
  section: GradableSection;
  responses: { questionId: string; value: AnswerValue; isOverLimit: boolean; marks: number }[];
  attemptCount: number;
};

const responseJson = sql`jsonb_build_object(
  'questionId', question_id, 'value', value, 'isOverLimit', outcome = 'overLimit', 'marks', marks)`;

@Injectable()
export class RegradePreviewRepository {
  constructor(private readonly database: Database) {}

  /** Among optional questions, dropping one can move marks to another, so all of them are read. */
  async listResponseGroups(questionId: string): Promise<ResponseGroup[]> {
    const { rows } = await this.database.execute<ResponseGroup>(sql`
      with sections as (
        select target.test_id, array_agg(question.id) as question_ids,
          max_answered_count is not null as has_optional_questions,
          json_build_object(
            'marksCorrect', marks_correct, 'marksWrong', marks_wrong,
            'hasPartialMarking', has_partial_marking, 'maxAnsweredCount', max_answered_count,
            'questions', json_agg(json_build_object(
              'id', question.id, 'type', question.type, 'correctOptions', correct_options,
              'numericRanges', numeric_ranges, 'gradingOverride', grading_override
            ) order by member.position)
          ) as section
        from test_questions as target
        join test_sections as section
          on (section.test_id, section.position) = (target.test_id, target.section_position)
        join test_questions as member
          on (member.test_id, member.section_position) = (target.test_id, target.section_position)
          and (member.question_id = target.question_id or max_answered_count is not null)
        join questions as question on question.id = member.question_id
        where target.question_id = ${questionId}
        group by target.test_id, section.test_id, section.position
      ), single_groups as (
        -- Grouping by plain columns first builds one JSON value per group instead of per attempt.
        select test_id, jsonb_build_array(${responseJson}) as responses, count(*)::int as attempt_count
        from graded_responses join attempts on attempts.id = attempt_id
        where question_id = ${questionId}
          and test_id = any(array(select test_id from sections where not has_optional_questions))
        group by test_id, question_id, value, outcome, marks
      ), optional_groups as (
        select test_id, responses, count(*)::int as attempt_count
        from sections
        join attempts using (test_id),
        lateral (
          select jsonb_agg(${responseJson} order by question_id) as responses
          from graded_responses
          where attempt_id = attempts.id and question_id = any(question_ids)
        ) as attempt_responses
        where has_optional_questions and status = 'submitted'
        group by test_id, responses
      ), groups as (
        select * from single_groups union all select * from optional_groups
      )
      select test_id as "testId", section, responses, attempt_count as "attemptCount"
      from groups join sections using (test_id)`);
    return rows;
  }
}
