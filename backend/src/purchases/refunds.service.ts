import { Injectable, type OnModuleInit } from '@nestjs/common';

import { HOUR_MS } from '../common/durations.js';
import { ApiError } from '../common/errors/api-error.js';
import { PeriodicTasks } from '../common/jobs/periodic-tasks.js';
import { PurchasesRepository } from './purchases.repository.js';
import type { Store } from './purchases.schemas.js';
import { RefundsRepository } from './refunds.repository.js';
import {
  ReceiptVerifiers,
  type RefundChange,
  requireVerifier,
} from './stores/receipt-verifiers.js';

/** Locks refunded series. Google Play is polled for refunds; the App Store sends notifications. */
@Injectable()
export class RefundsService implements OnModuleInit {
  constructor(
    private readonly purchases: PurchasesRepository,
    private readonly refunds: RefundsRepository,
    private readonly verifiers: ReceiptVerifiers,
    private readonly periodicTasks: PeriodicTasks,
  ) {}

  onModuleInit(): void {
    this.periodicTasks.register({
      name: 'applyGooglePlayRefunds',
      intervalMs: HOUR_MS,
      run: async () => {
        const changes = (await this.verifiers.googlePlay?.listRefunds()) ?? [];
        await this.applyChanges('googlePlay', changes);
      },
    });
  }

  async applyAppStoreNotification(signedPayload: string): Promise<void> {
    const verifier = requireVerifier(this.verifiers, 'appStore');
    const changes = await verifier.verifyNotification(signedPayload);
    if (!changes) {
      const detail = 'signedPayload must be signed by the App Store for this app';
      throw new ApiError(400, 'invalidNotification', detail);
    }
    await this.applyChanges('appStore', changes);
  }

  private async applyChanges(store: Store, changes: RefundChange[]): Promise<void> {
    for (const change of changes) {
      const key = { store, storeKey: change.storeKey };
      await this.purchases.runWithLock(key, async (transaction) => {
        const isNewChange = await this.refunds.saveChange(transaction, store, change);
        if (isNewChange && (await this.purchases.findByKey(transaction, key))?.isVerified) {
          const status = change.isRefunded ? 'refunded' : 'paid';
          await this.purchases.updateProgress(transaction, key, { status, nextCheckAt: null });
        }
      });
    }
  }
}
