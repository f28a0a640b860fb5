import { sql } from 'drizzle-orm';

/** The `value` of a graded response, in which the numeric answers "5", "5.0" and "05" are equal. */
export const normalizedValue = sql`case jsonb_typeof(value)
  when 'string' then to_jsonb(trim_scale((value #>> '{}')::numeric)::text) else value end`;
