import type { AuthUser } from '../common/http/access.js';
import type { SeriesRow, TestRow } from './catalog.tables.js';

export type Viewer = Pick<AuthUser, 'id' | 'role'>;

/** A private practice test is visible to its owner alone; any other test also to every editor. */
export function isTestVisible(viewer: Viewer, test: TestRow, series: SeriesRow | null): boolean {
  if (series === null) {
    return test.ownerId === viewer.id;
  }
  return viewer.role === 'editor' || (test.published && series.published);
}

export function isSeriesLocked(viewer: Viewer, series: SeriesRow, isOwned: boolean): boolean {
  return viewer.role !== 'editor' && series.priceInr > 0 && !isOwned;
}
