import type { Adapters } from '../src/adapters.js';
import type { Clock } from '../src/common/clock.js';
import type { Config } from '../src/common/config/config.js';
import { ConsoleMailer } from './console-mailer.js';
import { FakeGooglePlayVerifier } from './fake-google-play-verifier.js';
import { FakeGoogleTokenVerifier } from './fake-google-token-verifier.js';

export function createFakeAdapters(config: Config, clock: Clock): Adapters {
  return {
    clock,
    mailer: new ConsoleMailer(`http://localhost:${config.port}`),
    googleTokenVerifier: new FakeGoogleTokenVerifier(),
    receiptVerifiers: { googlePlay: new FakeGooglePlayVerifier(clock), appStore: undefined },
  };
}
