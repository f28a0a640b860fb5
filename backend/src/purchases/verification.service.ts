import { Injectable, Logger } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import type { Transaction } from '../common/database/database.js';
import { addMs } from '../common/durations.js';
import { ApiError } from '../common/errors/api-error.js';
import { describeError } from '../common/logging.js';
import { idSchema } from '../common/validation/field-schemas.js';
import { getProgress, isRefundVerdict, RECHECK_INTERVAL_MS } from './purchase-rules.js';
import { PurchasesRepository } from './purchases.repository.js';
import type { ReceiptSubmission, Store } from './purchases.schemas.js';
import type { PurchaseRow } from './purchases.tables.js';
import { RefundsRepository } from './refunds.repository.js';
import {
  ReceiptVerifiers,
  requireVerifier,
  type StorePurchase,
  StoreUnavailableError,
} from './stores/receipt-verifiers.js';

/** The receipt grants this user nothing, and a retry cannot change that. */
export class ReceiptRefusedError extends ApiError {}

type Sale = Pick<PurchaseRow, 'seriesId' | 'amountInr' | 'createdAt'>;

/** Turns a store's verdict on a receipt into a purchase. */
@Injectable()
export class VerificationService {
  private readonly logger = new Logger(VerificationService.name);

  constructor(
    private readonly purchases: PurchasesRepository,
    private readonly refunds: RefundsRepository,
    private readonly verifiers: ReceiptVerifiers,
    private readonly clock: Clock,
  ) {}

  /** `userId` is null in a recheck of a deleted account's purchase. */
  async verifyReceipt(userId: string | null, submission: ReceiptSubmission): Promise<PurchaseRow> {
    const { store, productId, receipt } = submission;
    try {
      const storePurchase = await requireVerifier(this.verifiers, store).verifyReceipt(receipt);
      if (storePurchase?.productId !== productId) {
        const detail = `receipt must be a ${store} receipt for productId ${productId}`;
        throw new ReceiptRefusedError(400, 'invalidReceipt', detail);
      }
      const row = await this.saveVerdict(userId, store, storePurchase);
      if (row.status === 'paid' && storePurchase.needsAcknowledgement) {
        await this.acknowledgePurchase(row, storePurchase);
      }
      return row;
    } catch (error) {
      if (error instanceof StoreUnavailableError) {
        this.logger.warn(error.message);
        return this.saveOutage(userId, submission, error);
      }
      throw error;
    }
  }

  private saveVerdict(
    userId: string | null,
    store: Store,
    storePurchase: StorePurchase,
  ): Promise<PurchaseRow> {
    const { storeKey, productId, orderId, assertedAt } = storePurchase;
    const key = { store, storeKey };
    return this.purchases.runWithLock(key, async (transaction) => {
      const row = await this.purchases.findByKey(transaction, key);
      const verifiedRow = row?.isVerified ? row : undefined;
      await this.assertClaimable(transaction, userId, verifiedRow, storePurchase.accountId);

      const isOwnClaim = row?.userId === userId && row.productId === productId;
      const stored = verifiedRow || isOwnClaim ? row : undefined;
      const { seriesId, amountInr, createdAt } =
        stored ?? (await this.buildSale(transaction, productId));

      if (isRefundVerdict(storePurchase, stored?.status)) {
        const change = { storeKey, isRefunded: true, changedAt: assertedAt };
        await this.refunds.saveChange(transaction, store, change);
      }
      const progress = (await this.refunds.isRefunded(transaction, key))
        ? { status: 'refunded' as const, nextCheckAt: null }
        : getProgress(storePurchase, stored, this.clock.now());

      return this.purchases.savePurchase(transaction, {
        ...key,
        ...progress,
        userId,
        seriesId,
        productId,
        orderId,
        amountInr,
        isVerified: true,
        createdAt,
      });
    });
  }

  /** The owner is the recorded user, else the buyer whom the store names, unless deleted. */
  private async assertClaimable(
    transaction: Transaction,
    userId: string | null,
    verifiedRow: PurchaseRow | undefined,
    accountId: string | null,
  ): Promise<void> {
    const ownerId = verifiedRow?.userId ?? idSchema.safeParse(accountId).data;
    if (ownerId && ownerId !== userId && (await this.purchases.hasUser(transaction, ownerId))) {
      const detail = 'receipt belongs to another account';
      throw new ReceiptRefusedError(409, 'receiptOwnedByAnotherAccount', detail);
    }
  }

  /** Keeps the receipt as pending. Throws `outage` when the user has no row and can get none. */
  private saveOutage(
    userId: string | null,
    { store, productId }: ReceiptSubmission,
    outage: StoreUnavailableError,
  ): Promise<PurchaseRow> {
    if (outage.storeKey === undefined) {
      throw outage;
    }
    const key = { store, storeKey: outage.storeKey };
    return this.purchases.runWithLock(key, async (transaction) => {
      const row = await this.purchases.findByKey(transaction, key);
      if (row && row.userId !== userId) {
        throw outage;
      }
      return (
        row ??
        this.purchases.savePurchase(transaction, {
          ...key,
          ...(await this.buildSale(transaction, productId)),
          userId,
          productId,
          status: 'pending',
          isVerified: false,
          nextCheckAt: addMs(this.clock.now(), RECHECK_INTERVAL_MS),
        })
      );
    });
  }

  /** Includes an unpublished series: its buyer has paid all the same. */
  private async buildSale(transaction: Transaction, productId: string): Promise<Sale> {
    const series = await this.purchases.findSeriesByProductId(transaction, productId);
    if (!series) {
      const detail = `productId must belong to a series, received ${productId}`;
      throw new ReceiptRefusedError(400, 'unknownProduct', detail);
    }
    return { seriesId: series.id, amountInr: series.priceInr, createdAt: this.clock.now() };
  }

  /** After a failure `nextCheckAt` stays set, so the recheck tries again. */
  private async acknowledgePurchase(row: PurchaseRow, storePurchase: StorePurchase): Promise<void> {
    try {
      await requireVerifier(this.verifiers, 'googlePlay').acknowledgePurchase(storePurchase);
      await this.purchases.runWithLock(row, (transaction) =>
        this.purchases.updateProgress(transaction, row, { nextCheckAt: null }),
      );
    } catch (error) {
      this.logger.warn(`Purchase ${row.id} is not acknowledged: ${describeError(error)}`);
    }
  }
}
