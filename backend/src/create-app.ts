import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

import type { Adapters } from './adapters.js';
import { AppModule } from './app.module.js';
import { Config } from './common/config/config.js';
import { ConnectionPool } from './common/database/connection-pool.js';
import { ProblemFilter } from './common/errors/problem.filter.js';
import { createHttpAdapter } from './common/http/http-adapter.js';
import { JobQueue } from './common/jobs/job-queue.js';
import { PeriodicTasks } from './common/jobs/periodic-tasks.js';
import { createLogger } from './common/logging.js';
import { createValidationPipe } from './common/validation/validation.pipe.js';

/** Builds the server without listening or running background work. */
export async function createApp(
  config: Config,
  adapters: Adapters,
): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(config, adapters),
    createHttpAdapter(config),
    { logger: createLogger(config.logLevel), abortOnError: false },
  );
  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // Up to this size, a stream through the thread pool costs the event loop more than gzip does.
    syncThreshold: 32 * 1024,
    zlibOptions: { level: 3 },
  });
  // Each upload route passes its own size limit to request.file().
  await app.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 1000 } });
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalInterceptors(new StandardSchemaSerializerInterceptor(app.get(Reflector)));
  app.useGlobalFilters(new ProblemFilter());
  return app;
}

/** Serves requests and runs jobs. SIGTERM and SIGINT let running work finish before the exit. */
export async function startApp(app: NestFastifyApplication): Promise<void> {
  const { host, port } = app.get(Config);
  await app.get(ConnectionPool).assertReachable();
  app.enableShutdownHooks(['SIGTERM', 'SIGINT']);
  await app.init();
  await app.get(JobQueue).start();
  app.get(PeriodicTasks).start();
  await app.listen(port, host);
}
