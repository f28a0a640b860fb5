import { api } from './client';

export const homeQueryOptions = api.queryOptions('get', '/home');
