import { describe, expect, it } from 'vitest';

import { ROUTE_CASES } from './cases/route-cases.js';
import { OPERATIONS } from './openapi-operations.js';
import { type Caller, CALLERS, type RouteCase } from './route-case.js';
import {
  createRouteFixture,
  isSuccessfulWrite,
  type RouteFixture,
  sendRouteRequest,
  useRouteTestApp,
} from './route-client.js';

interface CallOutcome {
  caller: Caller;
  status: number | undefined;
  revealsStudentEmail: boolean;
}

const app = useRouteTestApp();

async function callAsEachCaller(route: string, routeCase: RouteCase): Promise<CallOutcome[]> {
  const outcomes: CallOutcome[] = [];
  let fixture: RouteFixture | undefined;
  for (const caller of CALLERS) {
    fixture ??= await createRouteFixture(app, routeCase);
    const { context, input } = fixture;
    const { statusCode, body } = await sendRouteRequest(context, caller, route, input);
    const revealsStudentEmail = caller !== 'student' && body.includes(context.student.email);
    outcomes.push({ caller, status: statusCode, revealsStudentEmail });
    if (isSuccessfulWrite(route, statusCode)) {
      fixture = undefined;
    }
  }
  return outcomes;
}

describe('the access table', () => {
  it('lists every route of the OpenAPI file', () => {
    const unlistedRoutes = [...OPERATIONS.keys()].filter((route) => !(route in ROUTE_CASES));

    expect(unlistedRoutes).toEqual([]);
  });

  it.each(Object.entries(ROUTE_CASES))('holds for %s', async (route, routeCase) => {
    const [expectedStatuses] = routeCase;

    expect(await callAsEachCaller(route, routeCase)).toEqual(
      CALLERS.map((caller, index) => ({
        caller,
        status: expectedStatuses[index],
        revealsStudentEmail: false,
      })),
    );
  });
});

// These routes are idempotent, so their status does not tell whether they deleted a row.
describe("a delete of another user's row", () => {
  it.each([
    ['DELETE /friends/{id}', 'otherStudent', '/friends'],
    ['DELETE /doubts/blocks/{id}', 'otherStudent', '/doubts/blocks'],
    ['DELETE /mentors/{mentorId}', 'otherStudent', '/mentors'],
    ['DELETE /students/{studentId}', 'unlinkedMentor', '/mentors'],
  ] as const)('through %s as %s leaves it in %s', async (route, caller, listPath) => {
    const { context, input } = await createRouteFixture(app, ROUTE_CASES[route]!);

    await sendRouteRequest(context, caller, route, input);

    expect((await context.student.get(listPath)).body.items).toHaveLength(1);
  });
});

describe("the annotations of another student's attempt", () => {
  it('are an empty list', async () => {
    const route = 'GET /revision/attempts/{attemptId}/annotations';
    const { context, input } = await createRouteFixture(app, ROUTE_CASES[route]!);

    const response = await sendRouteRequest(context, 'otherStudent', route, input);

    expect(response.json().items).toEqual([]);
  });
});
