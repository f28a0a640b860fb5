import { randomUUID } from 'node:crypto';

import { stringify } from 'csv-stringify/sync';
import sharp from 'sharp';
import type { Test } from 'supertest';

import type {
  ImportOptions,
  QuestionImport,
  RowRejection,
} from '../src/question-imports/question-imports.schemas.js';
import type { Question } from '../src/questions/questions.schemas.js';
import type { ApiClient } from './api-client.js';
import type { TestApp } from './test-app.js';

export const IMPORTS_PATH = '/editor/question-imports';

export type FileRow = Record<string, string>;

/** A complete single-correct question with unique text and the key B. */
export function buildFileRow(overrides: FileRow = {}): FileRow {
  return {
    question: `Question ${randomUUID()}`,
    option_a: 'First',
    option_b: 'Second',
    option_c: 'Third',
    option_d: 'Fourth',
    answer: 'B',
    explanation: 'It follows from the definition.',
    subject: 'Physics',
    chapter: 'Kinematics',
    ...overrides,
  };
}

/** Each item overrides the cells of `buildFileRow`; the first is row 2. */
export function buildQuestionCsv(rows: FileRow[]): string {
  const records = rows.map((row) => buildFileRow(row));
  return stringify(records, { header: true, columns: [...new Set(records.flatMap(Object.keys))] });
}

export function buildFigure(color: string): Promise<Buffer> {
  return sharp({ create: { width: 40, height: 20, channels: 3, background: color } })
    .png()
    .toBuffer();
}

export function uploadFile(editor: ApiClient, content: string | Buffer): Test {
  return editor.post(IMPORTS_PATH).attach('file', Buffer.from(content), 'questions.csv');
}

export async function stageFile(
  editor: ApiClient,
  content: string | Buffer,
): Promise<QuestionImport> {
  return (await uploadFile(editor, content).expect(201)).body;
}

/** Uploads, starts and runs an import, and returns its final state. */
export async function importFile(
  app: TestApp,
  editor: ApiClient,
  content: string | Buffer,
  options: Partial<ImportOptions> = { publish: true },
): Promise<QuestionImport> {
  const { id } = await stageFile(editor, content);
  await editor.post(`${IMPORTS_PATH}/${id}/start`, options).expect(200);
  await app.runBackgroundWork();
  return getImport(editor, id);
}

export async function getImport(editor: ApiClient, id: string): Promise<QuestionImport> {
  return (await editor.get(`${IMPORTS_PATH}/${id}`).expect(200)).body;
}

export async function listRejections(editor: ApiClient, id: string): Promise<RowRejection[]> {
  return (await editor.get(`${IMPORTS_PATH}/${id}/rejections`).expect(200)).body.items;
}

/** Oldest first, which is the order of the file. */
export async function listImportedQuestions(
  editor: ApiClient,
  importId: string,
): Promise<Question[]> {
  const response = await editor.get(`/editor/questions?importId=${importId}`).expect(200);
  return response.body.items.toReversed();
}
