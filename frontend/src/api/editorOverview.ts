import { api } from './client';

export const editorOverviewQueryOptions = api.queryOptions('get', '/editor/overview');
