import { Readable } from 'node:stream';

import { applyDecorators, StreamableFile } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;
const MEDIA_TYPES = { csv: 'text/csv; charset=utf-8', zip: 'application/zip' };

type FileExtension = keyof typeof MEDIA_TYPES;

/** Declares a multipart body with the one field `file`. */
export function AcceptsFile(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: { type: 'object', required: ['file'], properties: { file: BINARY_SCHEMA } },
    }),
  );
}

export function ReturnsFile(...extensions: FileExtension[]): MethodDecorator {
  const entries = extensions.map(
    (extension) => [MEDIA_TYPES[extension], { schema: BINARY_SCHEMA }] as const,
  );
  return ApiOkResponse({ content: Object.fromEntries(entries) });
}

export function createDownload(
  baseName: string,
  extension: FileExtension,
  content: AsyncIterable<string | Buffer>,
): StreamableFile {
  return new StreamableFile(Readable.from(content, { objectMode: false }), {
    type: MEDIA_TYPES[extension],
    disposition: `attachment; filename="${baseName}.${extension}"`,
  });
}
