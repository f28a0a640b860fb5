import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import { FakeGooglePlayVerifier } from '../../dev/fake-google-play-verifier.js';
import { AppStoreJwsVerifier } from '../../src/purchases/stores/app-store-jws-verifier.js';
import { createAppStoreSigner } from '../app-store-signer.js';
import { linkMentor } from '../mentor-factories.js';
import { encodeMultipart, MULTIPART_TYPE } from '../multipart.js';
import { type TestApp, useTestApp } from '../test-app.js';
import type { Caller, RouteCase, RouteContext, RouteInput } from './route-case.js';

/** A body that is sent as it is. */
export interface RawBody {
  contentType: string;
  payload: string | Buffer;
}

export interface RouteRequest extends RouteInput {
  rawBody?: RawBody;
}

export interface RouteFixture {
  context: RouteContext;
  input: RouteInput;
}

/** Stands for JSON text that `JSON.stringify` cannot produce. */
export const RAW_JSON_BY_PLACEHOLDER: Record<string, string> = {
  '<infinity>': '1e999',
  '<deepArray>': '['.repeat(10_000) + ']'.repeat(10_000),
};

/** Both stores are configured, because a store without settings answers 503. */
export function useRouteTestApp(): TestApp {
  return useTestApp(async (clock) => ({
    receiptVerifiers: {
      googlePlay: new FakeGooglePlayVerifier(clock),
      appStore: new AppStoreJwsVerifier({
        bundleId: 'app.kasoti',
        appAppleId: 1,
        rootCertificates: [(await createAppStoreSigner()).rootCertificate],
        hasOnlineChecks: false,
      }),
    },
  }));
}

export async function createRouteFixture(
  app: TestApp,
  [, createInput]: RouteCase,
): Promise<RouteFixture> {
  const [student, otherStudent, mentor, unlinkedMentor, editor] = await Promise.all([
    app.createUser('student'),
    app.createUser('student'),
    app.createUser('mentor'),
    app.createUser('mentor'),
    app.createUser('editor'),
  ]);
  await linkMentor(app, mentor, student);
  const context = { app, student, otherStudent, mentor, unlinkedMentor, editor };
  return { context, input: (await createInput?.(context)) ?? {} };
}

/** After such a response, the fixture's rows may be changed or deleted. */
export function isSuccessfulWrite(route: string, status: number): boolean {
  return status < 300 && !route.startsWith('GET ');
}

export function sendRouteRequest(
  context: RouteContext,
  caller: Caller,
  route: string,
  request: RouteRequest,
): Promise<LightMyRequestResponse> {
  const [method, pathTemplate = ''] = route.split(' ');
  const body = encodeBody(request);
  return context.app.nest.inject({
    method: method as InjectOptions['method'],
    url: buildUrl(pathTemplate, request),
    headers: {
      ...(caller !== 'anonymous' && { authorization: `Bearer ${context[caller].token}` }),
      ...(body && { 'content-type': body.contentType }),
    },
    payload: body?.payload,
  });
}

function encodeBody({ rawBody, file, body }: RouteRequest): RawBody | undefined {
  if (rawBody) {
    return rawBody;
  }
  if (file) {
    return { contentType: MULTIPART_TYPE, payload: encodeMultipart(file) };
  }
  if (body === undefined) {
    return undefined;
  }
  const payload = JSON.stringify(body).replaceAll(
    /"(<\w+>)"/g,
    (match, placeholder: string) => RAW_JSON_BY_PLACEHOLDER[placeholder] ?? match,
  );
  return { contentType: 'application/json', payload };
}

function buildUrl(pathTemplate: string, { params = {}, query = {} }: RouteInput): string {
  const path = pathTemplate.replaceAll(/\{(\w+)\}/g, (_match, name: string) =>
    encodeParameter(params[name]),
  );
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeParameter(item)}`));
  return `${path}?${pairs.join('&')}`;
}

/** Text with a lone surrogate becomes the invalid UTF-8 bytes of U+D800. */
function encodeParameter(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? null);
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}
