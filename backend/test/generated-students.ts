import { randomUUID } from 'node:crypto';

import { users } from '../src/users/users.tables.js';
import type { TestApp } from './test-app.js';

/** Inserts students without sessions, for tests of a limit. Returns their ids. */
export async function insertStudents(app: TestApp, studentCount: number): Promise<string[]> {
  const ids = Array.from({ length: studentCount }, () => randomUUID());
  await app.database.insert(users).values(
    ids.map((id) => ({
      id,
      email: `${id}@example.com`,
      displayName: 'Generated Student',
      role: 'student' as const,
      targetExam: 'neet' as const,
      classLevel: 'XI' as const,
      linkCode: id,
      createdAt: app.clock.now(),
    })),
  );
  return ids;
}
