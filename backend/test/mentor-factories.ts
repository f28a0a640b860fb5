import { mentorLinks } from '../src/mentors/mentors.tables.js';
import type { TestApp, TestUser } from './test-app.js';

export async function linkMentor(app: TestApp, mentor: TestUser, student: TestUser): Promise<void> {
  await app.database
    .insert(mentorLinks)
    .values({ mentorId: mentor.id, studentId: student.id, createdAt: app.clock.now() });
}
