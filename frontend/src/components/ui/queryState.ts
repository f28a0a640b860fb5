import { ApiError } from '@/api/errors';

/** The members of a TanStack query result that the state components read. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
};

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Returns the query's data, except cached data that the server has since refused to serve. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return isRefusal(error) ? undefined : data;
}
