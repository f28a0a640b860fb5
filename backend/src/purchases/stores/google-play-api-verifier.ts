import { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';

import type { Clock } from '../../common/clock.js';
import { SECOND_MS } from '../../common/durations.js';
import {
  type GooglePlayVerifier,
  type RefundChange,
  type StorePurchase,
  StoreUnavailableError,
} from './receipt-verifiers.js';

/** A verification and an acknowledgement together stay within the app's 15-second timeout. */
const REQUEST_TIMEOUT_MS = 6 * SECOND_MS;

/** A token is a path segment, so it must not be `.` or `..`. The bound keeps it indexable. */
const TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;
const INVALID_TOKEN_STATUSES = [400, 404, 410];
/** Google sends the same statuses for a wrong package name or service account key. */
const INVALID_TOKEN_REASON_PATTERN = /^invalid$|token/i;

const STATE_BY_PURCHASE_STATE = {
  PURCHASED: 'purchased',
  PENDING: 'pending',
  CANCELLED: 'cancelled',
} as const;

const purchaseSchema = z.object({
  productLineItem: z.tuple([z.object({ productId: z.string() })]),
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']) }),
  orderId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
  acknowledgementState: z.string().optional(),
});

const apiErrorSchema = z.object({
  response: z.object({
    status: z.number(),
    data: z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) }),
  }),
});

interface GooglePlaySettings {
  packageName: string;
  /** Required: without it the client would search the host for default credentials. */
  auth: NonNullable<androidpublisher_v3.Options['auth']>;
  rootUrl: string;
}

/** Verifies purchase tokens with the Google Play Developer API. */
export class GooglePlayApiVerifier implements GooglePlayVerifier {
  private readonly api: androidpublisher_v3.Resource$Purchases;
  private readonly packageName: string;

  constructor(
    { packageName, auth, rootUrl }: GooglePlaySettings,
    private readonly clock: Clock,
  ) {
    const options = { auth, rootUrl, timeout: REQUEST_TIMEOUT_MS, retry: false };
    this.api = new androidpublisher_v3.Androidpublisher(options).purchases;
    this.packageName = packageName;
  }

  async verifyReceipt(token: string): Promise<StorePurchase | undefined> {
    if (!TOKEN_PATTERN.test(token)) {
      return undefined;
    }
    try {
      const { packageName } = this;
      const { data } = await this.api.productsv2.getproductpurchasev2({ packageName, token });
      return toStorePurchase(token, purchaseSchema.parse(data), this.clock.now());
    } catch (error) {
      if (isInvalidTokenError(error)) {
        return undefined;
      }
      throw new StoreUnavailableError(describeFailure('verification', error), token);
    }
  }

  async acknowledgePurchase({ productId, storeKey: token }: StorePurchase): Promise<void> {
    try {
      const { packageName } = this;
      await this.api.products.acknowledge({ packageName, productId, token, requestBody: {} });
    } catch (error) {
      throw new StoreUnavailableError(describeFailure('acknowledgement', error));
    }
  }

  /** Returns the purchases voided in the last 30 days, which is the API's default and maximum. */
  async listRefunds(): Promise<RefundChange[]> {
    const changes: RefundChange[] = [];
    let pageToken: string | undefined;
    do {
      const page = await this.fetchVoidedPage(pageToken);
      for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases ?? []) {
        if (purchaseToken) {
          const changedAt = new Date(Number(voidedTimeMillis ?? 0));
          changes.push({ storeKey: purchaseToken, isRefunded: true, changedAt });
        }
      }
      pageToken = page.tokenPagination?.nextPageToken ?? undefined;
    } while (pageToken);
    return changes;
  }

  private async fetchVoidedPage(
    token: string | undefined,
  ): Promise<androidpublisher_v3.Schema$VoidedPurchasesListResponse> {
    try {
      return (await this.api.voidedpurchases.list({ packageName: this.packageName, token })).data;
    } catch (error) {
      throw new StoreUnavailableError(describeFailure('refund listing', error));
    }
  }
}

function toStorePurchase(
  token: string,
  purchase: z.infer<typeof purchaseSchema>,
  assertedAt: Date,
): StorePurchase {
  return {
    storeKey: token,
    productId: purchase.productLineItem[0].productId,
    state: STATE_BY_PURCHASE_STATE[purchase.purchaseStateContext.purchaseState],
    assertedAt,
    orderId: purchase.orderId ?? null,
    accountId: purchase.obfuscatedExternalAccountId ?? null,
    needsAcknowledgement: purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  };
}

function readApiError(error: unknown): { status: number; reasons: string[] } | undefined {
  const response = apiErrorSchema.safeParse(error).data?.response;
  return (
    response && {
      status: response.status,
      reasons: response.data.error.errors.map(({ reason }) => reason),
    }
  );
}

function isInvalidTokenError(error: unknown): boolean {
  const apiError = readApiError(error);
  return (
    apiError !== undefined &&
    INVALID_TOKEN_STATUSES.includes(apiError.status) &&
    apiError.reasons.some((reason) => INVALID_TOKEN_REASON_PATTERN.test(reason))
  );
}

/** Leaves out the client's own message, which can quote the URL and so the token. */
function describeFailure(operation: string, error: unknown): string {
  const apiError = readApiError(error);
  const cause = apiError
    ? `HTTP ${apiError.status} ${apiError.reasons.join(', ')}`
    : 'no valid response; check the network and the service account key';
  return `Google Play ${operation} failed: ${cause}`;
}
