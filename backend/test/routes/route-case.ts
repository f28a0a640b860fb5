import type { TestApp, TestUser } from '../test-app.js';

export const CALLERS = [
  'anonymous',
  'student',
  'otherStudent',
  'mentor',
  'unlinkedMentor',
  'editor',
] as const;
export type Caller = (typeof CALLERS)[number];

/** New users for one request. `student` owns the private data, and `mentor` is linked to them. */
export type RouteContext = Record<Exclude<Caller, 'anonymous'>, TestUser> & { app: TestApp };

export interface RouteInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Buffer;
}

/** The HTTP status for each caller, in the order of `CALLERS`. */
export type Statuses = [number, number, number, number, number, number];

/** Creates the rows that a route needs, and returns a valid input that refers to them. */
export type InputFactory = (context: RouteContext) => RouteInput | Promise<RouteInput>;

export type RouteCase = [expectedStatuses: Statuses, createInput?: InputFactory];

/** Keyed by method and OpenAPI path, such as `GET /attempts/{id}`. */
export type RouteCases = Record<string, RouteCase>;

export function allowAnyone(status: number): Statuses {
  return [status, status, status, status, status, status];
}

export function allowSignedIn(status: number): Statuses {
  return [401, status, status, status, status, status];
}

export function allowStudents(status: number): Statuses {
  return [401, status, status, 403, 403, 403];
}

export function allowStudentsAndEditor(status: number): Statuses {
  return [401, status, status, 403, 403, status];
}

export function allowEditor(status: number): Statuses {
  return [401, 403, 403, 403, 403, status];
}

/** A route for students about a row that only `student` may know of. */
export function allowOwner(status: number): Statuses {
  return [401, status, 404, 403, 403, 403];
}

export function withBody(createInput: InputFactory, body: object): InputFactory {
  return async (context) => ({ ...(await createInput(context)), body });
}
