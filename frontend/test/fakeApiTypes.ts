import type { paths } from '@kasoti/api-types';

export type ApiMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that support `Method`. */
export type ApiPath<Method extends ApiMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends ApiMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

export type ResponseBody<Method extends ApiMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export interface FakeRequest<Method extends ApiMethod, Path extends keyof paths> {
  params: Operation<Method, Path> extends { parameters: { path: infer Params } } ? Params : object;
  query: Record<string, string | undefined>;
  headers: Headers;
  body: Operation<Method, Path> extends { requestBody: infer Body } ? JsonContent<Body> : unknown;
}
