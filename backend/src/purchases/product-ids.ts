import type { SeriesRow } from '../catalog/catalog.tables.js';

const DEFAULT_PRODUCT_ID_PATTERN = /^series_([0-9a-f]{32})$/;

/** The default drops the hyphens, which Google Play does not allow in a product id. */
export function getProductId({ id, storeProductId }: SeriesRow): string {
  return storeProductId ?? `series_${id.replaceAll('-', '')}`;
}

/** Returns the series id in a default product id. PostgreSQL reads a UUID without hyphens. */
export function parseDefaultProductId(productId: string): string | undefined {
  return DEFAULT_PRODUCT_ID_PATTERN.exec(productId)?.[1];
}
