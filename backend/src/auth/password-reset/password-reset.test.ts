import { describe, expect, it } from 'vitest';

import { useSmtpInbox } from '../../../test/smtp-inbox.js';
import { useTestApp } from '../../../test/test-app.js';
import { HOUR_MS } from '../../common/durations.js';
import { SmtpMailer } from '../../common/mail/smtp-mailer.js';
import { FAILED_LOGINS_PER_EMAIL } from '../auth.rate-limits.js';
import { passwordResetTokens } from '../auth.tables.js';

const inbox = useSmtpInbox();
const app = useTestApp(async () => ({
  mailer: new SmtpMailer({
    PUBLIC_URL: 'https://kasoti.example/',
    SMTP_URL: inbox.getUrl(),
    MAIL_FROM: 'Kasoti <no-reply@kasoti.example>',
  }),
}));
const password = 'battery staple';

async function requestLink(email: string) {
  await app.anonymous.post('/auth/reset-request', { email }).expect(204);
  await app.runBackgroundWork();
  return new URL(/https:\S+/.exec(inbox.getTexts(email).at(-1)!)![0]);
}

async function createUserWithToken() {
  const user = await app.createUser('student');
  const link = await requestLink(user.email);
  return { user, token: link.searchParams.get('token')! };
}

describe('POST /auth/reset-request', () => {
  it("mails a link to the server's https page", async () => {
    const user = await app.createUser('student');

    const link = await requestLink(user.email);

    expect(link.href).toMatch(/^https:\/\/kasoti.example\/reset-password\?token=[\w-]{43}$/);
  });

  it('gives the same reply for an unknown email, and mails nothing', async () => {
    await app.anonymous.post('/auth/reset-request', { email: 'nobody@example.com' }).expect(204);
    await app.runBackgroundWork();

    expect(inbox.getTexts('nobody@example.com')).toEqual([]);
  });

  it('stores only a hash of the token', async () => {
    const { token } = await createUserWithToken();

    const rows = await app.database.select().from(passwordResetTokens);

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('refuses a fourth request within an hour', async () => {
    const { email } = await app.createUser('student');
    for (let index = 0; index < 3; index++) {
      await requestLink(email);
    }

    await app.anonymous.post('/auth/reset-request', { email }).expect(429);
  });
});

describe('POST /auth/reset', () => {
  it('sets the password', async () => {
    const { user, token } = await createUserWithToken();

    await app.anonymous.post('/auth/reset', { token, password }).expect(204);

    await app.anonymous.post('/auth/login', { email: user.email, password }).expect(200);
  });

  it('lifts the lockout that failed sign-ins caused', async () => {
    const { user, token } = await createUserWithToken();
    const credentials = { email: user.email, password };
    for (let index = 0; index < FAILED_LOGINS_PER_EMAIL.maxCount; index++) {
      await app.anonymous.post('/auth/login', credentials).expect(401);
    }

    await app.anonymous.post('/auth/reset', { token, password }).expect(204);

    await app.anonymous.post('/auth/login', credentials).expect(200);
  });

  it('ends all login sessions', async () => {
    const { user, token } = await createUserWithToken();

    await app.anonymous.post('/auth/reset', { token, password });

    await user.get('/me').expect(401);
  });

  it('accepts a token only once', async () => {
    const { token } = await createUserWithToken();
    await app.anonymous.post('/auth/reset', { token, password });

    const { body } = await app.anonymous.post('/auth/reset', { token, password });

    expect(body.code).toBe('invalidResetToken');
  });

  it('refuses a token after one hour', async () => {
    const { token } = await createUserWithToken();

    app.clock.advance(HOUR_MS);

    await app.anonymous.post('/auth/reset', { token, password }).expect(400);
  });
});

describe('the reset page', () => {
  const submitForm = (form: object) =>
    app.anonymous.post('/reset-password').type('form').send(form);

  it('shows a form that carries the token', async () => {
    const { token } = await createUserWithToken();

    const { text } = await app.anonymous.get(`/reset-password?token=${token}`);

    expect(text).toContain(`name="token" value="${token}"`);
  });

  it('explains a link that does not work', async () => {
    const { text } = await app.anonymous.get('/reset-password?token=unknown');

    expect(text).toContain('This link no longer works');
  });

  it('sets the password from the form', async () => {
    const { user, token } = await createUserWithToken();

    await submitForm({ token, password });

    await app.anonymous.post('/auth/login', { email: user.email, password }).expect(200);
  });

  it('asks again after a short password', async () => {
    const { token } = await createUserWithToken();

    const { text } = await submitForm({ token, password: 'short' });

    expect(text).toContain('aria-invalid="true"');
  });
});
