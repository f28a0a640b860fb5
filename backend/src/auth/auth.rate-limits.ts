import { HOUR_MS, MINUTE_MS } from '../common/durations.js';
import type { RateLimit } from '../common/rate-limits/rate-limiter.js';

export const FAILED_LOGINS_PER_EMAIL: RateLimit = {
  name: 'failedLoginsPerEmail',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

export const RESET_MAILS_PER_EMAIL: RateLimit = {
  name: 'resetMailsPerEmail',
  maxCount: 3,
  windowMs: HOUR_MS,
};

// The limits per address leave room for a class of 200 students behind one router.

export const FAILED_LOGINS_PER_ADDRESS: RateLimit = {
  name: 'failedLoginsPerAddress',
  maxCount: 1000,
  windowMs: 15 * MINUTE_MS,
};

export const RESET_MAILS_PER_ADDRESS: RateLimit = {
  name: 'resetMailsPerAddress',
  maxCount: 300,
  windowMs: HOUR_MS,
};

export const REGISTRATIONS_PER_ADDRESS: RateLimit = {
  name: 'registrationsPerAddress',
  maxCount: 1000,
  windowMs: HOUR_MS,
};
