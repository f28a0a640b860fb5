import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import type { ApiClient } from '../../test/api-client.js';
import { useTestApp } from '../../test/test-app.js';
import type { NcertGroup, NcertInput, NcertSource, NcertSummary } from './ncert.schemas.js';

const EDITOR_PATH = '/editor/ncert/solutions';

const app = useTestApp();
let editor: ApiClient;
let student: ApiClient;
let chapter: string;

beforeEach(async () => {
  editor = await app.createUser('editor');
  student = await app.createUser('student');
  chapter = randomUUID();
});

function buildInput(overrides: Partial<NcertInput> = {}): NcertInput {
  return {
    classLevel: 'XI',
    subject: 'Physics',
    chapter,
    exercise: '1.1',
    questionNo: '1',
    body: 'Use $v = u + at$.',
    ...overrides,
  };
}

async function createSolution(overrides: Partial<NcertInput> = {}): Promise<NcertSource> {
  return (await editor.post(EDITOR_PATH, buildInput(overrides)).expect(201)).body;
}

/** Reads one item a page, so that every cursor is used. */
async function listAll<Item>(path: string, query: object): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await student
      .get(path)
      .query({ classLevel: 'XI', subject: 'Physics', ...query, limit: 1, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

describe('browsing', () => {
  it('lists the chapters of one class and subject in natural order', async () => {
    for (const name of ['10. Cells', '2. Plants'])
      await createSolution({ subject: 'Biology', chapter: name });
    await createSolution({ subject: 'Biology', classLevel: 'XII' });

    const chapters = await listAll<NcertGroup>('/ncert/chapters', { subject: 'Biology' });

    expect(chapters.map(({ name }) => name)).toEqual(['2. Plants', '10. Cells']);
  });

  it('lists exercise 1.2 before 1.10, each with its count', async () => {
    await createSolution({ exercise: '1.10' });
    await createSolution({ exercise: '1.2' });
    await createSolution({ exercise: '1.2', questionNo: '2' });

    expect(await listAll('/ncert/exercises', { chapter })).toEqual([
      { name: '1.2', solutionCount: 2 },
      { name: '1.10', solutionCount: 1 },
    ]);
  });

  it('lists question 2 before 10', async () => {
    for (const questionNo of ['10', '2']) await createSolution({ questionNo });

    const solutions = await listAll<NcertSummary>('/ncert/solutions', { chapter, exercise: '1.1' });

    expect(solutions.map(({ questionNo }) => questionNo)).toEqual(['2', '10']);
  });

  it('links previous and next across the exercises of a chapter', async () => {
    const last = await createSolution({ exercise: '1.10' });
    const middle = await createSolution({ questionNo: '10' });
    const first = await createSolution({ questionNo: '2' });

    const { body } = await student.get(`/ncert/solutions/${middle.id}`).expect(200);

    expect(body).toMatchObject({
      previousId: first.id,
      nextId: last.id,
      position: 2,
      chapterSolutionCount: 3,
    });
  });

  it('searches for every word, in any order and with % as text', async () => {
    const { id } = await createSolution({ body: 'The Pendulum loses 5% a swing.' });
    await createSolution({ questionNo: '2', body: 'The pendulum loses 50 joules.' });

    expect(await listAll('/ncert/solutions', { search: '5% PENDULUM' })).toMatchObject([{ id }]);
  });
});

describe('editing', () => {
  it('refuses a student', async () => {
    await student.post(EDITOR_PATH, buildInput()).expect(403);
  });

  it('creates one solution for a repeated request', async () => {
    expect((await createSolution()).id).toBe((await createSolution()).id);
  });

  it('refuses a second solution for one question', async () => {
    await createSolution();
    const { body } = await editor.post(EDITOR_PATH, buildInput({ body: 'Other' })).expect(409);
    expect(body.code).toBe('ncertSolutionExists');
  });

  it('refuses a move onto another solution', async () => {
    await createSolution();
    const { id } = await createSolution({ questionNo: '2' });
    const { body } = await editor
      .put(`${EDITOR_PATH}/${id}`, { ...buildInput(), version: 1 })
      .expect(409);
    expect(body.code).toBe('ncertSolutionExists');
  });

  it.each([
    ['an invalid formula', { body: String.raw`$\frac{1$` }],
    ['more than 20,000 characters', { body: 'x'.repeat(20_001) }],
  ])('names the body when it has %s', async (_name, overrides) => {
    const { body } = await editor.post(EDITOR_PATH, buildInput(overrides)).expect(400);
    expect(body.errors).toMatchObject([{ field: 'body' }]);
  });

  it('gives the second of two editors a conflict', async () => {
    const { id, version } = await createSolution();
    await editor
      .put(`${EDITOR_PATH}/${id}`, { ...buildInput({ body: 'First' }), version })
      .expect(200);

    const { body } = await editor
      .put(`${EDITOR_PATH}/${id}`, { ...buildInput({ body: 'Second' }), version })
      .expect(409);

    expect(body.code).toBe('versionConflict');
  });

  it('accepts the retry of an update', async () => {
    const { id, version } = await createSolution();
    const update = { ...buildInput({ body: 'Corrected' }), version };
    await editor.put(`${EDITOR_PATH}/${id}`, update).expect(200);

    expect((await editor.put(`${EDITOR_PATH}/${id}`, update).expect(200)).body.version).toBe(2);
  });

  it('stops serving a deleted solution', async () => {
    const { id } = await createSolution();
    await editor.delete(`${EDITOR_PATH}/${id}`).expect(204);
    await student.get(`/ncert/solutions/${id}`).expect(404);
  });
});
