import { readFile, writeFile } from 'node:fs/promises';

import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

import { createFakeAdapters } from '../dev/fake-adapters.js';
import { AppModule } from '../src/app.module.js';
import { SystemClock } from '../src/common/clock.js';
import { loadConfig } from '../src/common/config/config.js';
import { CommandError, runCommand } from '../src/common/errors/command-error.js';
import { problemSchema } from '../src/common/errors/problem.schemas.js';

const OUTPUT_PATH = 'openapi.json';

async function buildOpenApiJson(): Promise<string> {
  // Preview mode reads route metadata without instantiating providers, so nothing connects.
  const config = loadConfig({ DATABASE_URL: 'postgres://localhost/unused' });
  const appModule = AppModule.register(config, createFakeAdapters(config, new SystemClock()));
  const app = await NestFactory.create(appModule, new FastifyAdapter(), {
    preview: true,
    logger: ['error'],
  });
  const baseDocument = new DocumentBuilder()
    .setTitle('Kasoti API')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .addGlobalResponse({
      status: 'default',
      description: 'Problem details',
      standardSchema: problemSchema,
    })
    .build();
  return `${JSON.stringify(SwaggerModule.createDocument(app, baseDocument), null, 2)}\n`;
}

await runCommand(async () => {
  const openApiJson = await buildOpenApiJson();
  if (!process.argv.includes('--check')) {
    await writeFile(OUTPUT_PATH, openApiJson);
  } else if ((await readFile(OUTPUT_PATH, 'utf8')) !== openApiJson) {
    throw new CommandError(`backend/${OUTPUT_PATH} is stale. Run: npm run generate`);
  }
});
