import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { FastifyAdapter } from '@nestjs/platform-fastify';
import { LogController } from 'fastify';

import type { Config } from '../config/config.js';

const CORRELATION_ID_HEADER = 'x-correlation-id';
const CORRELATION_ID_PATTERN = /^[\w-]{8,64}$/;
const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;

export function createHttpAdapter(config: Config): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: config.trustedProxies ?? false,
    genReqId: getCorrelationId,
    logger: { level: config.logLevel },
    // Fastify's request log holds the URL, whose path or query can be a secret.
    logController: new LogController({ disableRequestLogging: true }),
  });

  const fastify = adapter.getInstance();
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header(CORRELATION_ID_HEADER, request.id);
    done();
  });
  fastify.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
  return adapter;
}

function getCorrelationId(request: Pick<IncomingMessage, 'headers'>): string {
  const header = request.headers[CORRELATION_ID_HEADER];
  return typeof header === 'string' && CORRELATION_ID_PATTERN.test(header) ? header : randomUUID();
}
