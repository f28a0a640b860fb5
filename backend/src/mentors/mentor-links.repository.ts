import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { Database } from '../common/database/database.js';
import { mentorLinks } from './mentors.tables.js';

@Injectable()
export class MentorLinksRepository {
  constructor(private readonly database: Database) {}

  async hasLink(mentorId: string, studentId: string): Promise<boolean> {
    const linkCount = await this.database.$count(
      mentorLinks,
      and(eq(mentorLinks.mentorId, mentorId), eq(mentorLinks.studentId, studentId)),
    );
    return linkCount > 0;
  }
}
