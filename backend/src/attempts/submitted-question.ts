import { type AnyColumn, type SQL, sql } from 'drizzle-orm';

import { testQuestions } from '../catalog/catalog.tables.js';
import { attempts } from './attempts.tables.js';

/** A condition: `userId` has submitted a test that contains the question `questionId`. */
export function hasSubmittedQuestion(userId: string, questionId: AnyColumn): SQL {
  return sql`exists (
    select from ${attempts} join ${testQuestions} on ${testQuestions.testId} = ${attempts.testId}
    where ${attempts.userId} = ${userId} and ${attempts.status} = 'submitted'
      and ${testQuestions.questionId} = ${questionId}
  )`;
}
