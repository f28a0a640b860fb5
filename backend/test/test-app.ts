import { randomBytes, randomUUID } from 'node:crypto';

import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { afterAll, beforeAll, inject } from 'vitest';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  withDatabaseName,
} from '../dev/databases.js';
import { createFakeAdapters } from '../dev/fake-adapters.js';
import { FakeClock } from '../dev/fake-clock.js';
import { assignRole } from '../dev/test-logins.js';
import type { Adapters } from '../src/adapters.js';
import { SessionsService } from '../src/auth/sessions.service.js';
import type { Config } from '../src/common/config/config.js';
import { Database } from '../src/common/database/database.js';
import type { Role } from '../src/common/enums.js';
import { JobQueue } from '../src/common/jobs/job-queue.js';
import { PeriodicTasks } from '../src/common/jobs/periodic-tasks.js';
import { createApp } from '../src/create-app.js';
import type { User } from '../src/users/users.schemas.js';
import { UsersService } from '../src/users/users.service.js';
import { type ApiClient, createApiClient } from './api-client.js';

/** A signed-in user together with a client that sends their token. */
export type TestUser = User & ApiClient & { token: string };

/** Builds the real adapters that a test file uses in place of the fakes. */
type AdapterOverridesFactory = (clock: FakeClock) => Promise<Partial<Adapters>>;

/** The real server on its own database, with a fake clock and no background work. */
export class TestApp {
  readonly clock = new FakeClock(new Date('2027-01-13T06:30:00Z'));
  nest!: NestFastifyApplication;
  private config!: Config;

  constructor(
    private readonly createAdapterOverrides: AdapterOverridesFactory = async () => ({}),
  ) {}

  get anonymous(): ApiClient {
    return this.createClient();
  }

  get database(): Database {
    return this.nest.get(Database);
  }

  createClient(token?: string): ApiClient {
    return createApiClient(this.nest.getHttpServer(), token);
  }

  /** A null `role` gives a user who has yet to be onboarded. */
  async createUser(role: Role | null, displayName: string = 'Test User'): Promise<TestUser> {
    const email = `${randomUUID()}@example.com`;
    const newUser = await this.nest.get(UsersService).createUser(this.database, email, displayName);
    const user = role ? await assignRole(this.nest, newUser, role) : newUser;
    const token = await this.nest.get(SessionsService).createSession(this.database, user.id);
    return { ...user, ...this.createClient(token), token };
  }

  /** Runs each periodic task once, then every queued job. */
  async runBackgroundWork(): Promise<void> {
    await this.nest.get(PeriodicTasks).runAllOnce();
    await this.nest.get(JobQueue).runPendingJobs();
  }

  async start(): Promise<void> {
    const templateConfig = inject('templateConfig');
    const templateName = getDatabaseName(templateConfig);
    const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
    this.config = withDatabaseName(templateConfig, databaseName);
    await createDatabaseIfMissing(this.config, templateName);
    this.nest = await createApp(this.config, {
      ...createFakeAdapters(this.config, this.clock),
      ...(await this.createAdapterOverrides(this.clock)),
    });
    await this.nest.listen(0, '127.0.0.1');
  }

  async stop(): Promise<void> {
    await this.nest.close();
    await dropDatabase(this.config);
  }
}

/** Starts an app for the enclosing file or describe block. Its tests share the database. */
export function useTestApp(createAdapterOverrides?: AdapterOverridesFactory): TestApp {
  const app = new TestApp(createAdapterOverrides);
  beforeAll(() => app.start());
  afterAll(() => app.stop());
  return app;
}
