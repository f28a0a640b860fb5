import { pgTable, text } from 'drizzle-orm/pg-core';

/** Outlines shared by all documents. A row never changes, because its id hashes its outline. */
export const glyphs = pgTable('glyphs', {
  id: text().primaryKey(),
  outline: text().notNull(),
});
