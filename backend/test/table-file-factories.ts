import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { ZipFile } from 'yazl';

/** Text, a number, a number with its format, or the XML of a cell. */
export type XlsxCell = string | number | { value: number; format: string } | { xml: string };

export function buildZip(files: Record<string, string | Buffer>): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const [path, content] of Object.entries(files)) {
    zipFile.addBuffer(Buffer.from(content), path);
  }
  zipFile.end();
  return buffer(zipFile.outputStream as Readable);
}

/** Like a spreadsheet, it writes shared strings and leaves out empty rows and cells. */
export function buildXlsx(
  sheets: Record<string, XlsxCell[][]>,
  otherFiles: Record<string, string> = {},
): Promise<Buffer> {
  const strings: string[] = [];
  const formats = ['General'];
  function writeCell(cell: XlsxCell, address: string): string {
    if (cell === '') return '';
    if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
    if (typeof cell === 'string')
      return `<c r="${address}" t="s"><v>${strings.push(cell) - 1}</v></c>`;
    if ('xml' in cell) return cell.xml;
    return `<c r="${address}" s="${formats.push(cell.format) - 1}"><v>${cell.value}</v></c>`;
  }
  function writeRow(cells: XlsxCell[], rowIndex: number): string {
    const xml = joinXml(cells, (cell, index) =>
      writeCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return xml && `<row r="${rowIndex + 1}">${xml}</row>`;
  }
  const names = Object.keys(sheets);
  const sheetFiles = Object.values(sheets).map((rows, index) => [
    `xl/worksheets/sheet${index}.xml`,
    `<worksheet><sheetData>${joinXml(rows, writeRow)}</sheetData></worksheet>`,
  ]);
  return buildZip({
    ...otherFiles,
    ...Object.fromEntries(sheetFiles),
    'xl/workbook.xml': `<workbook><sheets>${joinXml(names, (name, index) => `<sheet name="${name}" r:id="r${index}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${joinXml(names, (_name, index) => `<Relationship Id="r${index}" Target="worksheets/sheet${index}.xml"/>`)}</Relationships>`,
    'xl/sharedStrings.xml': `<sst>${joinXml(strings, (text) => `<si><t><![CDATA[${text}]]></t></si>`)}</sst>`,
    'xl/styles.xml': `<styleSheet>
      <numFmts>${joinXml(formats, (format, index) => `<numFmt numFmtId="${164 + index}" formatCode="${format}"/>`)}</numFmts>
      <cellXfs>${joinXml(formats, (_format, index) => `<xf numFmtId="${164 + index}"/>`)}</cellXfs>
    </styleSheet>`,
  });
}

function joinXml<Item>(items: Item[], write: (item: Item, index: number) => string): string {
  return items.map(write).join('');
}
