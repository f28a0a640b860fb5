import { randomBytes } from 'node:crypto';

import type { ApiClient } from './api-client.js';
import { createSeries } from './content-factories.js';
import type { TestApp, TestUser } from './test-app.js';

interface PaidSeries {
  seriesId: string;
  productId: string;
  editor: TestUser;
}

export async function createPaidSeries(app: TestApp): Promise<PaidSeries> {
  const editor = await app.createUser('editor');
  const productId = `mock_${randomBytes(6).toString('hex')}`;
  const series = await createSeries(editor, { priceInr: 199, storeProductId: productId });
  return { seriesId: series.id, productId, editor };
}

export async function isSeriesOwned(student: ApiClient, seriesId: string): Promise<boolean> {
  return (await student.get(`/series/${seriesId}`).expect(200)).body.isOwned;
}

export async function listPurchaseStatuses(student: ApiClient): Promise<string[]> {
  const { body } = await student.get('/purchases').expect(200);
  return body.items.map((purchase: { status: string }) => purchase.status);
}
