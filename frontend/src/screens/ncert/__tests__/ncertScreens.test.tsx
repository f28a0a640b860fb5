import { pressControl, fillField } from '@test/editorApp';
import { fakeApi } from '@test/fakeApi';
import { buildNcertSolution, NCERT_LOCATION } from '@test/fixtures/ncert';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { getServices } from '@/services';

import {
  MAX_SAVED_COUNT,
  readSavedSolution,
  saveSolution,
  useSavedSolutions,
} from '../savedSolutions';

const BODY_TEXT = 'A crate slides down a ramp.';
const SOLUTION_URL = '/ncert/solutions/first';

beforeEach(() => {
  useSavedSolutions.setState({ entries: [] });
  fakeApi.on('get', '/ncert/chapters', () => ({
    items: [{ name: NCERT_LOCATION.chapter, solutionCount: 1 }],
    nextCursor: null,
  }));
  fakeApi.on('get', '/ncert/exercises', () => ({
    items: [{ name: '4.1', solutionCount: 1 }],
    nextCursor: null,
  }));
  fakeApi.on('get', '/ncert/solutions', () => ({
    items: [buildNcertSolution()],
    nextCursor: null,
  }));
  fakeApi.on('get', '/ncert/solutions/{id}', ({ params: { id } }) =>
    buildNcertSolution(id === 'first' ? { nextId: 'second' } : { id, questionNo: '2' }),
  );
});

describe('browsing', () => {
  it('leads from a chapter through an exercise to a solution', async () => {
    await renderApp({ url: '/ncert' });
    await pressControl(/Laws of Motion/);
    await pressControl(/Exercise 4.1/);
    await pressControl(/Question 1/);

    expect(await screen.findByText(BODY_TEXT)).toBeOnTheScreen();
  });

  it('shows where each search result is', async () => {
    await renderApp({ url: '/ncert' });
    await fillField('Search all solutions', 'crate');

    expect(await screen.findByText('Class XI Physics · Laws of Motion')).toBeOnTheScreen();
  });

  it('opens the next solution', async () => {
    await renderApp({ url: SOLUTION_URL });
    await pressControl('Next solution');

    expect(await screen.findByRole('heading', { name: 'Question 2' })).toBeOnTheScreen();
  });
});

describe('offline reading', () => {
  it('shows a saved solution without a connection', async () => {
    await saveSolution(buildNcertSolution());
    fakeApi.setOffline(true);
    await renderApp({ url: '/ncert/saved' });
    await pressControl(/Question 1/);

    expect(await screen.findByText(BODY_TEXT)).toBeOnTheScreen();
  });

  it('shows a solution that a full disk cannot store', async () => {
    jest.spyOn(getServices().fileStorage, 'writeText').mockRejectedValue(new Error('ENOSPC'));
    await renderApp({ url: SOLUTION_URL });

    expect(await screen.findByText(BODY_TEXT)).toBeOnTheScreen();
  });

  it('removes the copy of a deleted solution', async () => {
    await saveSolution(buildNcertSolution());
    fakeApi.fail('get', '/ncert/solutions/{id}', { status: 404, code: 'notFound' });
    await renderApp({ url: SOLUTION_URL });
    await screen.findByText('Not available');

    expect(await readSavedSolution('first')).toBeNull();
  });

  it('evicts the least recently opened solution past the limit', async () => {
    const ids = Array.from({ length: MAX_SAVED_COUNT }, (_item, index) => String(index));
    for (const id of [...ids, '0', 'extra']) await saveSolution(buildNcertSolution({ id }));

    expect(await readSavedSolution('0')).not.toBeNull();
    expect(await readSavedSolution('1')).toBeNull();
  });
});
