import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Converts an instant to a timestamp without time zone, in India Standard Time. */
export function toIndiaTime(instant: SQLWrapper): SQL {
  return sql`((${instant})::timestamptz at time zone 'Asia/Kolkata')`;
}

/** The inverse of `toIndiaTime`. */
export function fromIndiaTime(timestamp: SQLWrapper): SQL {
  return sql`((${timestamp})::timestamp at time zone 'Asia/Kolkata')`;
}

/** The date of the Monday that starts the week of `instant`, in India Standard Time. */
export function toIndiaWeekStart(instant: SQLWrapper): SQL {
  return sql`date_trunc('week', ${toIndiaTime(instant)})::date`;
}
