import { describe, expect, it } from 'vitest';

import { loadConfig } from './config.js';

const DATABASE_URL = 'postgres://kasoti@localhost/kasoti';

describe('loadConfig', () => {
  it('names a missing variable', () => {
    expect(() => loadConfig({})).toThrow(/DATABASE_URL must be a URL/);
  });

  it('refuses a port that is not a number', () => {
    expect(() => loadConfig({ DATABASE_URL, PORT: 'http' })).toThrow(/PORT/);
  });

  it('uses the default for an empty variable', () => {
    expect(loadConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
  });
});
