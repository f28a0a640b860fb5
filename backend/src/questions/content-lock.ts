import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { Database, type Transaction } from '../common/database/database.js';

/**
 * Serializes the editor writes whose rules span questions, tests and series, such as publishing a
 * test while one of its questions returns to draft. Students' requests never take this lock.
 */
@Injectable()
export class ContentLock {
  constructor(private readonly database: Database) {}

  runInTransaction<Result>(write: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('content'))`);
      return write(transaction);
    });
  }
}
