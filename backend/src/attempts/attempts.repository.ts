import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gt, isNull, lte, type SQL, sql } from 'drizzle-orm';

import { tests } from '../catalog/catalog.tables.js';
import { isAnyOf } from '../common/database/any-of.js';
import { Database, type Executor, type Transaction } from '../common/database/database.js';
import { PreparedSelection, PreparedStatement } from '../common/database/prepared-statement.js';
import { type ScoreChangeRow, scoreChanges } from '../regrades/regrades.tables.js';
import type { Submission } from './attempt-rules.js';
import { type AttemptRow, attempts } from './attempts.tables.js';

/** An attempt together with the current content version of its test. */
export type VersionedAttempt = AttemptRow & { contentVersion: number };

const attemptColumns = getTableColumns(attempts);
const versionedColumns = { ...attemptColumns, contentVersion: tests.contentVersion };
const hasTest = eq(tests.id, attempts.testId);
const isOwned = and(
  eq(attempts.id, sql.placeholder('id')),
  eq(attempts.userId, sql.placeholder('userId')),
);

/** A literal, because a generic plan cannot match a parameter with a partial index. */
export const isInProgress = sql`${attempts.status} = 'inProgress'`;

type NewAttempt = Pick<
  AttemptRow,
  'userId' | 'testId' | 'attemptNumber' | 'unrankedReason' | 'isKeyKnown' | 'startedAt' | 'endsAt'
>;

const insertAttempt = new PreparedSelection<NewAttempt, typeof attemptColumns>(
  'insert_attempt',
  attemptColumns,
  (selection) => sql`
    insert into attempts
      (user_id, test_id, attempt_number, status, unranked_reason, is_key_known, started_at, ends_at)
    values (${sql.placeholder('userId')}, ${sql.placeholder('testId')},
      ${sql.placeholder('attemptNumber')}, 'inProgress', ${sql.placeholder('unrankedReason')},
      ${sql.placeholder('isKeyKnown')}, ${sql.placeholder('startedAt')}, ${sql.placeholder('endsAt')})
    on conflict do nothing
    returning ${selection}`,
);

const selectOwned = prepareVersionedSelection<{ id: string; userId: string }>(
  'select_owned_attempt',
  sql`where ${isOwned}`,
);

const lockOwned = prepareVersionedSelection<{ id: string; userId: string }>(
  'lock_owned_attempt',
  sql`where ${isOwned} for no key update of attempts`,
);

const selectLatest = prepareVersionedSelection<{ userId: string; testId: string }>(
  'select_latest_attempt',
  sql`
    where user_id = ${sql.placeholder('userId')} and test_id = ${sql.placeholder('testId')}
    order by attempt_number desc limit 1`,
);

const updateSubmission = new PreparedStatement<Submission & { id: string }>(
  'update_submission',
  sql`
    update attempts set
      status = ${sql.placeholder('status')},
      submitted_at = ${sql.placeholder('submittedAt')},
      submission_kind = ${sql.placeholder('submissionKind')},
      time_used_ms = ${sql.placeholder('timeUsedMs')},
      unranked_reason = ${sql.placeholder('unrankedReason')}
    where id = ${sql.placeholder('id')}`,
);

@Injectable()
export class AttemptsRepository {
  constructor(private readonly database: Database) {}

  async findOwned(userId: string, id: string): Promise<VersionedAttempt | undefined> {
    const [row] = await selectOwned.execute(this.database, { userId, id });
    return row;
  }

  async findLatest(userId: string, testId: string): Promise<VersionedAttempt | undefined> {
    const [row] = await selectLatest.execute(this.database, { userId, testId });
    return row;
  }

  /** Returns undefined when a concurrent start has taken the attempt number. */
  async insertAttempt(
    transaction: Transaction,
    attempt: NewAttempt,
  ): Promise<AttemptRow | undefined> {
    const [row] = await insertAttempt.execute(transaction, attempt);
    return row;
  }

  async lockOwned(
    transaction: Transaction,
    userId: string,
    id: string,
  ): Promise<VersionedAttempt | undefined> {
    const [row] = await lockOwned.execute(transaction, { userId, id });
    return row;
  }

  lockByIds(transaction: Transaction, ids: string[]): Promise<VersionedAttempt[]> {
    return this.lockMatching(transaction, isAnyOf(attempts.id, ids));
  }

  lockByUser(transaction: Transaction, userId: string): Promise<VersionedAttempt[]> {
    return this.lockMatching(transaction, eq(attempts.userId, userId));
  }

  /** Skips the attempts that another transaction is saving or submitting. */
  lockOverdue(transaction: Transaction, now: Date, limit: number): Promise<VersionedAttempt[]> {
    return transaction
      .select(versionedColumns)
      .from(attempts)
      .innerJoin(tests, hasTest)
      .where(and(isInProgress, lte(attempts.endsAt, now)))
      .orderBy(attempts.endsAt)
      .limit(limit)
      .for('no key update', { of: attempts, skipLocked: true });
  }

  async updateSubmission(
    transaction: Transaction,
    id: string,
    submission: Submission,
  ): Promise<void> {
    await updateSubmission.execute(transaction, { ...submission, id });
  }

  async updateRegradeVersions(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction
      .update(attempts)
      .set({ regradeVersion: sql`${tests.contentVersion}` })
      .from(tests)
      .where(and(hasTest, isAnyOf(attempts.id, ids)));
  }

  listScoreChanges(attemptId: string): Promise<ScoreChangeRow[]> {
    return this.database
      .select()
      .from(scoreChanges)
      .where(eq(scoreChanges.attemptId, attemptId))
      .orderBy(scoreChanges.contentVersion);
  }

  async abandonRunning(userId: string, id: string, now: Date): Promise<void> {
    await this.database
      .update(attempts)
      .set({ status: 'abandoned' })
      .where(
        and(
          eq(attempts.id, id),
          eq(attempts.userId, userId),
          isInProgress,
          gt(attempts.endsAt, now),
        ),
      );
  }

  /** Has no effect once a device has submitted, since the answers are then final. */
  async recordKeyServed(executor: Executor, attempt: AttemptRow, now: Date): Promise<void> {
    if (attempt.submissionKind === 'server') {
      await executor
        .update(attempts)
        .set({ keyServedAt: now })
        .where(and(eq(attempts.id, attempt.id), isNull(attempts.keyServedAt)));
    }
  }

  /** Locks in id order, as every transaction that waits for several attempts does. */
  private lockMatching(transaction: Transaction, condition: SQL): Promise<VersionedAttempt[]> {
    return transaction
      .select(versionedColumns)
      .from(attempts)
      .innerJoin(tests, hasTest)
      .where(condition)
      .orderBy(attempts.id)
      .for('no key update', { of: attempts });
  }
}

function prepareVersionedSelection<Values extends object>(
  name: string,
  clauses: SQL,
): PreparedSelection<Values, typeof versionedColumns> {
  return new PreparedSelection(
    name,
    versionedColumns,
    (selection) => sql`select ${selection} from attempts join tests on ${hasTest} ${clauses}`,
  );
}
