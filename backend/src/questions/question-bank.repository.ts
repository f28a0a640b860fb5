import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import {
  and,
  between,
  desc,
  eq,
  gte,
  inArray,
  lt,
  not,
  notInArray,
  type SQL,
  sql,
} from 'drizzle-orm';

import { isAnyOf } from '../common/database/any-of.js';
import { Database, type Executor } from '../common/database/database.js';
import type { Difficulty, QuestionType } from '../common/enums.js';
import { duplicateRows } from '../question-imports/question-imports.tables.js';
import type { BulkAction, BulkActionResult, QuestionFilter } from './question-bank.schemas.js';
import {
  fromContainingTests,
  isIncomplete,
  isUsedInTest,
  matchesQuestionFilter,
} from './question-conditions.js';
import type { Question } from './questions.schemas.js';
import { type NewQuestionRow, questions, topics } from './questions.tables.js';
import { matchesTopicFilter, type TopicFilter } from './topics.repository.js';

export interface QuestionKey {
  id: string;
  ordinal: number;
}

export interface PickCriteria extends TopicFilter {
  type: QuestionType;
  difficulty?: Difficulty;
  excludedIds: string[];
}

const BULK_UPDATES: Record<
  BulkAction['action'],
  { isPending?: SQL; changes: Partial<NewQuestionRow> }
> = {
  publish: {
    isPending: and(eq(questions.status, 'draft'), not(isIncomplete)),
    changes: { status: 'published' },
  },
  openForPractice: {
    isPending: eq(questions.isOpenForPractice, false),
    changes: { isOpenForPractice: true },
  },
  closeForPractice: {
    isPending: eq(questions.isOpenForPractice, true),
    changes: { isOpenForPractice: false },
  },
};

const questionColumns = {
  id: questions.id,
  type: questions.type,
  text: questions.text,
  imageUrl: questions.imageUrl,
  options: questions.options,
  correctOptions: questions.correctOptions,
  numericRanges: questions.numericRanges,
  gradingOverride: questions.gradingOverride,
  explanation: questions.explanation,
  topicId: questions.topicId,
  topic: topics,
  difficulty: questions.difficulty,
  sourceYear: questions.sourceYear,
  status: questions.status,
  isOpenForPractice: questions.isOpenForPractice,
  excerpt: questions.excerpt,
  missingFields: questions.missingFields,
  testCount: sql<number>`(select count(*)::int ${fromContainingTests})`,
  version: questions.version,
  updatedAt: questions.updatedAt,
};

function matchesSelection({ questionIds, filter = {} }: BulkAction): SQL | undefined {
  return questionIds ? isAnyOf(questions.id, questionIds) : matchesQuestionFilter(filter);
}

@Injectable()
export class QuestionBankRepository {
  constructor(private readonly database: Database) {}

  /** Returns the questions in the order of `ids`; an unknown id is left out. */
  async findByIds(executor: Executor, ids: string[]): Promise<Question[]> {
    const rows = await executor
      .select(questionColumns)
      .from(questions)
      .leftJoin(topics, eq(topics.id, questions.topicId))
      .where(isAnyOf(questions.id, ids))
      .orderBy(sql`array_position(${sql.param(ids)}::uuid[], ${questions.id})`);
    return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
  }

  /** Newest first. Selecting only keys lets most filters run on an index alone. */
  async listKeys(
    filter: QuestionFilter,
    limit: number,
    beforeOrdinal?: number,
  ): Promise<QuestionKey[]> {
    return this.database
      .select({ id: questions.id, ordinal: questions.ordinal })
      .from(questions)
      .where(
        and(
          await this.resolveFilter(filter),
          beforeOrdinal === undefined ? undefined : lt(questions.ordinal, beforeOrdinal),
        ),
      )
      .orderBy(desc(questions.ordinal))
      .limit(limit);
  }

  /** Each row carries the count of all selected incomplete questions, regardless of `limit`. */
  listIncomplete(
    bulkAction: BulkAction,
    limit: number,
  ): Promise<(BulkActionResult['blocked'][number] & { totalCount: number })[]> {
    return this.database
      .select({
        id: questions.id,
        excerpt: questions.excerpt,
        missingFields: questions.missingFields,
        totalCount: sql<number>`(count(*) over ())::int`,
      })
      .from(questions)
      .where(and(matchesSelection(bulkAction), isIncomplete))
      .orderBy(questions.ordinal)
      .limit(limit);
  }

