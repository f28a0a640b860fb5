import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../common/database/columns.js';
import { users } from '../users/users.tables.js';

/** A row lets the mentor read the student's reports. */
export const mentorLinks = pgTable(
  'mentor_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    mentorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studentId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('mentor_links_pair_unique').on(table.mentorId, table.studentId),
    index('mentor_links_student_index').on(table.studentId),
  ],
);

/** A student's latest invite. Using it deletes the row. */
export const mentorInvites = pgTable('mentor_invites', {
  studentId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  code: text().notNull().unique('mentor_invites_code_unique'),
  expiresAt: instant().notNull(),
});

export type MentorLinkRow = typeof mentorLinks.$inferSelect;
export type MentorInviteRow = typeof mentorInvites.$inferSelect;
