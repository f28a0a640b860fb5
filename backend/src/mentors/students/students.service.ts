import { Injectable } from '@nestjs/common';

import { getFirstRow } from '../../common/database/first-row.js';
import type { AuthUser } from '../../common/http/access.js';
import { decodeCursor, type PageQuery, toPage } from '../../common/pagination.js';
import { TopicReportsService } from '../../reports/topics/topic-reports.service.js';
import { MentorAccessService, NotLinkedError } from '../mentor-access.service.js';
import { linkedUserSortKeySchema } from '../mentors.schemas.js';
import { type StudentRow, StudentsRepository } from './students.repository.js';
import type { Activity, StudentPage, StudentSummary } from './students.schemas.js';

const WEAK_TOPIC_COUNT = 3;

@Injectable()
export class StudentsService {
  constructor(
    private readonly repository: StudentsRepository,
    private readonly accessService: MentorAccessService,
    private readonly topicReportsService: TopicReportsService,
  ) {}

  async listStudents(mentorId: string, query: PageQuery): Promise<StudentPage> {
    const after = decodeCursor(query.cursor, linkedUserSortKeySchema);
    const rows = await this.repository.listStudents(mentorId, query.limit + 1, after);
    const page = toPage(rows, query.limit, ({ displayName, id }) => [displayName, id]);
    const items = await this.buildSummaries(page.items);
    return { ...page, items, linkedIds: await this.repository.listStudentIds(mentorId) };
  }

  async getStudent(mentorId: string, studentId: string): Promise<StudentSummary> {
    const row = await this.repository.findStudent(mentorId, studentId);
    if (!row) {
      throw new NotLinkedError(studentId);
    }
    return getFirstRow(await this.buildSummaries([row]));
  }

  async getActivity(mentor: AuthUser, studentId: string, month: string): Promise<Activity> {
    const linkedId = await this.accessService.resolveStudentId(mentor, studentId);
    return { days: await this.repository.listDailyActivity(linkedId, month) };
  }

  private async buildSummaries(rows: StudentRow[]): Promise<StudentSummary[]> {
    const studentIds = rows.map(({ id }) => id);
    const weakTopics = await this.topicReportsService.listWeakestTopics(
      studentIds,
      WEAK_TOPIC_COUNT,
    );
    return rows.map((row) => ({
      ...row,
      linkedAt: row.linkedAt.toISOString(),
      lastActiveAt: row.lastActiveAt?.toISOString() ?? null,
      weakTopics: weakTopics.filter(({ userId }) => userId === row.id),
    }));
  }
}