  async countUpTo(filter: QuestionFilter, limit: number): Promise<number> {
    const matches = this.database
      .select({ id: questions.id })
      .from(questions)
      .where(await this.resolveFilter(filter))
      .limit(limit);
    return this.database.$count(matches.as('matches'));
  }

  /** Changes up to `limit` selected questions that still need the action, and returns the topic id of each. */
  async applyBulkAction(
    executor: Executor,
    bulkAction: BulkAction,
    limit: number,
    updatedAt: Date,
  ): Promise<(string | null)[]> {
    const { isPending, changes } = BULK_UPDATES[bulkAction.action];
    const batch = executor
      .select({ id: questions.id })
      .from(questions)
      .where(and(matchesSelection(bulkAction), isPending))
      .limit(limit);
    const rows = await executor
      .update(questions)
      .set({ ...changes, updatedAt, version: sql`${questions.version} + 1` })
      .where(inArray(questions.id, batch))
      .returning({ topicId: questions.topicId });
    return rows.map((row) => row.topicId);
  }

  /** In the order of the file, with the question that each skipped duplicate repeats. */
  async listImportedIds(
    importId: string,
    rowNumbers: [first: number, last: number],
    limit: number,
  ): Promise<string[]> {
    const { rows } = await this.database.execute<{ id: string }>(sql`
      select id from (
        select ${questions.id} as id, ${questions.importRowNumber} as row_number
        from ${questions} where ${eq(questions.importId, importId)}
        union all
        select ${duplicateRows.questionId}, ${duplicateRows.rowNumber}
        from ${duplicateRows} where ${eq(duplicateRows.importId, importId)}
      ) as file_rows
      where ${between(sql`row_number`, ...rowNumbers)}
      group by id
      order by min(row_number)
      limit ${limit}`);
    return rows.map((row) => row.id);
  }

  /**
   * Picks at random, unused questions first. Drafts, open and regraded questions never qualify.
   * Ids are random, so the ids that follow a random one are a sample that needs no full sort.
   */
  async pickIds(
    { type, difficulty, excludedIds, ...topicFilter }: PickCriteria,
    limit: number,
  ): Promise<string[]> {
    const regradedIds = this.database
      .select({ id: questions.id })
      .from(questions)
      .where(sql`${questions.gradingOverride} is not null`);
    const qualifies = and(
      await this.resolveTopicFilter(topicFilter),
      matchesQuestionFilter({ type, difficulty, status: 'published', isOpenForPractice: false }),
      not(isAnyOf(questions.id, excludedIds)),
      notInArray(questions.id, regradedIds),
    );
    const pivotId = randomUUID();
    const partitions = [not(isUsedInTest), isUsedInTest].flatMap((usage) => [
      and(usage, gte(questions.id, pivotId)),
      and(usage, lt(questions.id, pivotId)),
    ]);
    const ids = new Set<string>();
    for (const partition of partitions) {
      if (ids.size < limit) {
        const rows = await this.database
          .select({ id: questions.id })
          .from(questions)
          .where(and(qualifies, partition))
          .orderBy(questions.id)
          .limit(limit - ids.size);
        rows.forEach((row) => ids.add(row.id));
      }
    }
    return [...ids];
  }

  private async resolveFilter({
    exam,
    subject,
    chapter,
    ...filter
  }: QuestionFilter): Promise<SQL | undefined> {
    const chapters = chapter ? [chapter] : [];
    return and(
      await this.resolveTopicFilter({ exam, subject, chapters }),
      matchesQuestionFilter(filter),
    );
  }

  /** Given the topic ids themselves, the planner can tell a rare topic filter from a common one. */
  private async resolveTopicFilter(filter: TopicFilter): Promise<SQL | undefined> {
    const condition = matchesTopicFilter(filter);
    if (!condition) {
      return undefined;
    }
    const rows = await this.database.select({ id: topics.id }).from(topics).where(condition);
    return isAnyOf(
      questions.topicId,
      rows.map((row) => row.id),
    );
  }
}
