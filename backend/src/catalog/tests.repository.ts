import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, ilike, lt, type SQL, sql } from 'drizzle-orm';

import { attempts } from '../attempts/attempts.tables.js';
import type { Executor, Transaction } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { toContainsPattern } from '../common/database/like-pattern.js';
import { PreparedSelection } from '../common/database/prepared-statement.js';
import { questions } from '../questions/questions.tables.js';
import {
  type NewTestRow,
  series,
  type SeriesRow,
  testQuestions,
  type TestRow,
  tests,
  testSections,
} from './catalog.tables.js';
import { isReservedFor } from './reserved-questions.js';
import type { BuiltSection, EditorTestQuery } from './tests.schemas.js';

export interface EditableTest {
  test: TestRow;
  series: SeriesRow;
  isAttempted: boolean;
}

export interface TestWithSeries {
  test: TestRow;
  series: SeriesRow | null;
}

const testColumns = getTableColumns(tests);
const seriesColumns = getTableColumns(series);

const lockTestForStart = new PreparedSelection<{ id: string }, typeof testColumns>(
  'lock_test_for_start',
  testColumns,
  (selection) => sql`
    select ${selection} from tests where id = ${sql.placeholder('id')} for key share`,
);

const selectSeries = new PreparedSelection<{ id: string | null }, typeof seriesColumns>(
  'select_series',
  seriesColumns,
  (selection) => sql`select ${selection} from series where id = ${sql.placeholder('id')}`,
);

@Injectable()
export class TestsRepository {
  /** Waits for the attempts that are starting, and blocks later starts. */
  async lockForEdit(transaction: Transaction, id: string): Promise<void> {
    await transaction.select({ id: tests.id }).from(tests).where(eq(tests.id, id)).for('update');
  }

  /**
   * Only `lockForEdit` blocks this lock. The series is read separately, because a join that has
   * waited for an edit would not see the series to which that edit moved the test.
   */
  async lockForStart(transaction: Transaction, id: string): Promise<TestWithSeries | undefined> {
    const [test] = await lockTestForStart.execute(transaction, { id });
    if (!test) {
      return undefined;
    }
    const [seriesRow] = await selectSeries.execute(transaction, { id: test.seriesId });
    return { test, series: seriesRow ?? null };
  }

  async findWithSeries(executor: Executor, id: string): Promise<TestWithSeries | undefined> {
    const [row] = await executor
      .select({ test: tests, series })
      .from(tests)
      .leftJoin(series, eq(series.id, tests.seriesId))
      .where(eq(tests.id, id));
    return row;
  }

  /** Never returns a private practice test. */
  async findEditable(executor: Executor, id: string): Promise<EditableTest | undefined> {
    const [row] = await selectEditable(executor, eq(tests.id, id), 1);
    return row;
  }

  listEditable(
    executor: Executor,
    { search, seriesId, exam, published, limit }: EditorTestQuery,
    beforeOrdinal?: number,
  ): Promise<EditableTest[]> {
    const condition = and(
      search ? ilike(tests.title, toContainsPattern(search)) : undefined,
      seriesId ? eq(tests.seriesId, seriesId) : undefined,
      exam && eq(tests.exam, exam),
      published === undefined ? undefined : eq(tests.published, published),
      beforeOrdinal === undefined ? undefined : lt(tests.ordinal, beforeOrdinal),
    );
    return selectEditable(executor, condition, limit + 1);
  }

  listSections(executor: Executor, testId: string): Promise<BuiltSection[]> {
    return executor
      .select({
        name: testSections.name,
        questionType: testSections.questionType,
        questionCount: testSections.questionCount,
        marksCorrect: testSections.marksCorrect,
        marksWrong: testSections.marksWrong,
        hasPartialMarking: testSections.hasPartialMarking,
        maxAnsweredCount: testSections.maxAnsweredCount,
        phaseIndex: testSections.phaseIndex,
        questionIds: sql<
          string[]
        >`json_agg(${testQuestions.questionId} order by ${testQuestions.position})`,
      })
      .from(testSections)
      .innerJoin(
        testQuestions,
        and(
          eq(testQuestions.testId, testSections.testId),
          eq(testQuestions.sectionPosition, testSections.position),
        ),
      )
      .where(eq(testSections.testId, testId))
      .groupBy(testSections.testId, testSections.position)
      .orderBy(testSections.position);
  }

