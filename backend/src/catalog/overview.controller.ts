import { Controller, Get } from '@nestjs/common';

import { Roles } from '../common/http/access.js';
import { Returns } from '../common/http/route-decorators.js';
import { type Overview, overviewSchema } from './overview.schemas.js';
import { OverviewService } from './overview.service.js';

@Controller('editor/overview')
@Roles('editor')
export class OverviewController {
  constructor(private readonly overviewService: OverviewService) {}

  @Get()
  @Returns(overviewSchema)
  getOverview(): Promise<Overview> {
    return this.overviewService.getOverview();
  }
}
