import { DatabaseError } from 'pg';

/** Tells whether a query failed on the named unique index, foreign key or check constraint. */
export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof DatabaseError &&
    error.cause.constraint === constraintName
  );
}