  /** Grading needs everything that publishing does, except the explanation. */
  async hasUngradableQuestion(executor: Executor, testId: string): Promise<boolean> {
    const rows = await executor
      .select({ id: questions.id })
      .from(testQuestions)
      .innerJoin(questions, eq(questions.id, testQuestions.questionId))
      .where(
        and(
          eq(testQuestions.testId, testId),
          sql`not ${questions.missingFields} <@ '{explanation}'`,
        ),
      )
      .limit(1);
    return rows.length > 0;
  }

  async hasReservedQuestion(
    executor: Executor,
    testId: string,
    userId: string,
    now: Date,
  ): Promise<boolean> {
    const isReserved = isReservedFor(userId, testQuestions.questionId, now);
    return (
      (await executor.$count(testQuestions, and(eq(testQuestions.testId, testId), isReserved))) > 0
    );
  }

  async insertTest(executor: Executor, row: NewTestRow): Promise<string> {
    return getFirstRow(await executor.insert(tests).values(row).returning({ id: tests.id })).id;
  }

  async updateTest(executor: Executor, id: string, changes: Partial<NewTestRow>): Promise<void> {
    await executor
      .update(tests)
      .set({ ...changes, version: sql`${tests.version} + 1` })
      .where(eq(tests.id, id));
  }

  async deleteTest(executor: Executor, id: string): Promise<void> {
    await executor.delete(tests).where(eq(tests.id, id));
  }

  async replaceSections(
    executor: Executor,
    testId: string,
    sections: BuiltSection[],
  ): Promise<void> {
    await executor.delete(testQuestions).where(eq(testQuestions.testId, testId));
    await executor.delete(testSections).where(eq(testSections.testId, testId));
    await executor
      .insert(testSections)
      .values(sections.map((section, position) => ({ ...section, testId, position })));
    const questionRows = sections
      .flatMap(({ questionIds }, sectionPosition) =>
        questionIds.map((questionId) => ({ questionId, sectionPosition })),
      )
      .map((row, position) => ({ ...row, testId, position }));
    await executor.insert(testQuestions).values(questionRows);
  }

  refreshTest(executor: Executor, id: string): Promise<void> {
    return refreshTests(executor, sql`${id}`);
  }

  refreshTestsOfQuestions(executor: Executor, questionIds: string[]): Promise<void> {
    return refreshTests(
      executor,
      sql`select test_id from test_questions where question_id = any(${sql.param(questionIds)})`,
    );
  }
}

function selectEditable(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<EditableTest[]> {
  return executor
    .select({
      test: tests,
      series,
      isAttempted: sql<boolean>`exists (select from ${attempts} where ${attempts.testId} = ${tests.id})`,
    })
    .from(tests)
    .innerJoin(series, eq(series.id, tests.seriesId))
    .where(condition)
    .orderBy(desc(tests.ordinal))
    .limit(limit);
}

/** Recomputes the stored totals of the tests in `testIds` and increases their content version. */
async function refreshTests(executor: Executor, testIds: SQL): Promise<void> {
  await executor.execute(sql`
    update tests set
      content_version = content_version + 1,
      max_score = (
        select sum(marks_correct * coalesce(max_answered_count, test_sections.question_count))
        from test_sections where test_id = tests.id),
      (question_count, simple_count, intermediate_count, difficult_count, subjects, main_subject) = (
        select sum(total), sum(simple), sum(intermediate), sum(difficult),
          array_remove(array_agg(subject order by subject), null),
          (array_agg(subject) filter (where is_majority))[1]
        from (
          select topics.subject,
            count(*) as total,
            count(*) filter (where difficulty = 'simple') as simple,
            count(*) filter (where difficulty = 'intermediate') as intermediate,
            count(*) filter (where difficulty = 'difficult') as difficult,
            2 * count(*) > sum(count(*)) over () as is_majority
          from test_questions
          join questions on questions.id = test_questions.question_id
          left join topics on topics.id = questions.topic_id
          where test_questions.test_id = tests.id
          group by topics.subject
        ) as subject_counts)
    where id in (${testIds})`);
}
