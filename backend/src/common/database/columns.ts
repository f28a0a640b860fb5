import { customType, type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** A point in time at the millisecond precision of a JavaScript Date. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
