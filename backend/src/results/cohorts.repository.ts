import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { Database } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { PreparedStatement } from '../common/database/prepared-statement.js';
import { deleteEmptyCohortRows, foldCohortDeltas, summarizeCohort } from './cohorts.statements.js';
import {
  cohortDeltas,
  type SectionCohort,
  sectionCohorts,
  type TestCohort,
} from './cohorts.tables.js';

export type CohortFigures = Omit<TestCohort, 'testId'>;

interface CohortState {
  figures: CohortFigures | null;
  hasDeltas: boolean;
}

const selectState = new PreparedStatement<{ testId: string }, CohortState>(
  'select_cohort_state',
  sql`
    select (
      select json_build_object('studentCount', student_count, 'correctShares', correct_shares,
        'medianTimesSec', median_times_sec, 'solverTimesSec', solver_times_sec)
      from test_cohorts where test_id = ${sql.placeholder('testId')}
    ) as figures,
    exists (select from cohort_deltas where test_id = ${sql.placeholder('testId')}) as "hasDeltas"`,
);

@Injectable()
export class CohortsRepository {
  constructor(private readonly database: Database) {}

  async getState(testId: string): Promise<CohortState> {
    return getFirstRow(await selectState.execute(this.database, { testId }));
  }

  listSections(testId: string): Promise<SectionCohort[]> {
    return this.database
      .select()
      .from(sectionCohorts)
      .where(eq(sectionCohorts.testId, testId))
      .orderBy(sectionCohorts.sectionIndex);
  }

  async listTestIdsWithDeltas(): Promise<string[]> {
    const rows = await this.database
      .selectDistinct({ testId: cohortDeltas.testId })
      .from(cohortDeltas);
    return rows.map(({ testId }) => testId);
  }

  /** Applies up to `limit` deltas and returns their count. The folds of one test run in turn. */
  foldDeltas(testId: string, limit: number): Promise<number> {
    return this.database.transaction(async (transaction) => {
      const lockKey = `cohort:${testId}`;
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`);
      const { deltaCount } = getFirstRow(
        await foldCohortDeltas.execute(transaction, { testId, limit }),
      );
      if (deltaCount > 0) {
        await deleteEmptyCohortRows.execute(transaction, { testId });
        await summarizeCohort.execute(transaction, { testId });
      }
      return deltaCount;
    });
  }
}
