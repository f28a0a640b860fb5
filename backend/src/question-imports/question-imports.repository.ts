import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, lt, lte, ne, sql } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { type ImportRow, questionImports } from './question-imports.tables.js';

const IS_UNSTARTED = inArray(questionImports.status, ['reading', 'ready']);

@Injectable()
export class QuestionImportsRepository {
  constructor(private readonly database: Database) {}

  async insertImport(fileName: string, createdAt: Date): Promise<ImportRow> {
    const values = { fileName, createdAt, status: 'reading' as const };
    return getFirstRow(await this.database.insert(questionImports).values(values).returning());
  }

  async findById(id: string): Promise<ImportRow | undefined> {
    const [row] = await this.database
      .select()
      .from(questionImports)
      .where(eq(questionImports.id, id));
    return row;
  }

  /** Newest first; `before` is the creation time and id of the previous page's last import. */
  listImports(limit: number, before?: [string, string]): Promise<ImportRow[]> {
    const { createdAt, id, status } = questionImports;
    const isAfterCursor = before && sql`(${createdAt}, ${id}) < (${before[0]}, ${before[1]})`;
    return this.database
      .select()
      .from(questionImports)
      .where(and(ne(status, 'reading'), isAfterCursor))
      .orderBy(desc(createdAt), desc(id))
      .limit(limit);
  }

  /** Returns undefined unless the import has one of `expectedStatuses`. */
  async updateImport(
    executor: Executor,
    id: string,
    expectedStatuses: ImportRow['status'][],
    changes: Partial<ImportRow>,
  ): Promise<ImportRow | undefined> {
    const [row] = await executor
      .update(questionImports)
      .set(changes)
      .where(and(eq(questionImports.id, id), inArray(questionImports.status, expectedStatuses)))
      .returning();
    return row;
  }

  /** Locks a running import, unless another worker has moved its checkpoint. */
  async lockAtCheckpoint(
    transaction: Executor,
    id: string,
    rowNumber: number,
  ): Promise<ImportRow | undefined> {
    const { status, checkpointRowNumber } = questionImports;
    const [row] = await transaction
      .select()
      .from(questionImports)
      .where(
        and(eq(questionImports.id, id), eq(status, 'running'), eq(checkpointRowNumber, rowNumber)),
      )
      .for('no key update');
    return row;
  }

  /** Gives every running import with an expired lease a new one, and returns their ids. */
  async renewExpiredLeases(executor: Executor, now: Date, leaseExpiresAt: Date): Promise<string[]> {
    const rows = await executor
      .update(questionImports)
      .set({ leaseExpiresAt })
      .where(and(eq(questionImports.status, 'running'), lte(questionImports.leaseExpiresAt, now)))
      .returning({ id: questionImports.id });
    return rows.map(({ id }) => id);
  }

  /** Returns whether the import existed and had not started. */
  async deleteUnstarted(id: string): Promise<boolean> {
    const { rowCount } = await this.database
      .delete(questionImports)
      .where(and(eq(questionImports.id, id), IS_UNSTARTED));
    return rowCount === 1;
  }

  async deleteUnstartedBefore(createdBefore: Date): Promise<void> {
    await this.database
      .delete(questionImports)
      .where(and(lt(questionImports.createdAt, createdBefore), IS_UNSTARTED));
  }
}
