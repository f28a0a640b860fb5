import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from '../../common/database/database.js';
import { isResponseInScope, type ReportScope } from '../report-scope.js';
import type { CauseTotal } from './causes.schemas.js';

@Injectable()
export class CausesRepository {
  constructor(private readonly database: Database) {}

  /** The causes form one object, which spares an index lookup per mistake. */
  async listTotals(scope: ReportScope): Promise<CauseTotal[]> {
    const { rows } = await this.database.execute<CauseTotal>(sql`
      with tagged as materialized (
        select jsonb_object_agg(question_id, cause) as causes from revision_cards
        where user_id = ${scope.userId} and cause is not null
      )
      select cause, count(*)::int as "answerCount", sum(marks_lost)::float8 as "marksLost"
      from (
        select ((select causes from tagged) ->> question_id::text)::mistake_cause as cause,
          marks_correct - marks as marks_lost
        from graded_responses
        where ${isResponseInScope(scope)} and outcome = 'wrong'
      ) as mistakes
      group by cause
      order by cause is null, "marksLost" desc, cause`);
    return rows;
  }
}
