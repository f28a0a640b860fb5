import { eq, inArray, sql } from 'drizzle-orm';

import { AttemptGradingService } from '../src/attempts/attempt-grading.service.js';
import { tests } from '../src/catalog/catalog.tables.js';
import { type QuestionRow, questions } from '../src/questions/questions.tables.js';
import { users } from '../src/users/users.tables.js';
import type { TestFixture } from './attempt-factories.js';
import type { TestApp } from './test-app.js';

export async function changeFirstKey(
  app: TestApp,
  test: TestFixture,
  key: Partial<QuestionRow>,
): Promise<void> {
  const firstQuestionIds = test.questionIds.slice(0, 1);
  await app.database.update(questions).set(key).where(inArray(questions.id, firstQuestionIds));
  await app.database
    .update(tests)
    .set({ contentVersion: sql`${tests.contentVersion} + 1` })
    .where(eq(tests.id, test.testId));
}

export async function regradeAttempts(app: TestApp, attemptIds: string[]): Promise<void> {
  await app.database.transaction((transaction) =>
    app.nest.get(AttemptGradingService).regradeAttempts(transaction, attemptIds),
  );
}

export async function deleteUser(app: TestApp, userId: string): Promise<void> {
  await app.database.transaction(async (transaction) => {
    await app.nest.get(AttemptGradingService).removeUserResults(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
