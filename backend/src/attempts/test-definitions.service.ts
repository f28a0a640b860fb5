import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

import type { Executor } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { buildTestDefinition, type TestDefinition } from './test-definition.js';
import { TestDefinitionsRepository } from './test-definitions.repository.js';

const MAX_CACHED_QUESTION_COUNT = 50_000;

export interface TestVersion {
  testId: string;
  contentVersion: number;
  /** Of an attempt; later than `contentVersion` when its lock waited for a regrade. */
  regradeVersion?: number;
}

@Injectable()
export class TestDefinitionsService {
  private readonly definitions = new LRUCache<string, TestDefinition>({
    maxSize: MAX_CACHED_QUESTION_COUNT,
    sizeCalculation: ({ questions }) => questions.length,
  });

  constructor(private readonly repository: TestDefinitionsRepository) {}

  /**
   * Returns the definition at `contentVersion` or later. It caches what `executor` sees, so that
   * must not be a transaction that has changed the test or its questions.
   */
  async getDefinition(
    executor: Executor,
    { testId, contentVersion, regradeVersion = 0 }: TestVersion,
  ): Promise<TestDefinition> {
    const minVersion = Math.max(contentVersion, regradeVersion);
    const cachedDefinition = this.definitions.get(testId);
    if (cachedDefinition && cachedDefinition.test.contentVersion >= minVersion) {
      return cachedDefinition;
    }
    const rows = await this.repository.listDefinitionRows(executor, testId);
    const definition = buildTestDefinition(getFirstRow(rows).test, rows);
    this.definitions.set(testId, definition);
    return definition;
  }
}
