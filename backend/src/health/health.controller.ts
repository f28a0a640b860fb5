import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';

import { ConnectionPool } from '../common/database/connection-pool.js';
import { ApiError } from '../common/errors/api-error.js';
import { Public } from '../common/http/access.js';
import { Returns } from '../common/http/route-decorators.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(private readonly pool: ConnectionPool) {}

  @Get()
  @Public()
  @Returns(healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    try {
      await this.pool.query('select 1');
    } catch {
      throw new ApiError(503, 'databaseUnavailable', 'PostgreSQL did not answer');
    }
    return { status: 'ok' };
  }
}
