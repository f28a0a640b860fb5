import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { Database } from '../common/database/database.js';
import { MINUTE_MS } from '../common/durations.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, toPage } from '../common/pagination.js';
import { type RateLimit, RateLimiter } from '../common/rate-limits/rate-limiter.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { EntitlementsService } from './entitlements.service.js';
import { getProductId } from './product-ids.js';
import { PurchasesRepository, type TitledPurchaseRow } from './purchases.repository.js';
import type {
  Offer,
  OfferQuery,
  Purchase,
  PurchaseQuery,
  ReceiptSubmission,
} from './purchases.schemas.js';
import { ReceiptVerifiers, requireVerifier } from './stores/receipt-verifiers.js';
import { VerificationService } from './verification.service.js';

/** Each verification uses the store's API quota. */
const VERIFICATIONS_PER_USER: RateLimit = {
  name: 'receiptVerificationsPerUser',
  maxCount: 100,
  windowMs: 15 * MINUTE_MS,
};

const sortKeySchema = z.tuple([dateTimeSchema, idSchema]);

@Injectable()
export class PurchasesService {
  constructor(
    private readonly database: Database,
    private readonly repository: PurchasesRepository,
    private readonly entitlements: EntitlementsService,
    private readonly verification: VerificationService,
    private readonly verifiers: ReceiptVerifiers,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Refuses before the payment sheet opens, so that nobody pays for what cannot be granted. */
  async getOffer(userId: string, { seriesId, store }: OfferQuery): Promise<Offer> {
    const series = await this.repository.findSeriesById(seriesId);
    if (!series?.published) {
      throw new NotFoundError('series', seriesId);
    }
    const ownedIds = await this.entitlements.findOwnedSeriesIds(this.database, userId, [seriesId]);
    if (series.priceInr === 0 || ownedIds.has(seriesId)) {
      throw new ApiError(409, 'seriesUnlocked', `series ${seriesId} is free or already owned`);
    }
    requireVerifier(this.verifiers, store);
    const { title, priceInr } = series;
    return { productId: getProductId(series), accountId: userId, title, priceInr };
  }

  async verifyPurchase(userId: string, submission: ReceiptSubmission): Promise<Purchase> {
    await this.rateLimiter.consume(VERIFICATIONS_PER_USER, userId);
    const row = await this.verification.verifyReceipt(userId, submission);
    return toPurchase({ ...row, seriesTitle: await this.repository.getSeriesTitle(row.seriesId) });
  }

  async listPurchases(userId: string, query: PurchaseQuery): Promise<Page<Purchase>> {
    const after = decodeCursor(query.cursor, sortKeySchema);
    const rows = await this.repository.listPurchases(
      userId,
      query.seriesId,
      query.limit + 1,
      after,
    );
    return toPage(rows.map(toPurchase), query.limit, (item) => [item.createdAt, item.id]);
  }
}

function toPurchase(row: TitledPurchaseRow): Purchase {
  const { id, seriesId, seriesTitle, store, orderId, amountInr, status } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, seriesId, seriesTitle, store, orderId, amountInr, status, createdAt };
}
