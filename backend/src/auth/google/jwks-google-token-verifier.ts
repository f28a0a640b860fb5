import { createRemoteJWKSet, errors, type JWTVerifyGetKey, jwtVerify } from 'jose';
import { z } from 'zod';

import type { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { emailSchema } from '../../users/users.schemas.js';
import { type GoogleAccount, GoogleTokenVerifier } from './google-token-verifier.js';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string(),
  email: emailSchema,
  email_verified: z.literal(true),
  hd: z.string().optional(),
  given_name: z.string().optional(),
});

/** Verifies ID tokens against the key set at `jwksUrl`. With no `clientIds` it answers 503. */
export class JwksGoogleTokenVerifier extends GoogleTokenVerifier {
  private readonly remoteKeySet: JWTVerifyGetKey;

  constructor(
    jwksUrl: string,
    private readonly clientIds: string[],
    private readonly clock: Clock,
  ) {
    super();
    this.remoteKeySet = createRemoteJWKSet(new URL(jwksUrl));
  }

  async verifyIdToken(idToken: string): Promise<GoogleAccount | undefined> {
    if (this.clientIds.length === 0) {
      throw new ApiError(503, 'googleUnavailable', 'GOOGLE_CLIENT_IDS is not configured');
    }
    try {
      const { payload } = await jwtVerify(idToken, this.getSigningKey, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: this.clientIds,
        requiredClaims: ['exp'],
        currentDate: this.clock.now(),
      });
      const claims = claimsSchema.safeParse(payload);
      return claims.success ? toGoogleAccount(claims.data) : undefined;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return undefined;
      }
      throw error;
    }
  }

  /** Separates a token that names an unknown key from a key set that cannot be fetched. */
  private readonly getSigningKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await this.remoteKeySet(header, token);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw error;
      }
      throw new ApiError(503, 'googleUnavailable', "Google's signing keys could not be fetched");
    }
  };
}

function toGoogleAccount(claims: z.infer<typeof claimsSchema>): GoogleAccount {
  return {
    subject: claims.sub,
    email: claims.email,
    isEmailTrusted: claims.email.endsWith('@gmail.com') || claims.hd !== undefined,
    givenName: claims.given_name,
  };
}
