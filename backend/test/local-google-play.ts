import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { beforeEach } from 'vitest';

import type { Clock } from '../src/common/clock.js';
import { GooglePlayApiVerifier } from '../src/purchases/stores/google-play-api-verifier.js';
import { useLocalHttpServer } from './local-http-server.js';

const PACKAGE_NAME = 'app.kasoti';
const ACCESS_TOKEN = 'test-access-token';
const PATH_PREFIX = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/`;
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

type PurchaseState = 'PURCHASED' | 'PENDING' | 'CANCELLED';
type Reply = [status: number, body?: object];

function buildErrorReply(status: number, reason: string): Reply {
  return [status, { error: { code: status, message: reason, errors: [{ reason }] } }];
}

/** The purchase routes of the Google Play Developer API, on loopback. Call before `useTestApp`. */
export class LocalGooglePlay {
  /** While set, every request gets this error. */
  failure: { status: number; reason: string } | undefined;
  isAcknowledgementFailing = false;
  private readonly purchases = new Map<string, androidpublisher_v3.Schema$ProductPurchaseV2>();
  private readonly voidedPurchases: androidpublisher_v3.Schema$VoidedPurchase[] = [];
  private readonly server = useLocalHttpServer((request, response) => {
    const [status, body] = this.handleRequest(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });

  constructor() {
    beforeEach(() => {
      this.failure = undefined;
      this.isAcknowledgementFailing = false;
    });
  }

  /** The client holds an access token that never expires, so it contacts no token endpoint. */
  createVerifier(clock: Clock): GooglePlayApiVerifier {
    const client = new auth.OAuth2();
    client.setCredentials({ access_token: ACCESS_TOKEN });
    const settings = { packageName: PACKAGE_NAME, auth: client, rootUrl: this.server.getUrl() };
    return new GooglePlayApiVerifier(settings, clock);
  }

  /** Returns the purchase token. */
  addPurchase(productId: string, accountId: string | undefined, state: PurchaseState): string {
    const token = `${randomUUID()}.AO-J1O`;
    this.purchases.set(token, {
      productLineItem: [{ productId }],
      purchaseStateContext: { purchaseState: state },
      obfuscatedExternalAccountId: accountId,
      orderId: state === 'PURCHASED' ? 'GPA.3301-2841-0057-11923' : undefined,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    });
    return token;
  }

  setState(token: string, purchaseState: PurchaseState): void {
    this.updatePurchase(token, { purchaseStateContext: { purchaseState } });
  }

  voidPurchase(purchaseToken: string): void {
    this.voidedPurchases.push({ purchaseToken, voidedTimeMillis: '1799800000000' });
  }

  isAcknowledged(token: string): boolean {
    return this.purchases.get(token)?.acknowledgementState === ACKNOWLEDGED;
  }

  private updatePurchase(
    token: string,
    changes: androidpublisher_v3.Schema$ProductPurchaseV2,
  ): void {
    this.purchases.set(token, { ...this.purchases.get(token), ...changes });
  }

  private handleRequest(request: IncomingMessage): Reply {
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return buildErrorReply(401, 'authError');
    }
    if (this.failure) {
      return buildErrorReply(this.failure.status, this.failure.reason);
    }
    const url = new URL(request.url ?? '', this.server.getUrl());
    const route = `${request.method} ${url.pathname.replace(PATH_PREFIX, '')}`;
    if (route === 'GET voidedpurchases') {
      return this.listVoidedPage(Number(url.searchParams.get('token')));
    }
    const [, acknowledgedToken] = /^POST products\/.+\/tokens\/(.+):acknowledge$/.exec(route) ?? [];
    if (acknowledgedToken) {
      return this.acknowledgePurchase(acknowledgedToken);
    }
    const purchase = this.purchases.get(route.replace('GET productsv2/tokens/', ''));
    return purchase ? [200, purchase] : buildErrorReply(400, 'invalid');
  }

  private acknowledgePurchase(token: string): Reply {
    if (this.isAcknowledgementFailing) {
      return buildErrorReply(503, 'backendError');
    }
    this.updatePurchase(token, { acknowledgementState: ACKNOWLEDGED });
    return [204];
  }

  /** Each page holds one purchase. */
  private listVoidedPage(index: number): Reply {
    const hasNextPage = index + 1 < this.voidedPurchases.length;
    const page: androidpublisher_v3.Schema$VoidedPurchasesListResponse = {
      voidedPurchases: this.voidedPurchases.slice(index, index + 1),
      tokenPagination: hasNextPage ? { nextPageToken: String(index + 1) } : undefined,
    };
    return [200, page];
  }
}
