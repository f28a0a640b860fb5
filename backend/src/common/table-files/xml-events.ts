import { SaxesParser } from 'saxes';

import { decodeUtf8 } from './csv-records.js';
import { toDamagedFileError } from './table-file-error.js';
import type { ZipArchive } from './zip-archive.js';

export type XmlAttributes = Record<string, string | undefined>;

/** Element names have no namespace prefix. */
export interface XmlHandler {
  openElement: (name: string, attributes: XmlAttributes) => void;
  /** `text` is the character data since the last opening tag. */
  closeElement?: (name: string, text: string) => void;
}

/** Feeds an XML file of `archive` to `handler`, and yields after each chunk. */
export async function* streamXml(
  archive: ZipArchive,
  path: string,
  handler: XmlHandler,
): AsyncGenerator<void> {
  const parser = new SaxesParser();
  let text = '';
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    handler.openElement(removePrefix(name), attributes);
  });
  parser.on('text', (data) => (text += data));
  parser.on('cdata', (data) => (text += data));
  parser.on('closetag', ({ name }) => handler.closeElement?.(removePrefix(name), text));
  try {
    for await (const chunk of decodeUtf8(await archive.openFile(path))) {
      parser.write(chunk);
      yield;
    }
    parser.close();
  } catch (error) {
    throw toDamagedFileError(error);
  }
}

/** Feeds a whole XML file to `handler`; a file that the archive lacks counts as empty. */
export async function readXml(
  archive: ZipArchive,
  path: string,
  handler: XmlHandler,
): Promise<void> {
  if (!archive.hasFile(path)) {
    return;
  }
  const chunks = streamXml(archive, path, handler);
  let isDone = false;
  while (!isDone) {
    isDone = (await chunks.next()).done === true;
  }
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}
