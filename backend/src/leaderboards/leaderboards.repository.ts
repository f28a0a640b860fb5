import { Injectable } from '@nestjs/common';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { attempts } from '../attempts/attempts.tables.js';
import { type SeriesRow, series, type TestRow, tests } from '../catalog/catalog.tables.js';
import { Database } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import type { LeaderboardSource } from './leaderboard-sources.js';
import type { LeaderboardEntry } from './leaderboards.schemas.js';

export type EntrySortKey = [score: number, ordinal: number];

type Standings = {
  entryCount: number;
  ownEntry: LeaderboardEntry | null;
  entries: (LeaderboardEntry & { ordinal: number })[];
};

@Injectable()
export class LeaderboardsRepository {
  constructor(private readonly database: Database) {}

  /** Finds no private practice test, because such a test has no series. */
  async findTest(testId: string): Promise<{ test: TestRow; series: SeriesRow } | undefined> {
    const [row] = await this.database
      .select({ test: tests, series })
      .from(tests)
      .innerJoin(series, eq(series.id, tests.seriesId))
      .where(eq(tests.id, testId));
    return row;
  }

  async hasAttempt(userId: string, testId: string): Promise<boolean> {
    const isOwnAttempt = and(eq(attempts.userId, userId), eq(attempts.testId, testId));
    return (await this.database.$count(attempts, isOwnAttempt)) > 0;
  }

  /** One statement, so that the entries and the histogram come from one snapshot. */
  async getStandings(
    source: LeaderboardSource,
    userId: string,
    limit: number,
    after?: EntrySortKey,
  ): Promise<Standings> {
    // Negating the score gives both keys one direction, which a row comparison needs.
    const isAfter = after ? sql`(-score, ordinal) > (${-after[0]}, ${after[1]})` : sql`true`;
    const page = sql`
      select * from (${source.entries}) as entry where ${isAfter}
      order by -score, ordinal limit ${limit}`;
    const { rows } = await this.database.execute<Standings>(sql`
      with bins as materialized (
        select score, entry_count,
          1 + sum(entry_count) over (order by score desc rows unbounded preceding) - entry_count
            as rank
        from (${source.histogram}) as bin where entry_count > 0
      )
      select
        (select coalesce(sum(entry_count), 0)::int from bins) as "entryCount",
        (select to_json(own) from (${rankEntries(source.selectEntriesOf([userId]), userId)}) as own)
          as "ownEntry",
        (select coalesce(json_agg(page order by score desc, ordinal), '[]')
          from (${rankEntries(page, userId)}) as page) as entries`);
    return getFirstRow(rows);
  }
}

function rankEntries(entries: SQL, viewerId: string): SQL {
  return sql`
    select rank, score, ordinal, test_count as "testCount", user_id = ${viewerId} as "isOwn",
      (select display_name from users where id = user_id) as "displayName"
    from (${entries}) as entry join bins using (score)`;
}
