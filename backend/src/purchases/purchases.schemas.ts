import { z } from 'zod';

import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { boundedText, dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';

/** An App Store receipt is a JWS with three certificates, about 6,000 characters long. */
const MAX_RECEIPT_LENGTH = 20_000;
const MAX_NOTIFICATION_LENGTH = 100_000;

export const storeSchema = z.enum(['googlePlay', 'appStore']).meta({ id: 'Store' });
export type Store = z.infer<typeof storeSchema>;

export const purchaseStatusSchema = z
  .enum(['pending', 'paid', 'failed', 'refunded'])
  .meta({ id: 'PurchaseStatus' });
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

export const offerQuerySchema = z.object({ seriesId: idSchema, store: storeSchema });
export type OfferQuery = z.infer<typeof offerQuerySchema>;

export const offerSchema = z
  .object({
    productId: z.string(),
    accountId: idSchema.describe('Passed to the store, which binds the receipt to the user'),
    title: z.string(),
    priceInr: z.int(),
  })
  .meta({ id: 'PurchaseOffer' });
export type Offer = z.infer<typeof offerSchema>;

export const receiptSubmissionSchema = z
  .object({
    store: storeSchema,
    productId: boundedText(1, 100),
    receipt: boundedText(1, MAX_RECEIPT_LENGTH).describe(
      'The Google Play purchase token, or the App Store signed transaction',
    ),
  })
  .meta({ id: 'ReceiptSubmission' });
export type ReceiptSubmission = z.infer<typeof receiptSubmissionSchema>;

export const purchaseSchema = z
  .object({
    id: idSchema,
    seriesId: idSchema,
    seriesTitle: z.string(),
    store: storeSchema,
    orderId: z.string().nullable().describe("The order number on the store's receipt"),
    amountInr: z.int(),
    status: purchaseStatusSchema,
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Purchase' });
export type Purchase = z.infer<typeof purchaseSchema>;
export const purchasePageSchema = createPageSchema(purchaseSchema);

export const purchaseQuerySchema = pageQuerySchema.extend({ seriesId: idSchema.optional() });
export type PurchaseQuery = z.infer<typeof purchaseQuerySchema>;

export const appStoreNotificationSchema = z
  .object({ signedPayload: boundedText(1, MAX_NOTIFICATION_LENGTH) })
  .meta({ id: 'AppStoreNotification' });
export type AppStoreNotification = z.infer<typeof appStoreNotificationSchema>;
