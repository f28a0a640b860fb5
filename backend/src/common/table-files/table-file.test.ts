import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildXlsx, buildZip, type XlsxCell } from '../../../test/table-file-factories.js';
import { escapeCell, parseCsvCell } from './cells.js';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from './table-file-error.js';
import { readTableFile } from './table-file.js';
import type { TableFormat } from './table-header.js';
import type { TableRow } from './table-rows.js';
import { withTemporaryDirectory } from './temporary-directory.js';

type Column = 'name' | 'value';

const FORMAT: TableFormat<Column> = {
  requiredColumns: ['name', 'value'],
  synonyms: { name: [], value: ['amount'] },
};

function readRows(content: string | Buffer, fileSize?: number) {
  return withTemporaryDirectory(async (directory) => {
    const path = join(directory, 'file');
    await writeFile(path, content);
    if (fileSize) await truncate(path, fileSize);
    return readTableFile(path, FORMAT, async (table) => {
      const rows: TableRow<Column>[] = [];
      for await (const row of table.rows) rows.push(row);
      return rows;
    });
  });
}

async function readTexts(content: string | Buffer) {
  return (await readRows(content)).map(({ cells }) => [cells.name?.text, cells.value?.text]);
}

async function readXlsxCell(cell: XlsxCell) {
  const [row] = await readRows(
    await buildXlsx({
      Sheet: [
        ['name', 'value'],
        ['x', cell],
      ],
    }),
  );
  return row?.cells.value;
}

