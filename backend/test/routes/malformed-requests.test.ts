import { beforeAll, describe, expect, it } from 'vitest';

import { rateLimitCounters } from '../../src/common/rate-limits/rate-limits.tables.js';
import { createSimpleTest } from '../attempt-factories.js';
import { ROUTE_CASES } from './cases/route-cases.js';
import { listMutatedRequests } from './mutations.js';
import { type Operation, OPERATIONS } from './openapi-operations.js';
import { CALLERS, type RouteCase } from './route-case.js';
import { createRouteFixture, sendRouteRequest, useRouteTestApp } from './route-client.js';

const app = useRouteTestApp();
const realIds: string[] = [];

beforeAll(async () => {
  const { editor, questionIds } = await createSimpleTest(app, 1);
  realIds.push(editor.id, ...questionIds);
});

/** Sends every mutation as the first caller that the route admits. */
async function listServerErrors(
  route: string,
  operation: Operation,
  routeCase: RouteCase,
): Promise<string[]> {
  const caller = CALLERS[routeCase[0].findIndex((status) => status < 401)] ?? 'anonymous';
  const createRequests = async () => {
    await app.database.delete(rateLimitCounters);
    const { context, input } = await createRouteFixture(app, routeCase);
    return { context, requests: listMutatedRequests(operation, input, realIds) };
  };

  const serverErrors: string[] = [];
  let { context, requests } = await createRequests();
  for (const index of requests.keys()) {
    const send = () => sendRouteRequest(context, caller, route, requests[index] ?? {});
    let { statusCode } = await send();
    // An earlier mutation can use up the fixture's version or a rate limit, which would hide this one.
    if (statusCode === 409 || statusCode === 429) {
      ({ context, requests } = await createRequests());
      ({ statusCode } = await send());
    }
    if (statusCode >= 500) {
      serverErrors.push(`${statusCode} ${JSON.stringify(requests[index]).slice(0, 400)}`);
    }
  }
  return serverErrors;
}

describe('a malformed request', () => {
  const routes = [...OPERATIONS].flatMap(([route, operation]) => {
    const routeCase = ROUTE_CASES[route];
    return routeCase ? [[route, operation, routeCase] as const] : [];
  });

  it.each(routes)('to %s yields no 5xx', async (route, operation, routeCase) => {
    expect(await listServerErrors(route, operation, routeCase)).toEqual([]);
  });
});
