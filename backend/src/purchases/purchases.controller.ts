import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Public, Roles } from '../common/http/access.js';
import { Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import type { Page } from '../common/pagination.js';
import {
  type AppStoreNotification,
  appStoreNotificationSchema,
  type Offer,
  type OfferQuery,
  offerQuerySchema,
  offerSchema,
  type Purchase,
  purchasePageSchema,
  type PurchaseQuery,
  purchaseQuerySchema,
  purchaseSchema,
  type ReceiptSubmission,
  receiptSubmissionSchema,
} from './purchases.schemas.js';
import { PurchasesService } from './purchases.service.js';
import { RefundsService } from './refunds.service.js';

@Controller('purchases')
export class PurchasesController {
  constructor(
    private readonly service: PurchasesService,
    private readonly refunds: RefundsService,
  ) {}

  @Get()
  @Roles('student')
  @Returns(purchasePageSchema)
  listPurchases(
    @CurrentUser() user: AuthUser,
    @Query({ schema: purchaseQuerySchema }) query: PurchaseQuery,
  ): Promise<Page<Purchase>> {
    return this.service.listPurchases(user.id, query);
  }

  @Get('offer')
  @Roles('student')
  @Returns(offerSchema)
  getOffer(
    @CurrentUser() user: AuthUser,
    @Query({ schema: offerQuerySchema }) query: OfferQuery,
  ): Promise<Offer> {
    return this.service.getOffer(user.id, query);
  }

  @Post('verify')
  @Roles('student')
  @Returns(purchaseSchema)
  verifyPurchase(
    @CurrentUser() user: AuthUser,
    @Body({ schema: receiptSubmissionSchema }) submission: ReceiptSubmission,
  ): Promise<Purchase> {
    return this.service.verifyPurchase(user.id, submission);
  }

  /** Authenticated by the payload's signature. */
  @Post('app-store-notifications')
  @Public()
  @ReturnsNoContent()
  receiveAppStoreNotification(
    @Body({ schema: appStoreNotificationSchema }) notification: AppStoreNotification,
  ): Promise<void> {
    return this.refunds.applyAppStoreNotification(notification.signedPayload);
  }
}
