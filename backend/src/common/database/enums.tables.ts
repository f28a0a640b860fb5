import { pgEnum } from 'drizzle-orm/pg-core';

import {
  classLevelSchema,
  difficultySchema,
  examSchema,
  questionTypeSchema,
  roleSchema,
  subjectSchema,
} from '../enums.js';

export const examEnum = pgEnum('exam', examSchema.enum);
export const subjectEnum = pgEnum('subject', subjectSchema.enum);
export const classLevelEnum = pgEnum('class_level', classLevelSchema.enum);
export const roleEnum = pgEnum('role', roleSchema.enum);
export const questionTypeEnum = pgEnum('question_type', questionTypeSchema.enum);
export const difficultyEnum = pgEnum('difficulty', difficultySchema.enum);
