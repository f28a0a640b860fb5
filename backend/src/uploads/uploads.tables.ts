import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytea, instant } from '../common/database/columns.js';
import { users } from '../users/users.tables.js';

/**
 * A `figure` is an editor's image for rich text. A post's image is `pending` until a post takes it
 * and `attached` afterwards. No upload changes between a figure and a post's image.
 */
export const uploadKindEnum = pgEnum('upload_kind', ['figure', 'pending', 'attached']);

export const uploads = pgTable(
  'uploads',
  {
    /** Random, which makes the image's URL unguessable. */
    id: uuid().primaryKey().defaultRandom(),
    /** A question's figure outlives the account of its editor. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: uploadKindEnum().notNull(),
    /** Set for an image that is stored once per owner and content. */
    deduplicationKey: text().unique('uploads_deduplication_key_unique'),
    width: integer().notNull(),
    height: integer().notNull(),
    webpBytes: bytea().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('uploads_owner_id_index').on(table.ownerId),
    index('uploads_pending_index')
      .on(table.createdAt)
      .where(sql`${table.kind} = 'pending'`),
  ],
);

export type UploadRow = typeof uploads.$inferSelect;
export type NewUploadRow = typeof uploads.$inferInsert;
