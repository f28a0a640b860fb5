import { randomUUID } from 'node:crypto';

import { PasswordResetRepository } from '../../../src/auth/password-reset/password-reset.repository.js';
import { addMs, HOUR_MS } from '../../../src/common/durations.js';
import { generateToken, hashToken } from '../../../src/common/tokens.js';
import { createPaidSeries } from '../../purchase-factories.js';
import {
  allowAnyone,
  allowSignedIn,
  allowStudents,
  type RouteCases,
  type RouteContext,
} from '../route-case.js';

const PASSWORD = 'correct horse';

function buildRegistration(): Record<'email' | 'password' | 'displayName', string> {
  return { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Asha' };
}

async function createPasswordReset({
  app,
  student,
}: RouteContext): Promise<Record<'token' | 'password', string>> {
  const token = generateToken();
  await app.nest.get(PasswordResetRepository).saveToken({
    userId: student.id,
    tokenHash: hashToken(token),
    expiresAt: addMs(app.clock.now(), HOUR_MS),
  });
  return { token, password: PASSWORD };
}

export const ACCOUNT_CASES: RouteCases = {
  'GET /health': [allowAnyone(200)],

  'POST /auth/register': [allowAnyone(201), () => ({ body: buildRegistration() })],
  'POST /auth/login': [
    allowAnyone(200),
    async ({ app }) => {
      const body = buildRegistration();
      await app.anonymous.post('/auth/register', body).expect(201);
      return { body };
    },
  ],
  'POST /auth/google': [
    allowAnyone(200),
    () => ({ body: { idToken: `fake-google:${randomUUID()}@example.com` } }),
  ],
  'POST /auth/reset-request': [
    allowAnyone(204),
    ({ student }) => ({ body: { email: student.email } }),
  ],
  'POST /auth/reset': [
    allowAnyone(204),
    async (context) => ({ body: await createPasswordReset(context) }),
  ],
  // These two serve an HTML page and are not in the OpenAPI file.
  'GET /reset-password': [
    allowAnyone(200),
    async (context) => ({ query: await createPasswordReset(context) }),
  ],
  'POST /reset-password': [
    allowAnyone(200),
    async (context) => ({ body: await createPasswordReset(context) }),
  ],
  'GET /auth/methods': [allowSignedIn(200)],
  // A session alone changes no password: `currentPassword` is wrong for every caller.
  'PUT /auth/password': [
    allowSignedIn(400),
    () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  ],
  'POST /auth/logout': [allowSignedIn(204)],

  'GET /me': [allowSignedIn(200)],
  'PATCH /me': [allowSignedIn(200), () => ({ body: { displayName: 'Asha' } })],
  'DELETE /me': [allowSignedIn(204)],
  'PUT /me/onboarding': [
    [401, 200, 200, 409, 409, 409],
    () => ({ body: { role: 'student', targetExam: 'neet', classLevel: 'XI' } }),
  ],

  'GET /notifications': [allowSignedIn(200)],
  'GET /notifications/unread-count': [allowSignedIn(200)],
  'POST /notifications/read': [
    allowSignedIn(204),
    ({ app }) => ({ body: { until: app.clock.now().toISOString() } }),
  ],
  'GET /notifications/preferences': [allowSignedIn(200)],
  'PUT /notifications/preferences': [
    allowSignedIn(204),
    () => ({ body: { friends: true, mentors: true, doubts: true, regrades: false } }),
  ],

  'GET /purchases': [allowStudents(200)],
  'GET /purchases/offer': [
    allowStudents(200),
    async ({ app }) => {
      const { seriesId } = await createPaidSeries(app);
      return { query: { seriesId, store: 'googlePlay' } };
    },
  ],
  'POST /purchases/verify': [
    allowStudents(200),
    async ({ app }) => {
      const { productId } = await createPaidSeries(app);
      return { body: { store: 'googlePlay', productId, receipt: `fake-receipt-${productId}-1-0` } };
    },
  ],
  // Only the store's signature counts, and no role replaces it.
  'POST /purchases/app-store-notifications': [
    allowAnyone(400),
    () => ({ body: { signedPayload: 'e30.e30.e30' } }),
  ],
};
