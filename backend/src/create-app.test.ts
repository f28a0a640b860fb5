import { describe, expect, it } from 'vitest';

import { useTestApp } from '../test/test-app.js';

const app = useTestApp();

describe('the HTTP server', () => {
  it('reports health without a token', async () => {
    await app.anonymous.get('/health').expect(200, { status: 'ok' });
  });

  it('answers an unknown route with problem details', async () => {
    const response = await app.anonymous.get('/unknown').expect('content-type', /problem\+json/);

    expect(response.body).toMatchObject({ status: 404, code: 'notFound' });
  });

  it('answers malformed JSON with 400', async () => {
    const response = await app.anonymous.post('/auth/login').type('json').send('{"email":');

    expect(response.body).toMatchObject({ status: 400, code: 'malformedRequest' });
  });

  it('refuses a JSON body over 2 MB', async () => {
    const response = await app.nest.inject({
      method: 'POST',
      url: '/auth/login',
      payload: { email: 'a'.repeat(3_000_000) },
    });

    expect(response.json()).toMatchObject({ status: 413, code: 'payloadTooLarge' });
  });

  it("puts the client's correlation id in a problem", async () => {
    const response = await app.anonymous.get('/me').set('x-correlation-id', 'request-12345');

    expect(response.body.correlationId).toBe('request-12345');
  });
});
