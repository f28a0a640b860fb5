import type { components, paths } from '@kasoti/api-types';

import type { ApiMethod, ApiPath, FakeRequest, ResponseBody } from './fakeApiTypes';

export const FAKE_API_URL = 'https://api.kasoti.test';

interface FakeProblem {
  status: number;
  code: string;
  errors?: components['schemas']['FieldError'][];
}

interface ReceivedRequest {
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

interface Route {
  method: ApiMethod;
  path: keyof paths;
  respond: (request: ReceivedRequest) => Promise<Response>;
}

let routes: Route[] = [];
let requestLog: { route: Route; request: ReceivedRequest }[] = [];
let isOffline = false;

/** Returns the path parameters when `pathname` matches a template such as `/series/{id}`. */
function matchPath(template: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}

function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), { status });
}

async function readBody(request: Request): Promise<unknown> {
  const text = await request.text();
  return request.headers.get('Content-Type') === 'application/json' ? JSON.parse(text) : text;
}

async function handleRequest(request: Request): Promise<Response> {
  if (isOffline) throw new TypeError('Network request failed');

  const url = new URL(request.url);
  for (const route of routes) {
    const params = matchPath(route.path, url.pathname);
    if (!params || route.method !== request.method.toLowerCase()) continue;
    const query = Object.fromEntries(url.searchParams);
    const received = { params, query, headers: request.headers, body: await readBody(request) };
    requestLog.push({ route, request: received });
    return route.respond(received);
  }
  const detail = `No fakeApi handler for ${request.method} ${url.pathname}`;
  return createJsonResponse(501, { code: 'notImplemented', detail });
}

/**
 * An in-memory API server with no business rules: a test states each route's response.
 * The latest registration for a route wins, and all state is reset after each test.
 */
export const fakeApi = {
  fetch: handleRequest,

  /** Answers a route with the handler's result, or with 204 when it returns undefined. */
  on<Method extends ApiMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    handler: (
      request: FakeRequest<Method, Path>,
    ) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>,
  ): void {
    const respond = async (request: ReceivedRequest): Promise<Response> => {
      const body = await handler(request as FakeRequest<Method, Path>);
      return body === undefined
        ? new Response(null, { status: 204 })
        : createJsonResponse(200, body);
    };
    routes.unshift({ method, path, respond });
  },

  /** Answers a route with problem details. */
  fail<Method extends ApiMethod>(
    method: Method,
    path: ApiPath<Method>,
    problem: FakeProblem,
  ): void {
    routes.unshift({
      method,
      path,
      respond: async () => createJsonResponse(problem.status, problem),
    });
  },

  /** Accepts a route's requests and never answers them. */
  stall<Method extends ApiMethod>(method: Method, path: ApiPath<Method>): void {
    routes.unshift({ method, path, respond: () => new Promise(() => undefined) });
  },

  /** While offline, every request fails without reaching a handler. */
  setOffline(value: boolean): void {
    isOffline = value;
  },

  /** Returns the requests that reached a route's handlers, oldest first. */
  getRequests<Method extends ApiMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
  ): FakeRequest<Method, Path>[] {
    return requestLog
      .filter(({ route }) => route.method === method && route.path === path)
      .map(({ request }) => request as FakeRequest<Method, Path>);
  },

  reset(): void {
    routes = [];
    requestLog = [];
    isOffline = false;
  },
};
