import { randomBytes } from 'node:crypto';

import type { INestApplicationContext } from '@nestjs/common';
import { afterEach, beforeEach, describe, expect, inject, it, vi } from 'vitest';

import { seriesInputSchema } from '../../src/catalog/series.schemas.js';
import { SeriesEditorService } from '../../src/catalog/series-editor.service.js';
import type { Config } from '../../src/common/config/config.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  withDatabaseName,
} from '../databases.js';
import { ensureSampleData } from './ensure-sample-data.js';

async function createSeries(app: INestApplicationContext) {
  const input = { title: 'Mocks', exam: 'neet', kind: 'mock', priceInr: 0, published: true };
  await app.get(SeriesEditorService).createSeries(seriesInputSchema.parse(input));
}

describe('ensureSampleData', () => {
  let config: Config;

  beforeEach(async () => {
    const templateConfig = inject('templateConfig');
    const templateName = getDatabaseName(templateConfig);
    config = withDatabaseName(templateConfig, `${templateName}_${randomBytes(4).toString('hex')}`);
    await createDatabaseIfMissing(config, templateName);
  });

  afterEach(() => dropDatabase(config));

  it('does not load into a database that has content', async () => {
    await ensureSampleData(config, createSeries);
    const load = vi.fn(createSeries);

    await ensureSampleData(config, load);

    expect(load).not.toHaveBeenCalled();
  });

  it('loads again after a load that stopped halfway', async () => {
    const failedLoad = ensureSampleData(config, async (app) => {
      await createSeries(app);
      throw new Error('interrupted');
    });
    await expect(failedLoad).rejects.toThrow('interrupted');
    const load = vi.fn(createSeries);

    await ensureSampleData(config, load);

    expect(load).toHaveBeenCalledOnce();
  });
});
