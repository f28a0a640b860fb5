import { Injectable } from '@nestjs/common';

import type { AuthUser } from '../../common/http/access.js';
import type { ReportQuery } from '../report-query.schemas.js';
import { ReportScopeService } from '../report-scope.service.js';
import { CausesRepository } from './causes.repository.js';
import type { CauseReport } from './causes.schemas.js';

@Injectable()
export class CausesService {
  constructor(
    private readonly repository: CausesRepository,
    private readonly scopeService: ReportScopeService,
  ) {}

  async getReport(user: AuthUser, query: ReportQuery): Promise<CauseReport> {
    const scope = await this.scopeService.resolveScope(user, query);
    return { totals: await this.repository.listTotals(scope) };
  }
}
