import { Injectable } from '@nestjs/common';

import type { Executor } from '../common/database/database.js';
import { EntitlementsRepository } from './entitlements.repository.js';

@Injectable()
export class EntitlementsService {
  constructor(private readonly repository: EntitlementsRepository) {}

  /** Returns those of `seriesIds` for which the user has a paid purchase. */
  async findOwnedSeriesIds(
    executor: Executor,
    userId: string,
    seriesIds: string[],
  ): Promise<Set<string>> {
    return new Set(await this.repository.listPaidSeriesIds(executor, userId, seriesIds));
  }
}
