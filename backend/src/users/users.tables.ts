import { sql } from 'drizzle-orm';
import { check, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../common/database/columns.js';
import { classLevelEnum, examEnum, roleEnum } from '../common/database/enums.tables.js';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Trimmed and in lower case. */
    email: text().notNull().unique('users_email_unique'),
    displayName: text().notNull(),
    /** Null until onboarding is complete. */
    role: roleEnum(),
    targetExam: examEnum(),
    classLevel: classLevelEnum(),
    linkCode: text().notNull().unique('users_link_code_unique'),
    createdAt: instant().notNull(),
  },
  (table) => [
    check(
      'users_student_has_exam_and_class',
      sql`${table.role} <> 'student' or (${table.targetExam} is not null and ${table.classLevel} is not null)`,
    ),
  ],
);

export type UserRow = typeof users.$inferSelect;
export type NewUserRow = typeof users.$inferInsert;
