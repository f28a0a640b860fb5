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

@Injectable()
export class RegradePreviewRepository {
  constructor(private readonly database: Database) {}

  /** Among optional questions, dropping one can move marks to another, so all of them are read. */
  async listResponseGroups(questionId: string): Promise<ResponseGroup[]> {
    const { rows } = await this.database.execute<ResponseGroup>(sql`
      with sections as (
        select target.test_id, array_agg(question.id) as question_ids,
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
      ), groups as (
        select test_id, responses, count(*)::int as attempt_count
        from sections
        join attempts using (test_id),
        lateral (
          select jsonb_agg(jsonb_build_object(
            'questionId', question_id, 'value', value,
            'isOverLimit', outcome = 'overLimit', 'marks', marks
          ) order by question_id) as responses
          from graded_responses
          where attempt_id = attempts.id and question_id = any(question_ids)
        ) as attempt_responses
        where status = 'submitted'
        group by test_id, responses
      )
      select test_id as "testId", section, responses, attempt_count as "attemptCount"
      from groups join sections using (test_id)`);
    return rows;
  }
}
