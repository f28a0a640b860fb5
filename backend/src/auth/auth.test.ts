import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { useTestApp } from '../../test/test-app.js';
import { DAY_MS, MINUTE_MS } from '../common/durations.js';

const app = useTestApp();
const password = 'correct horse';

function register(email: string) {
  return app.anonymous.post('/auth/register', { email, password, displayName: 'Student' });
}

async function registerAccount() {
  const email = `${randomUUID()}@example.com`;
  await register(email).expect(201);
  return email;
}

async function failLogins(email: string, count: number) {
  for (let index = 0; index < count; index++) {
    await app.anonymous.post('/auth/login', { email, password: 'wrong' }).expect(401);
  }
}

describe('POST /auth/register', () => {
  it('returns a token for an account that has yet to be onboarded', async () => {
    const { body } = await register('new@example.com');

    const profile = await app.createClient(body.token).get('/me');

    expect(profile.body).toMatchObject({ email: 'new@example.com', role: null });
  });

  it('refuses a registered email in another letter case', async () => {
    const email = await registerAccount();

    const { body } = await register(email.toUpperCase()).expect(409);

    expect(body.errors).toMatchObject([{ field: 'email', code: 'emailTaken' }]);
  });

  it('names each invalid field', async () => {
    const registration = { email: 'nobody', password: 'short', displayName: ' ' };

    const { body } = await app.anonymous.post('/auth/register', registration).expect(400);

    expect(body.errors).toMatchObject([
      { message: 'email must be an email address' },
      { message: 'password must have at least 8 characters' },
      { message: 'displayName must have 1 to 50 characters, received 0' },
    ]);
  });
});

describe('POST /auth/login', () => {
  it('ignores the case of the email and spaces around it', async () => {
    const email = await registerAccount();

    const { body } = await app.anonymous.post('/auth/login', {
      email: ` ${email.toUpperCase()} `,
      password,
    });

    expect(body.user.email).toBe(email);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const email = await registerAccount();

    const wrongPassword = await app.anonymous.post('/auth/login', { email, password: 'wrong' });
    const unknownEmail = await app.anonymous.post('/auth/login', { email: 'x@y.in', password });

    expect(wrongPassword.body.detail).toBe(unknownEmail.body.detail);
  });

  it('refuses even the right password after 10 failures', async () => {
    const email = await registerAccount();
    await failLogins(email, 10);

    const response = await app.anonymous.post('/auth/login', { email, password }).expect(429);

    expect(response.headers['retry-after']).toBe('900');
  });

  it('accepts the right password 15 minutes after the failures', async () => {
    const email = await registerAccount();
    await failLogins(email, 10);

    app.clock.advance(15 * MINUTE_MS);

    await app.anonymous.post('/auth/login', { email, password }).expect(200);
  });

  it('does not count successful logins towards the limit', async () => {
    const email = await registerAccount();
    await failLogins(email, 9);

    await app.anonymous.post('/auth/login', { email, password }).expect(200);
    await app.anonymous.post('/auth/login', { email, password }).expect(200);
  });
});

describe('PUT /auth/password', () => {
  const newPassword = 'battery staple';

  async function logIn(email: string) {
    const { body } = await app.anonymous.post('/auth/login', { email, password });
    return app.createClient(body.token);
  }

  it('makes the new password work', async () => {
    const email = await registerAccount();
    const phone = await logIn(email);

    await phone.put('/auth/password', { currentPassword: password, newPassword }).expect(204);

    await app.anonymous.post('/auth/login', { email, password: newPassword }).expect(200);
  });

  it('refuses a wrong current password', async () => {
    const phone = await logIn(await registerAccount());

    const { body } = await phone.put('/auth/password', { currentPassword: 'wrong', newPassword });

    expect(body.errors).toMatchObject([{ field: 'currentPassword', code: 'wrongPassword' }]);
  });

  it('signs out only the other devices', async () => {
    const email = await registerAccount();
    const [phone, tablet] = [await logIn(email), await logIn(email)];

    await phone.put('/auth/password', { currentPassword: password, newPassword });

    await phone.get('/me').expect(200);
    await tablet.get('/me').expect(401);
  });
});

describe('login sessions', () => {
  it('refuses a request without a token', async () => {
    const { body } = await app.anonymous.get('/me').expect(401);

    expect(body.code).toBe('unauthenticated');
  });

  it('refuses the token after logout', async () => {
    const student = await app.createUser('student');

    await student.post('/auth/logout').expect(204);

    await student.get('/me').expect(401);
  });

  it('refuses a token that was unused for 180 days', async () => {
    const student = await app.createUser('student');

    app.clock.advance(180 * DAY_MS);

    await student.get('/me').expect(401);
  });

  it('keeps an active user signed in past 180 days', async () => {
    const student = await app.createUser('student');
    app.clock.advance(100 * DAY_MS);
    await student.get('/me');

    app.clock.advance(100 * DAY_MS);

    await student.get('/me').expect(200);
  });
});
