import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import type { ContentCounts } from './overview.schemas.js';

@Injectable()
export class OverviewRepository {
  constructor(private readonly database: Database) {}

  async getContentCounts(): Promise<ContentCounts> {
    const { rows } = await this.database.execute<ContentCounts>(sql`
      select * from
        (select count(*)::int as "topicCount" from topics) as topic_counts,
        (select sum(question_count)::int as "questionCount",
            sum(question_count - published_count)::int as "draftQuestionCount"
          from (select question_count, published_count from question_counts
            union all -- A question without a topic is always a draft.
            select count(*), 0 from questions where topic_id is null) as parts) as question_totals,
        (select count(*)::int as "incompleteQuestionCount"
          from questions where cardinality(missing_fields) > 0) as incomplete_counts,
        (select count(*)::int as "seriesCount",
            (count(*) filter (where not published))::int as "draftSeriesCount"
          from series) as series_counts,
        (select count(*)::int as "testCount",
            (count(*) filter (where not tests.published))::int as "draftTestCount",
            (count(*) filter (where tests.published and series.published))::int as "visibleTestCount"
          from tests join series on series.id = tests.series_id
          where tests.series_id is not null) as test_counts`);
    return getFirstRow(rows);
  }
}
