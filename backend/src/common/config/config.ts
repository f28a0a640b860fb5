import { z } from 'zod';

import { parseEnvironment } from './parse-environment.js';

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user:password@host:5432/kasoti',
  }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(16),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: z.string().optional(),
});

/** Validated settings of the server process. The class is also the injection token. */
export abstract class Config {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  abstract readonly host: string;
  abstract readonly port: number;
  abstract readonly logLevel: 'silent' | 'error' | 'warn' | 'info';
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  abstract readonly trustedProxies: string | undefined;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
  };
}
