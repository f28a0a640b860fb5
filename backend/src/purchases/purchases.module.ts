import { Module } from '@nestjs/common';

import { EntitlementsRepository } from './entitlements.repository.js';
import { EntitlementsService } from './entitlements.service.js';
import { PurchasesController } from './purchases.controller.js';
import { PurchasesRepository } from './purchases.repository.js';
import { PurchasesService } from './purchases.service.js';
import { RecheckService } from './recheck.service.js';
import { RefundsRepository } from './refunds.repository.js';
import { RefundsService } from './refunds.service.js';
import { VerificationService } from './verification.service.js';

@Module({
  controllers: [PurchasesController],
  providers: [
    EntitlementsService,
    EntitlementsRepository,
    PurchasesService,
    PurchasesRepository,
    RecheckService,
    RefundsService,
    RefundsRepository,
    VerificationService,
  ],
  exports: [EntitlementsService],
})
export class PurchasesModule {}