describe('CSV files', () => {
  it.each([
    ['a byte-order mark', '\uFEFF"name",value\n"a, b\nc",1\n'],
    ['CRLF', 'name,value\r\n"a, b\r\nc",1\r\n'],
    ['mixed line ends', 'name,value\r\n"a, b\rc",1\n'],
    ['semicolons', 'name;value\n"a, b\nc";1'],
    ['tabs', 'name\tvalue\n"a, b\nc"\t1'],
    ['empty rows', '\nname,value\n,\n\n"a, b\nc",1\n , \n'],
    ['a title above the header', 'Bank, 2027\n\nname;value\n"a, b\nc";1'],
    ['other header spellings and order', ' AMOUNT ,Name *\n1,"a, b\nc"'],
    ['spaces after delimiters', 'value, name\n1, "a, b\nc"'],
    ['a delimiter after each row', 'name,value\n"a, b\nc",1,\n'],
    ['a repeated header', 'name,value\n"a, b\nc",1\nname,value\n'],
  ])('reads a file with %s like a clean one', async (_name, content) => {
    expect(await readTexts(content)).toEqual([['a, b\nc', '1']]);
  });

  it('keeps an empty first cell of a tab-separated row', async () => {
    expect(await readTexts('name\tvalue\n\t1')).toEqual([['', '1']]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const rows = await readRows('Title\n\nname,value\n"two\nlines",1\n\nb,2');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('keeps quotation marks inside an unquoted cell', async () => {
    expect(await readTexts('name,value\nan "ideal" gas,1')).toEqual([['an "ideal" gas', '1']]);
  });

  it('flags a cell whose unclosed quote absorbed the next row', async () => {
    const [row] = await readRows('name,value\n"first,1\n"second",2\n');

    expect(row?.cells.name?.damage).toBe('unclosedQuote');
  });

  it('flags a row that an unquoted delimiter has widened', async () => {
    const rows = await readRows('name,value,note\na,1,\nb, c,2,');

    expect(rows.map(({ hasExtraCells }) => hasExtraCells)).toEqual([false, true]);
  });

  it.each(['02-Jan', 'Mar-04', '1/2/2027', '2027-01-02', '01:02', '1:02', '3:04:00 AM'])(
    'flags %s as a converted date',
    (text) => {
      expect(parseCsvCell(text).damage).toBe('dateCell');
    },
  );

  it.each(['1/2', '1:2', '9:16', '1:2:1', '3-4', "'+' means"])('leaves %s as typed', (text) => {
    expect(parseCsvCell(text)).toEqual({ text });
  });

  it('reads every escaped cell back unchanged', () => {
    const parts = fc.constantFrom("'", '=', '-', '@', 'x', '4', '02-Jan', '#NAME?');
    const texts = fc.array(parts, { maxLength: 4 }).map((items) => items.join(''));

    fc.assert(
      fc.property(texts, (text) => {
        fc.pre(!/^[=@-]'$/.test(text));
        expect(parseCsvCell(escapeCell(text))).toEqual({ text });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('XLSX files', () => {
  it('finds the table on a later sheet and keeps its row numbers', async () => {
    const file = await buildXlsx({
      Notes: [['Read me']],
      Data: [[], ['', 'name', 'value'], [], ['', 'a', 1]],
    });

    expect(await readRows(file)).toMatchObject([
      { rowNumber: 4, cells: { name: { text: 'a' }, value: { text: '1' } } },
    ]);
  });

  it.each([
    [0.1 + 0.2, 'General', '0.3'],
    [2.5, '0.00', '2.50'],
    [5.25, '0.0', '5.25'],
    [1500, '#,##0', '1500'],
    [0.125, '0%', '12.5%'],
    [0.75, '# ?/?', '3/4'],
  ])('reads the number %d in the format %s as %s', async (value, format, text) => {
    const cell = await readXlsxCell({ value, format });
    expect([cell?.text, cell?.damage]).toEqual([text, undefined]);
  });

  it('flags a date cell', async () => {
    expect(await readXlsxCell({ value: 46389, format: 'd-mmm' })).toEqual({
      text: '2-Jan',
      damage: 'dateCell',
    });
  });

  it('flags a formula error', async () => {
    expect(await readXlsxCell({ xml: '<c t="e"><f>-x</f><v>#NAME?</v></c>' })).toMatchObject({
      damage: 'errorCell',
    });
  });

  it('keeps a superscript run apart from its base', async () => {
    const runs = '<r><t>10</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>3</t></r>';

    expect(await readXlsxCell({ xml: `<c t="inlineStr"><is>${runs}</is></c>` })).toEqual({
      text: '10<sup>3</sup>',
    });
  });
});

describe('ZIP archives', () => {
  it('reads a workbook in a directory, beside macOS metadata', async () => {
    const workbook = await buildXlsx({
      Sheet: [
        ['name', 'value'],
        ['a', 1],
      ],
    });
    const archive = await buildZip({
      'bank/table.XLSX': workbook,
      '__MACOSX/bank/._table.xlsx': 'x',
    });

    expect(await readTexts(archive)).toEqual([['a', '1']]);
  });

  it('refuses an archive that declares more than the limit, before decompressing it', async () => {
    const archive = await buildZip({ 'table.csv': 'name,value\na,1' });
    const sizeOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(MAX_FILE_BYTES + 1, sizeOffset);

    await expect(readRows(archive)).rejects.toMatchObject({ code: 'fileTooLarge' });
  });

  it('refuses an entry that is larger than it declares', async () => {
    const archive = await buildZip({ 'table.csv': `name,value\n${'a,1\n'.repeat(1000)}` });
    archive.writeUInt32LE(20, archive.indexOf('PK\x01\x02') + 24);

    await expect(readRows(archive)).rejects.toMatchObject({ code: 'fileDamaged' });
  });
});

describe('refused files', () => {
  const table = [['name', 'value']];

  it.each<[string, string, () => string | Buffer | Promise<Buffer>]>([
    ['Windows-1252', 'fileNotUtf8', () => Buffer.from('name,value\n27 °C,1', 'latin1')],
    ['UTF-16', 'fileNotUtf8', () => Buffer.from('\uFEFFname,value\na,1', 'utf16le')],
    ['an empty file', 'missingColumns', () => ''],
    ['a header alone', 'noRows', () => 'name,value\n'],
    ['two headers for one column', 'repeatedColumn', () => 'name,value,amount\na,1,2'],
    ['a quote open at the end', 'unclosedQuote', () => 'name,value\n"a,1\nb,2'],
    ['a row of endless delimiters', 'unclosedQuote', () => `name,value\n${','.repeat(2_000_000)}`],
    ['XLS', 'unsupportedFileFormat', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    [
      'a truncated archive',
      'fileDamaged',
      async () => (await buildZip({ 'a.csv': 'x' })).subarray(0, 40),
    ],
    ['an archive without a table', 'tableNotFound', () => buildZip({ 'a.png': 'x' })],
    ['two tables in an archive', 'severalTables', () => buildZip({ 'a.csv': 'x', 'b.csv': 'x' })],
    ['two sheets with the header', 'severalTables', () => buildXlsx({ A: table, B: table })],
    ['too many rows', 'tooManyRows', () => `name,value\n${'a,1\n'.repeat(MAX_ROW_COUNT + 1)}`],
  ])('refuses %s with %s', async (_name, code, buildFile) => {
    await expect(readRows(await buildFile())).rejects.toMatchObject({ code });
  });

  it('refuses a file past the size limit', async () => {
    await expect(readRows('name,value\n', MAX_FILE_BYTES + 1)).rejects.toMatchObject({
      status: 413,
    });
  });

  it('names the missing column', async () => {
    await expect(readRows('name;note\na;1')).rejects.toMatchObject({
      fieldErrors: [{ field: 'value' }],
    });
  });
});
