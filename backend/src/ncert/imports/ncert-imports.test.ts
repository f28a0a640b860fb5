import { randomUUID } from 'node:crypto';

import { stringify } from 'csv-stringify/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import type { ApiClient } from '../../../test/api-client.js';
import { buildFigure } from '../../../test/question-import-factories.js';
import { buildXlsx, buildZip, type XlsxCell } from '../../../test/table-file-factories.js';
import { useTestApp } from '../../../test/test-app.js';
import type { NcertSummary } from '../ncert.schemas.js';
import type { NcertImportReport } from './ncert-imports.schemas.js';

const PATH = '/editor/ncert/imports';
const HEADER = ['Class', 'Subject', 'Chapter', 'Exercise', 'Q. No.', 'Solution', 'Image'];

const app = useTestApp();
let editor: ApiClient;
let chapter: string;

beforeEach(async () => {
  editor = await app.createUser('editor');
  chapter = randomUUID();
});

/** Each row starts at the exercise column; the first is row 2. */
function buildRows(...rows: XlsxCell[][]): XlsxCell[][] {
  return [HEADER, ...rows.map((cells) => [11, 'Maths', chapter, ...cells])];
}

function buildCsv(...rows: string[][]): string {
  return stringify(buildRows(...rows));
}

async function sendFile(content: string | Buffer, path: string = PATH): Promise<NcertImportReport> {
  return (await editor.post(path).attach('file', Buffer.from(content), 'ncert').expect(200)).body;
}

async function listSolutions(): Promise<NcertSummary[]> {
  return (await editor.get('/ncert/solutions').query({ chapter }).expect(200)).body.items;
}

describe('NCERT import', () => {
  it('previews a file without adding a solution', async () => {
    const report = await sendFile(buildCsv(['1.1', '1', 'So $x = 2$.']), `${PATH}/preview`);

    expect(report).toMatchObject({ newCount: 1, samples: [{ rowNumber: 2, questionNo: '1' }] });
    expect(await listSolutions()).toEqual([]);
  });

  it('keeps exercise 1.10 apart from 1.1', async () => {
    await sendFile(buildCsv(['Exercise 1.10', 'Q1', 'Ten'], ['1.1', '1', 'One']));

    expect(await listSolutions()).toMatchObject([
      { exercise: '1.1' },
      { exercise: '1.10', questionNo: '1', classLevel: 'XI', subject: 'Mathematics' },
    ]);
  });

  it('adds nothing for a second import of an archive with an image', async () => {
    const archive = await buildZip({
      'ncert.csv': buildCsv(['1.1', '1', 'See the figure.', 'a.png']),
      'a.png': await buildFigure('red'),
    });
    await sendFile(archive);

    expect(await sendFile(archive)).toMatchObject({ newCount: 0, duplicateCount: 1 });
    expect(await listSolutions()).toMatchObject([{ excerpt: 'See the figure. [Figure]' }]);
  });

  it('imports its own template', async () => {
    const template = await editor.get(`${PATH}/template`).expect(200);
    expect(await sendFile(template.text)).toMatchObject({ newCount: 1, rejectedCount: 0 });
  });

  it.each([
    ['dateCell', 'exercise', ['02-Jan', '2', 'Text']],
    ['numberCell', 'exercise', ['1.1', '2', 'Text']],
    ['numberCell', 'exercise', ['1.10E+00', '2', 'Text']],
    ['missingValue', 'solution', ['1.9', '2', '']],
    ['invalidRichText', 'solution', ['1.9', '2', String.raw`$\frac{1$`]],
    ['limitExceeded', 'solution', ['1.9', '2', 'x'.repeat(20_001)]],
    ['imageNotFound', 'image', ['1.9', '2', 'Text', 'a.png']],
    ['solutionDiffersInFile', 'question_no', ['1.9', '1', 'Other']],
  ])('reports %s in the %s column and imports the other row', async (code, column, row) => {
    const report = await sendFile(buildCsv(['1.9', '1', 'Valid'], row));
    expect(report).toMatchObject({ newCount: 1, rejections: [{ rowNumber: 3, code, column }] });
  });

  it('rejects only the number cells of a workbook that may have lost a zero', async () => {
    const rows = buildRows(
      [1.1, 1, 'A'],
      [1.11, 1, 'B'],
      ['1.2', 1, 'C'],
      [{ value: 1.3, format: '0.00' }, 1, 'D'],
    );

    expect(await sendFile(await buildXlsx({ Sheet1: rows }))).toMatchObject({
      newCount: 2,
      rejections: [
        { rowNumber: 2, code: 'numberCell' },
        { rowNumber: 5, code: 'numberCell' },
      ],
    });
  });

  it('never replaces a stored solution', async () => {
    await sendFile(buildCsv(['1.1', '1', 'First']));

    const { rejections } = await sendFile(buildCsv(['1.1', '1', 'Second']));

    expect(rejections).toMatchObject([{ code: 'solutionDiffers' }]);
    expect(await listSolutions()).toMatchObject([{ excerpt: 'First' }]);
  });

  it('refuses a student', async () => {
    await (await app.createUser('student')).post(PATH).expect(403);
  });
});
