import fc from 'fast-check';

import { encodeMultipart, MULTIPART_TYPE } from '../multipart.js';
import { type JsonSchema, listVariants, type Operation } from './openapi-operations.js';
import type { RouteInput } from './route-case.js';
import { RAW_JSON_BY_PLACEHOLDER, type RawBody, type RouteRequest } from './route-client.js';

const SEED = 20_270_113;
const UNKNOWN_ID = '3f0c1f0e-7d58-4c57-9d5e-0b6f4a1c2d3e';
const NIL_ID = '00000000-0000-0000-0000-000000000000';

const WRONG_TYPE_VALUES = [undefined, null, 7, 'text', [[]], { toString: 1 }];
const NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, -1e308, 1e-320];
const STRINGS = ['', 'a\0b', 'a\ud800', "%_\\'", '$\\frac{', 'İ😀', '0000-01', '9999-12'];
const DATES = ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30'];
const TIMES = DATES.map((date) => `${date}T23:59:59.999Z`);

/** Cursors that decode, with extreme values in each shape of sort key. */
const CURSORS = [
  ...NUMBERS,
  ...NUMBERS.flatMap((number) => [
    [number, number],
    [number, 1],
    [true, number, NIL_ID],
  ]),
  ...[...TIMES, 'a\0b', 'a\ud800'].flatMap((text) => [
    text,
    [text, NIL_ID],
    ['accepted', text, NIL_ID],
    ['Physics', text, text],
    { classLevel: 'XI', subject: 'Physics', chapter: text, exercise: text, questionNo: text },
  ]),
  null,
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

const RANDOM_BODIES = fc.sample(fc.jsonValue(), { seed: SEED, numRuns: 5 });

const RAW_BODIES: RawBody[] = [
  ...['', '{"a":', '{"__proto__":{"a":1}}', Buffer.from([0x22, 0xff, 0x22])].map((payload) => ({
    contentType: 'application/json',
    payload,
  })),
  { contentType: 'text/plain', payload: 'text' },
  { contentType: 'application/x-www-form-urlencoded', payload: 'a=%00&a=%ff' },
  { contentType: 'multipart/form-data', payload: 'no boundary' },
  { contentType: MULTIPART_TYPE, payload: encodeMultipart(Buffer.from('text')) },
];

/** Lists copies of the valid `input`, each with one part changed. `realIds` exist in other tables. */
export function listMutatedRequests(
  operation: Operation,
  input: RouteInput,
  realIds: string[],
): RouteRequest[] {
  const parameterChanges = (operation.parameters ?? []).flatMap(
    ({ name, in: location, schema }) => {
      const key = location === 'path' ? 'params' : 'query';
      const values = mutateValue(schema, input[key]?.[name], realIds);
      return [...values, ['a', 'b'], ...(name === 'cursor' ? CURSORS : [])].map((value) => ({
        [key]: { ...input[key], [name]: value },
      }));
    },
  );
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const bodies = bodySchema
    ? [...mutateValue(bodySchema, input.body, realIds), ...RANDOM_BODIES]
    : [];
  const rawBodies = [
    ...(operation.requestBody ? RAW_BODIES : []),
    ...(input.file ? listMalformedUploads(input.file) : []),
  ];
  return [
    ...parameterChanges,
    ...bodies.map((body) => ({ body })),
    ...rawBodies.map((rawBody) => ({ rawBody })),
  ].map((change) => ({ ...input, ...change }));
}

function listMalformedUploads(file: Buffer): RawBody[] {
  const multipart = encodeMultipart(file);
  const withoutEnd = multipart.subarray(0, -'--boundary--\r\n'.length);
  const randomBytes = fc.sample(fc.uint8Array({ minLength: 64 }), { seed: SEED, numRuns: 3 });
  const payloads = [
    ...[0, 5, 40, 75, 90, -20, -5].map((end) => multipart.subarray(0, end)),
    ...[0, 8, 40, -10].map((end) => encodeMultipart(file.subarray(0, end))),
    ...randomBytes.map((bytes) => encodeMultipart(Buffer.from(bytes))),
    encodeMultipart(Buffer.from('PK\x03\x04 not an archive')),
    encodeMultipart(file, 'otherField'),
    encodeMultipart(file, '__proto__'),
    Buffer.concat([withoutEnd, multipart]),
    '--boundary\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--boundary--\r\n',
  ];
  return payloads.map((payload) => ({ contentType: MULTIPART_TYPE, payload }));
}

/** Lists replacements for `validValue`, which is undefined when the valid input omits it. */
function mutateValue(schema: JsonSchema, validValue: unknown, realIds: string[]): unknown[] {
  const mutations = listVariants(schema).flatMap((variant) => {
    if (variant.properties) {
      return mutateObject(variant, validValue, realIds);
    }
    if (variant.items) {
      return mutateArray(variant, validValue, realIds);
    }
    return variant.format === 'uuid'
      ? [UNKNOWN_ID, NIL_ID, String(validValue).toUpperCase(), ...realIds]
      : listBoundaryValues(variant);
  });
  return [...WRONG_TYPE_VALUES, ...Object.keys(RAW_JSON_BY_PLACEHOLDER), ...mutations];
}

function mutateObject(schema: JsonSchema, validValue: unknown, realIds: string[]): unknown[] {
  const base: Record<string, unknown> = Object.assign({}, buildExample(schema), validValue);
  return Object.entries(schema.properties ?? {}).flatMap(([name, propertySchema]) =>
    mutateValue(propertySchema, base[name], realIds).map((value) => ({ ...base, [name]: value })),
  );
}

function mutateArray(
  { items = {}, maxItems = 1000 }: JsonSchema,
  validValue: unknown,
  realIds: string[],
): unknown[] {
  const [first = buildExample(items), ...rest]: unknown[] = Array.isArray(validValue)
    ? validValue
    : [];
  return [
    ...[0, 2, maxItems + 1].map((length) => Array.from({ length }, () => first)),
    ...mutateValue(items, first, realIds).map((item) => [item, ...rest]),
  ];
}

function listBoundaryValues(schema: JsonSchema): unknown[] {
  const { type, format, minimum, maximum, maxLength = 3000 } = schema;
  if (schema.enum) {
    return schema.enum;
  }
  if (type === 'boolean') {
    return [true, false];
  }
  if (type === 'number' || type === 'integer') {
    return [...new Set([...NUMBERS, minimum, maximum])];
  }
  if (format === 'date' || format === 'date-time') {
    return [...DATES, ...TIMES];
  }
  return [...STRINGS, '😀'.repeat(maxLength), 'x'.repeat(maxLength + 1)];
}

/** A value of the right shape, with only the required properties. */
function buildExample(schema: JsonSchema): unknown {
  const [variant = {}] = listVariants(schema);
  const { properties, required = [], items, type, format } = variant;
  if (properties) {
    return Object.fromEntries(required.map((name) => [name, buildExample(properties[name] ?? {})]));
  }
  if (items) {
    return [buildExample(items)];
  }
  if (type === 'string') {
    return variant.enum?.[0] ?? (format === 'uuid' ? UNKNOWN_ID : 'text');
  }
  return type === 'boolean' ? false : 1;
}
