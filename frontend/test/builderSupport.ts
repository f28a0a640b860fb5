import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seriesDraftStore } from '@/screens/series-builder/seriesDraft';
import { testDraftStore } from '@/screens/test-builder/testDraft';

import { fakeApi } from './fakeApi';
import type { ApiMethod, ApiPath } from './fakeApiTypes';
import { bankQuestions, buildEditorTest, patternList } from './fixtures/builders';
import { buildSeries } from './fixtures/series';
import { buildUser } from './fixtures/users';
import { renderApp } from './renderApp';

export function buildPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

/** Clears the drafts and answers the routes that the builders read and save to. */
export function setUpBuilders(): void {
  testDraftStore.setState({ entries: {} });
  seriesDraftStore.setState({ entries: {} });
  fakeApi.on('get', '/editor/test-builder/patterns', () => patternList);
  fakeApi.on('post', '/editor/test-builder/review', () => ({
    questions: bankQuestions,
    warnings: [],
  }));
  fakeApi.on('get', '/editor/questions', () => buildPage(bankQuestions));
  fakeApi.on('get', '/editor/chapters', () =>
    buildPage([
      { subject: 'Physics' as const, chapter: 'Optics', questionCount: 9, publishedCount: 9 },
    ]),
  );
  fakeApi.on('get', '/editor/series', () => buildPage([buildSeries()]));
  fakeApi.on('get', '/editor/tests', () => buildPage([buildEditorTest()]));
  fakeApi.on('get', '/editor/tests/{id}', () => buildEditorTest());
  fakeApi.on('get', '/series/{id}', () => buildSeries());
  fakeApi.on('post', '/editor/tests', () => buildEditorTest());
  fakeApi.on('put', '/editor/tests/{id}', () => buildEditorTest());
  fakeApi.on('post', '/editor/series', () => buildSeries());
  fakeApi.on('put', '/editor/series/{id}', () => buildSeries());
  fakeApi.on('put', '/editor/series/{id}/published', () => buildSeries());
}

export function renderAsEditor(url: string, id: string = 'editor-1'): ReturnType<typeof renderApp> {
  return renderApp({ url, user: buildUser({ id, role: 'editor' }) });
}

/** Presses each control in turn, once it has appeared. */
export async function pressControls(role: string, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) fireEvent.press(await screen.findByRole(role, { name }));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: string | RegExp, isOn: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
}

/** Waits for a request to the route, and returns the body of the latest one. */
export async function waitForBody<Method extends ApiMethod>(
  method: Method,
  path: ApiPath<Method>,
): Promise<unknown> {
  await waitFor(() => expect(fakeApi.getRequests(method, path)).not.toHaveLength(0));
  return fakeApi.getRequests(method, path).at(-1)?.body;
}
