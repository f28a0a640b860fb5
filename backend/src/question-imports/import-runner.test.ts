import { eq, sql, sum } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  buildQuestionCsv,
  getImport,
  IMPORTS_PATH,
  stageFile,
} from '../../test/question-import-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { questionCounts, questions } from '../questions/questions.tables.js';
import { BATCH_SIZE, ImportRunner, LEASE_MS } from './import-runner.js';

const ROW_COUNT = 2 * BATCH_SIZE + 1;
const COMPLETED = { status: 'completed', publishedCount: ROW_COUNT, duplicateCount: 0 };

const app = useTestApp();
let editor: TestUser;

beforeAll(async () => {
  editor = await app.createUser('editor');
});

/** Starts an import of several batches whose job is lost, as it is when its process dies. */
async function startOrphanedImport() {
  const { id } = await stageFile(
    editor,
    buildQuestionCsv(Array.from({ length: ROW_COUNT }, () => ({}))),
  );
  await editor.post(`${IMPORTS_PATH}/${id}/start`, { publish: true }).expect(200);
  await app.database.execute(sql`select graphile_worker.remove_job(${id})`);
  return id;
}

/** Makes every insert into the bank fail for the three runs after which the import gives up. */
async function failImport(id: string) {
  await app.database.execute(
    sql`alter table questions add constraint refuse check (false) not valid`,
  );
  for (let runIndex = 0; runIndex < 3; runIndex += 1) {
    await expect(app.nest.get(ImportRunner).runImport(id)).rejects.toThrow(/insert/);
  }
  await app.database.execute(sql`alter table questions drop constraint refuse`);
}

describe('ImportRunner', () => {
  it('stops at a checkpoint on shutdown, and the next sweep finishes the import', async () => {
    const id = await startOrphanedImport();
    const shutdown = new AbortController();
    await app.nest
      .get(ImportRunner)
      .runImport(id, { signal: shutdown.signal, onCheckpoint: () => shutdown.abort() });
    expect(await getImport(editor, id)).toMatchObject({
      status: 'running',
      publishedCount: BATCH_SIZE,
    });

    await app.runBackgroundWork();

    expect(await getImport(editor, id)).toMatchObject(COMPLETED);
  });

  it('resumes the import of a killed process once its lease has expired', async () => {
    const id = await startOrphanedImport();
    await app.runBackgroundWork();
    expect((await getImport(editor, id)).publishedCount).toBe(0);

    app.clock.advance(LEASE_MS);
    await app.runBackgroundWork();

    expect(await getImport(editor, id)).toMatchObject(COMPLETED);
  });

  it('imports and counts each row once when two instances run the import', async () => {
    const id = await startOrphanedImport();
    const runner = app.nest.get(ImportRunner);

    await Promise.all([runner.runImport(id), runner.runImport(id)]);

    expect(await getImport(editor, id)).toMatchObject(COMPLETED);
    expect(await app.database.$count(questions, eq(questions.importId, id))).toBe(ROW_COUNT);
  });

  it("adds every batch to the bank's counts", async () => {
    await app.nest.get(ImportRunner).runImport(await startOrphanedImport());

    const [counts] = await app.database
      .select({ publishedCount: sum(questionCounts.publishedCount).mapWith(Number) })
      .from(questionCounts);

    const publishedCount = await app.database.$count(questions, eq(questions.status, 'published'));
    expect(counts).toEqual({ publishedCount });
  });

  it('marks the import as failed after three failed runs', async () => {
    const id = await startOrphanedImport();

    await failImport(id);

    expect(await getImport(editor, id)).toMatchObject({
      status: 'failed',
      pendingCount: ROW_COUNT,
    });
  });

  it('finishes a failed import when it is started again', async () => {
    const id = await startOrphanedImport();
    await failImport(id);

    await editor.post(`${IMPORTS_PATH}/${id}/start`, { publish: true });
    await app.runBackgroundWork();

    expect(await getImport(editor, id)).toMatchObject(COMPLETED);
  });
});
