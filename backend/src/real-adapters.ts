import type { Adapters } from './adapters.js';
import { JwksGoogleTokenVerifier } from './auth/google/jwks-google-token-verifier.js';
import { SystemClock } from './common/clock.js';
import { SmtpMailer } from './common/mail/smtp-mailer.js';
import { createStoreVerifiers } from './purchases/stores/create-store-verifiers.js';

const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export function createRealAdapters(environment: NodeJS.ProcessEnv): Adapters {
  const clock = new SystemClock();
  const googleClientIds = environment.GOOGLE_CLIENT_IDS?.match(/[^\s,]+/g) ?? [];
  return {
    clock,
    mailer: new SmtpMailer(environment),
    googleTokenVerifier: new JwksGoogleTokenVerifier(GOOGLE_JWKS_URL, googleClientIds, clock),
    receiptVerifiers: createStoreVerifiers(environment, clock),
  };
}
