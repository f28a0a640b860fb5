import { readFileSync } from 'node:fs';

/** The JSON Schema keywords that the route tests read. */
export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  oneOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  allOf?: JsonSchema[];
}

export interface Operation {
  parameters?: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

const document: OpenApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Keyed by method and path, such as `GET /attempts/{id}`. */
export const OPERATIONS: ReadonlyMap<string, Operation> = new Map(
  Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, operation]) => [`${method.toUpperCase()} ${path}`, operation] as const,
    ),
  ),
);

/** Resolves references and flattens unions, so that no result has either. */
export function listVariants(schema: JsonSchema): JsonSchema[] {
  if (schema.$ref) {
    const name = schema.$ref.replace('#/components/schemas/', '');
    return listVariants(document.components.schemas[name] ?? {});
  }
  return (schema.oneOf ?? schema.anyOf ?? schema.allOf)?.flatMap(listVariants) ?? [schema];
}
