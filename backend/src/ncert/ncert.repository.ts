import { Injectable } from '@nestjs/common';
import { and, count, eq, min, type SQL, sql } from 'drizzle-orm';

import { Database } from '../common/database/database.js';
import { matchesSearch } from '../common/database/like-pattern.js';
import type { LocationKey } from './ncert-content.js';
import type { NcertGroup, NcertSource, NcertSummary, SolutionQuery } from './ncert.schemas.js';
import { type NcertRow, ncertSolutions, type NewNcertRow } from './ncert.tables.js';
import { toSortKey } from './sort-key.js';

const {
  id,
  classLevel,
  subject,
  chapter,
  exercise,
  questionNo,
  chapterKey,
  exerciseKey,
  questionKey,
} = ncertSolutions;
const LOCATION_COLUMNS = [classLevel, subject, chapterKey, exerciseKey, questionKey];
const LOCATION_ROW = sql`(${sql.join(LOCATION_COLUMNS, sql`, `)})`;
const LABEL_COLUMNS = { id, classLevel, subject, chapter, exercise, questionNo };
const GROUP_COLUMNS = {
  chapter: { name: chapter, key: chapterKey },
  exercise: { name: exercise, key: exerciseKey },
};

export type GroupLevel = keyof typeof GROUP_COLUMNS;

@Injectable()
export class NcertRepository {
  constructor(private readonly database: Database) {}

  listGroups(level: GroupLevel, query: SolutionQuery, afterName?: string): Promise<NcertGroup[]> {
    const { name, key } = GROUP_COLUMNS[level];
    return this.database
      .select({ name: sql<string>`${min(name)}`, solutionCount: count() })
      .from(ncertSolutions)
      .where(
        and(matchesFilter(query), afterName ? sql`${key} > ${toSortKey(afterName)}` : undefined),
      )
      .groupBy(key)
      .orderBy(key)
      .limit(query.limit + 1);
  }

  listSummaries(query: SolutionQuery, after?: LocationKey): Promise<NcertSummary[]> {
    return this.database
      .select({ ...LABEL_COLUMNS, excerpt: ncertSolutions.excerpt })
      .from(ncertSolutions)
      .where(and(matchesFilter(query), after && sql`${LOCATION_ROW} > ${after}`))
      .orderBy(...LOCATION_COLUMNS)
      .limit(query.limit + 1);
  }

  /** Lists the ids of the chapter of `row`, in reading order. */
  async listChapterIds(row: NcertRow): Promise<string[]> {
    const rows = await this.database
      .select({ id })
      .from(ncertSolutions)
      .where(
        matchesFilter({ classLevel: row.classLevel, subject: row.subject, chapter: row.chapter }),
      )
      .orderBy(...LOCATION_COLUMNS);
    return rows.map((sibling) => sibling.id);
  }

  async findById(solutionId: string): Promise<NcertRow | undefined> {
    const [row] = await this.database.select().from(ncertSolutions).where(eq(id, solutionId));
    return row;
  }

  async listSourcesAt(locationKeys: LocationKey[]): Promise<NcertSource[]> {
    if (locationKeys.length === 0) return [];
    const { version, body, imageUrl } = ncertSolutions;
    return this.database
      .select({ ...LABEL_COLUMNS, version, body, imageUrl })
      .from(ncertSolutions)
      .where(sql`${LOCATION_ROW} in ${locationKeys.map((locationKey) => sql`${locationKey}`)}`);
  }

  /** Skips a row whose location is taken, and returns the ids of the others. */
  async insertRows(rows: NewNcertRow[]): Promise<string[]> {
    if (rows.length === 0) return [];
    const inserted = await this.database
      .insert(ncertSolutions)
      .values(rows)
      .onConflictDoNothing()
      .returning({ id });
    return inserted.map((row) => row.id);
  }

  /** Returns undefined unless the solution exists at `version`. */
  async updateRow(
    solutionId: string,
    version: number,
    row: NewNcertRow,
  ): Promise<NcertRow | undefined> {
    const [updated] = await this.database
      .update(ncertSolutions)
      .set({ ...row, version: sql`${ncertSolutions.version} + 1` })
      .where(and(eq(id, solutionId), eq(ncertSolutions.version, version)))
      .returning();
    return updated;
  }

  async deleteRow(solutionId: string): Promise<void> {
    await this.database.delete(ncertSolutions).where(eq(id, solutionId));
  }
}

function matchesFilter(filter: Omit<SolutionQuery, 'limit'>): SQL | undefined {
  return and(
    filter.classLevel && eq(classLevel, filter.classLevel),
    filter.subject && eq(subject, filter.subject),
    filter.chapter ? eq(chapterKey, toSortKey(filter.chapter)) : undefined,
    filter.exercise ? eq(exerciseKey, toSortKey(filter.exercise)) : undefined,
    matchesSearch(ncertSolutions.searchText, filter.search),
  );
}
