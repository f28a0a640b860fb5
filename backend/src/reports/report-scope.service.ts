import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { addMs, DAY_MS } from '../common/durations.js';
import type { AuthUser } from '../common/http/access.js';
import { MentorAccessService } from '../mentors/mentor-access.service.js';
import type { ReportPeriod, ReportQuery } from './report-query.schemas.js';
import type { ReportScope } from './report-scope.js';

const PERIOD_DAY_COUNTS: Record<Exclude<ReportPeriod, 'all'>, number> = {
  week: 7,
  month: 30,
  quarter: 90,
};

@Injectable()
export class ReportScopeService {
  constructor(
    private readonly mentorAccessService: MentorAccessService,
    private readonly clock: Clock,
  ) {}

  /** Throws 403 `notLinked` when `user` may not read the reports of `studentId`. */
  async resolveScope(
    user: AuthUser,
    { exam, period, studentId }: ReportQuery,
  ): Promise<ReportScope> {
    const userId = await this.mentorAccessService.resolveStudentId(user, studentId);
    if (period === 'all') {
      return { userId, exam };
    }
    return { userId, exam, since: addMs(this.clock.now(), -PERIOD_DAY_COUNTS[period] * DAY_MS) };
  }
}
