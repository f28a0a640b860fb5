import {
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { classLevelEnum, subjectEnum } from '../common/database/enums.tables.js';
import type { RichDocument } from '../rich-text/rich-text.schemas.js';
import type { NcertClass } from './ncert.schemas.js';

export const NCERT_LOCATION_CONSTRAINT = 'ncert_solutions_location_unique';

/** Holds a result of `toSortKey`, compared by bytes whatever the database's locale is. */
const sortKey = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

export const ncertSolutions = pgTable(
  'ncert_solutions',
  {
    id: uuid().primaryKey().defaultRandom(),
    classLevel: classLevelEnum().$type<NcertClass>().notNull(),
    subject: subjectEnum().notNull(),
    chapter: text().notNull(),
    exercise: text().notNull(),
    questionNo: text().notNull(),
    chapterKey: sortKey().notNull(),
    exerciseKey: sortKey().notNull(),
    questionKey: sortKey().notNull(),
    version: integer().notNull().default(1),
    excerpt: text().notNull(),
    /** The labels and the body as plain text in lower case. */
    searchText: text().notNull(),
    body: text().notNull(),
    imageUrl: text(),
    /** Ends with the image at `imageUrl`, when there is one. */
    document: jsonb().$type<RichDocument>().notNull(),
  },
  (table) => [
    uniqueIndex(NCERT_LOCATION_CONSTRAINT).on(
      table.classLevel,
      table.subject,
      table.chapterKey,
      table.exerciseKey,
      table.questionKey,
    ),
    index('ncert_solutions_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export type NcertRow = typeof ncertSolutions.$inferSelect;
export type NewNcertRow = Omit<NcertRow, 'id' | 'version'>;
