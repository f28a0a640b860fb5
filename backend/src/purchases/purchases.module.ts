import { Module } from '@nestjs/common';

import { EntitlementsRepository } from './entitlements.repository.js';
import { EntitlementsService } from './entitlements.service.js';

@Module({
  providers: [EntitlementsService, EntitlementsRepository],
  exports: [EntitlementsService],
})
export class PurchasesModule {}
