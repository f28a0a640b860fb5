import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { addMs, MINUTE_MS } from '../common/durations.js';
import { PeriodicTasks } from '../common/jobs/periodic-tasks.js';
import { describeError } from '../common/logging.js';
import { hasTimedOut, RECHECK_INTERVAL_MS } from './purchase-rules.js';
import { PurchasesRepository } from './purchases.repository.js';
import type { PurchaseRow } from './purchases.tables.js';
import { ReceiptRefusedError, VerificationService } from './verification.service.js';

/** Asks the store again about purchases that are pending, timed out or not yet acknowledged. */
@Injectable()
export class RecheckService implements OnModuleInit {
  private readonly logger = new Logger(RecheckService.name);

  constructor(
    private readonly repository: PurchasesRepository,
    private readonly verification: VerificationService,
    private readonly periodicTasks: PeriodicTasks,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.periodicTasks.register({
      name: 'recheckPurchases',
      intervalMs: MINUTE_MS,
      run: (shutdownSignal) => this.recheckDuePurchases(shutdownSignal),
    });
  }

  async recheckDuePurchases(shutdownSignal: AbortSignal): Promise<void> {
    const startedAt = this.clock.now();
    while (!shutdownSignal.aborted) {
      const retryAt = addMs(this.clock.now(), RECHECK_INTERVAL_MS);
      const row = await this.repository.claimDuePurchase(startedAt, retryAt);
      if (!row) {
        return;
      }
      try {
        await this.recheckPurchase(row);
      } catch (error) {
        if (error instanceof ReceiptRefusedError) {
          await this.stopRechecking(row);
        } else {
          this.logger.error(`Recheck of purchase ${row.id} failed: ${describeError(error)}`);
        }
      }
    }
  }

  private async recheckPurchase(row: PurchaseRow): Promise<void> {
    const { userId, store, productId, storeKey, createdAt } = row;
    if (store === 'googlePlay') {
      await this.verification.verifyReceipt(userId, { store, productId, receipt: storeKey });
    } else if (hasTimedOut(createdAt, this.clock.now())) {
      // An App Store receipt names its user and is not stored, so only the app can resubmit it.
      await this.stopRechecking(row);
    }
  }

  /** Fails a pending purchase, unless a request has verified it since the row was read. */
  private async stopRechecking(checkedRow: PurchaseRow): Promise<void> {
    await this.repository.runWithLock(checkedRow, async (transaction) => {
      const row = await this.repository.findByKey(transaction, checkedRow);
      if (row?.userId === checkedRow.userId && row.isVerified === checkedRow.isVerified) {
        const status = row.status === 'pending' ? 'failed' : row.status;
        await this.repository.updateProgress(transaction, row, { status, nextCheckAt: null });
      }
    });
  }
}
