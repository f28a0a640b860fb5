import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from '../../common/database/database.js';
import { matchesReportScope, type ReportScope } from '../report-scope.js';
import type { CauseTotal } from './causes.schemas.js';

@Injectable()
export class CausesRepository {
  constructor(private readonly database: Database) {}

  /**
   * The lateral subquery reads each attempt by its key; a plain join can scan every user's
   * responses. The causes form one object, which spares an index lookup per mistake.
   */
  async listTotals(scope: ReportScope): Promise<CauseTotal[]> {
    const { rows } = await this.database.execute<CauseTotal>(sql`
      with tagged as materialized (
        select jsonb_object_agg(question_id, cause) as causes from revision_cards
        where user_id = ${scope.userId} and cause is not null
      )
      select cause, sum(answer_count)::int as "answerCount",
        sum(answer_count * marks_correct - marks)::float8 as "marksLost"
      from attempt_results
      cross join lateral (
        select section_position, count(*) as answer_count, sum(marks) as marks,
          ((select causes from tagged) ->> question_id::text)::mistake_cause as cause
        from graded_responses join test_questions using (question_id)
        where attempt_id = attempt_results.attempt_id and outcome = 'wrong'
          and test_id = attempt_results.test_id
        group by section_position, cause
      ) as mistakes
      join test_sections as section
        on (section.test_id, section.position) = (attempt_results.test_id, section_position)
      where ${matchesReportScope(scope)}
      group by cause
      order by cause is null, "marksLost" desc, cause`);
    return rows;
  }
}
