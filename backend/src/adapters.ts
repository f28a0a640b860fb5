import { type DynamicModule, Module } from '@nestjs/common';

import { GoogleTokenVerifier } from './auth/google/google-token-verifier.js';
import type { Clock } from './common/clock.js';
import { Mailer } from './common/mail/mailer.js';
import { ReceiptVerifiers } from './purchases/stores/receipt-verifiers.js';

/** What an entry point hands to the server: real adapters in production, fakes in dev and tests. */
export interface Adapters {
  clock: Clock;
  mailer: Mailer;
  googleTokenVerifier: GoogleTokenVerifier;
  receiptVerifiers: ReceiptVerifiers;
}

/** Makes the adapters of outside services injectable. CommonModule provides the clock. */
@Module({})
export class AdaptersModule {
  static register(adapters: Adapters): DynamicModule {
    const providers = [
      { provide: Mailer, useValue: adapters.mailer },
      { provide: GoogleTokenVerifier, useValue: adapters.googleTokenVerifier },
      { provide: ReceiptVerifiers, useValue: adapters.receiptVerifiers },
    ];
    return { module: AdaptersModule, global: true, providers, exports: providers };
  }
}
