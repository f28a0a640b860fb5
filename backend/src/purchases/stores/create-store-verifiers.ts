import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { auth } from '@googleapis/androidpublisher';
import { z } from 'zod';

import type { Clock } from '../../common/clock.js';
import { parseEnvironment } from '../../common/config/parse-environment.js';
import { SECOND_MS } from '../../common/durations.js';
import { CommandError } from '../../common/errors/command-error.js';
import { AppStoreJwsVerifier } from './app-store-jws-verifier.js';
import { GooglePlayApiVerifier } from './google-play-api-verifier.js';
import type { ReceiptVerifiers } from './receipt-verifiers.js';

const GOOGLE_PLAY_ROOT_URL = 'https://androidpublisher.googleapis.com/';
const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ACCESS_TOKEN_TIMEOUT_MS = 6 * SECOND_MS;

const googlePlayEnvironmentSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string('must be an Android package name such as app.kasoti'),
  GOOGLE_PLAY_KEY_FILE: z.string("must be the path of a service account's JSON key"),
});

const appStoreEnvironmentSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string('must be a bundle id such as app.kasoti'),
  APP_STORE_APP_APPLE_ID: z.coerce.number("must be the app's numeric Apple ID").int().positive(),
  APP_STORE_ROOT_CERTIFICATE_FILES: z.string('must be comma-separated paths of certificates'),
});

const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

/** A store with none of its settings is disabled; one with only some of them stops the start. */
export function createStoreVerifiers(
  environment: NodeJS.ProcessEnv,
  clock: Clock,
): ReceiptVerifiers {
  const hasAnySetting = (schema: z.ZodObject): boolean =>
    Object.keys(schema.shape).some((name) => environment[name]);
  return {
    googlePlay: hasAnySetting(googlePlayEnvironmentSchema)
      ? createGooglePlayVerifier(environment, clock)
      : undefined,
    appStore: hasAnySetting(appStoreEnvironmentSchema)
      ? createAppStoreVerifier(environment)
      : undefined,
  };
}

function createGooglePlayVerifier(
  environment: NodeJS.ProcessEnv,
  clock: Clock,
): GooglePlayApiVerifier {
  const variables = parseEnvironment(googlePlayEnvironmentSchema, environment);
  const key = parseFile(
    variables.GOOGLE_PLAY_KEY_FILE,
    (content) => serviceAccountKeySchema.parse(JSON.parse(content.toString())),
    "GOOGLE_PLAY_KEY_FILE must name a service account's JSON key",
  );
  const client = new auth.JWT({
    email: key.client_email,
    key: key.private_key,
    scopes: [GOOGLE_PLAY_SCOPE],
    transporterOptions: { timeout: ACCESS_TOKEN_TIMEOUT_MS },
  });
  const packageName = variables.GOOGLE_PLAY_PACKAGE_NAME;
  return new GooglePlayApiVerifier(
    { packageName, auth: client, rootUrl: GOOGLE_PLAY_ROOT_URL },
    clock,
  );
}

function createAppStoreVerifier(environment: NodeJS.ProcessEnv): AppStoreJwsVerifier {
  const variables = parseEnvironment(appStoreEnvironmentSchema, environment);
  const rootCertificates = variables.APP_STORE_ROOT_CERTIFICATE_FILES.split(',').map((path) =>
    parseFile(
      path.trim(),
      (content) => new X509Certificate(content).raw,
      'APP_STORE_ROOT_CERTIFICATE_FILES must name DER or PEM certificates',
    ),
  );
  return new AppStoreJwsVerifier({
    rootCertificates,
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appAppleId: variables.APP_STORE_APP_APPLE_ID,
    hasOnlineChecks: true,
  });
}

/** Replaces the parser's error, which can quote a private key. */
function parseFile<Value>(
  path: string,
  parse: (content: Buffer) => Value,
  requirement: string,
): Value {
  try {
    return parse(readFileSync(path));
  } catch {
    throw new CommandError(`Invalid configuration: ${requirement} that can be read`);
  }
}
