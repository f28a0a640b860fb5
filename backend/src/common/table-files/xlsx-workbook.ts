import { posix } from 'node:path';

import ssf from 'ssf';

import { XlsxStringBuilder } from './xlsx-strings.js';
import { readXml } from './xml-events.js';
import type { ZipArchive } from './zip-archive.js';

export const WORKBOOK_PATH = 'xl/workbook.xml';

export interface Workbook {
  archive: ZipArchive;
  /** The visible sheets, in the order of their tabs. */
  sheets: { name: string; path: string }[];
  sharedStrings: string[];
  /** The number format of each cell style. */
  numberFormats: string[];
}

export async function readWorkbook(archive: ZipArchive): Promise<Workbook> {
  return {
    archive,
    sheets: await readSheets(archive),
    sharedStrings: await readSharedStrings(archive),
    numberFormats: await readNumberFormats(archive),
  };
}

async function readSheets(archive: ZipArchive): Promise<Workbook['sheets']> {
  const pathsById = new Map<string | undefined, string>();
  await readXml(archive, 'xl/_rels/workbook.xml.rels', {
    openElement(_name, { Id, Target }) {
      if (Target) pathsById.set(Id, posix.resolve('/xl', Target).slice(1));
    },
  });
  const sheets: Workbook['sheets'] = [];
  await readXml(archive, WORKBOOK_PATH, {
    openElement(name, attributes) {
      const path = pathsById.get(attributes['r:id']);
      if (name === 'sheet' && path && (attributes.state ?? 'visible') === 'visible') {
        sheets.push({ name: attributes.name ?? path, path });
      }
    },
  });
  return sheets;
}

async function readSharedStrings(archive: ZipArchive): Promise<string[]> {
  const sharedStrings: string[] = [];
  const builder = new XlsxStringBuilder();
  await readXml(archive, 'xl/sharedStrings.xml', {
    openElement: (name, attributes) => builder.openElement(name, attributes),
    closeElement(name, text) {
      builder.closeElement(name, text);
      if (name === 'si') sharedStrings.push(builder.takeText());
    },
  });
  return sharedStrings;
}

async function readNumberFormats(archive: ZipArchive): Promise<string[]> {
  const formatsById = new Map<string | undefined, string | undefined>(
    Object.entries(ssf.get_table()),
  );
  const numberFormats: string[] = [];
  let isInCellStyles = false;
  await readXml(archive, 'xl/styles.xml', {
    openElement(name, { numFmtId, formatCode }) {
      if (name === 'numFmt') formatsById.set(numFmtId, formatCode);
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'xf' && isInCellStyles)
        numberFormats.push(formatsById.get(numFmtId) ?? 'General');
    },
  });
  return numberFormats;
}
