import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytea, instant } from '../common/database/columns.js';
import { users } from '../users/users.tables.js';

export const uploads = pgTable(
  'uploads',
  {
    /** Random, which makes the image's URL unguessable. */
    id: uuid().primaryKey().defaultRandom(),
    /** A question's figure outlives the account of its editor. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Set for an image that is stored once per owner and content. */
    deduplicationKey: text().unique('uploads_deduplication_key_unique'),
    width: integer().notNull(),
    height: integer().notNull(),
    webpBytes: bytea().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('uploads_owner_id_index').on(table.ownerId)],
);

export type NewUploadRow = typeof uploads.$inferInsert;
