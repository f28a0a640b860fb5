import { randomUUID } from 'node:crypto';

import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { useLocalHttpServer } from '../../../test/local-http-server.js';
import { useTestApp } from '../../../test/test-app.js';
import { JwksGoogleTokenVerifier } from './jwks-google-token-verifier.js';

const CLIENT_ID = 'kasoti-client';
const googleKeys = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(googleKeys.publicKey)), kid: 'key-1' }] };

const keyServer = useLocalHttpServer((request, response) => {
  response.statusCode = request.url === '/certs' ? 200 : 500;
  response.end(JSON.stringify(keySet));
});
const app = useTestApp(async (clock) => ({
  googleTokenVerifier: new JwksGoogleTokenVerifier(
    `${keyServer.getUrl()}/certs`,
    [CLIENT_ID],
    clock,
  ),
}));

function signToken(claims: JWTPayload = {}, privateKey = googleKeys.privateKey) {
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: CLIENT_ID,
    exp: app.clock.now().getTime() / 1000 + 3600,
    sub: randomUUID(),
    email: `${randomUUID()}@gmail.com`,
    email_verified: true,
    name: 'Asha Rao',
    given_name: 'Asha',
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .sign(privateKey);
}

async function logIn(claims?: JWTPayload, privateKey?: typeof googleKeys.privateKey) {
  return app.anonymous.post('/auth/google', { idToken: await signToken(claims, privateKey) });
}

async function register(domain: string) {
  const credentials = { email: `${randomUUID()}@${domain}`, password: 'correct horse' };
  const { body } = await app.anonymous.post('/auth/register', { ...credentials, displayName: 'A' });
  return { credentials, userId: body.user.id, client: app.createClient(body.token) };
}

describe('POST /auth/google', () => {
  it('creates an account that has yet to be onboarded', async () => {
    const { body } = await logIn();

    expect(body.user).toMatchObject({ displayName: 'Asha', role: null });
  });

  it('finds the account by subject after the email changed', async () => {
    const sub = randomUUID();
    const first = await logIn({ sub });

    const second = await logIn({ sub, email: 'renamed@gmail.com' });

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('lists Google as the only sign-in method of a new account', async () => {
    const { body } = await logIn();

    const methods = await app.createClient(body.token).get('/auth/methods');

    expect(methods.body).toEqual({ hasPassword: false, hasGoogle: true });
  });

  it.each([
    ['another audience', { aud: 'other-client' }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['an expiry in the past', { exp: 1 }],
    ['an unverified email', { email_verified: false }],
  ])('refuses a token with %s', async (_description, claims) => {
    expect((await logIn(claims)).body.code).toBe('invalidGoogleToken');
  });

  it('refuses a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    expect((await logIn({}, privateKey)).status).toBe(401);
  });

  it('joins the password account with the same Gmail address', async () => {
    const { credentials, userId } = await register('gmail.com');

    expect((await logIn({ email: credentials.email })).body.user.id).toBe(userId);
  });

  it('revokes the unverified password and login sessions of the account that it joins', async () => {
    const { credentials, client } = await register('gmail.com');

    await logIn({ email: credentials.email });

    await client.get('/me').expect(401);
    await app.anonymous.post('/auth/login', credentials).expect(401);
  });

  it('does not join an account whose mailbox Google does not host', async () => {
    const { credentials } = await register('example.com');

    expect((await logIn({ email: credentials.email })).body.code).toBe('emailTaken');
  });
});

describe('JwksGoogleTokenVerifier', () => {
  it('answers 503 when the key set cannot be fetched', async () => {
    const url = `${keyServer.getUrl()}/outage`;
    const verifier = new JwksGoogleTokenVerifier(url, [CLIENT_ID], app.clock);

    await expect(verifier.verifyIdToken(await signToken())).rejects.toMatchObject({ status: 503 });
  });

  it('answers 503 when no client id is configured', async () => {
    const verifier = new JwksGoogleTokenVerifier(`${keyServer.getUrl()}/certs`, [], app.clock);

    await expect(verifier.verifyIdToken(await signToken())).rejects.toMatchObject({ status: 503 });
  });
});
