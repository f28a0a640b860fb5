import type { components } from '@kasoti/api-types';

/** The server's named schemas, generated from its OpenAPI file. */
export type Schemas = components['schemas'];
