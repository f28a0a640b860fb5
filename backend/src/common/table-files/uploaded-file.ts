import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError, ValidationError } from '../errors/api-error.js';
import { createFileTooLargeError, MAX_FILE_BYTES } from './table-file-error.js';
import { withTemporaryDirectory } from './temporary-directory.js';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_FILE_NAME_LENGTH = 200;

export const uploadQuerySchema = z.object({
  fileName: z
    .string()
    .optional()
    .describe("Replaces the part's name: a phone uploads a renamed copy"),
});
export type UploadQuery = z.infer<typeof uploadQuerySchema>;

export interface LocalFile {
  path: string;
  name: string;
}

/** Streams the multipart field `file` to disk, where it stays while `use` runs. */
export async function withUploadedFile<Result>(
  request: FastifyRequest,
  { fileName }: UploadQuery,
  use: (file: LocalFile) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES) {
    throw createFileTooLargeError();
  }
  const part = request.isMultipart()
    ? await request
        .file({ limits: { fileSize: MAX_FILE_BYTES }, throwFileSizeLimit: false })
        .catch(throwUploadError)
    : undefined;
  if (!part) {
    const message = 'file must be a part of a multipart/form-data body';
    throw new ValidationError([{ field: 'file', code: 'required', message }]);
  }
  return withTemporaryDirectory(async (directory) => {
    const path = join(directory, 'upload');
    await pipeline(part.file, createWriteStream(path)).catch(throwUploadError);
    if (part.file.truncated) {
      throw createFileTooLargeError();
    }
    const name = (fileName ?? part.filename)
      .slice(0, MAX_FILE_NAME_LENGTH)
      .toWellFormed()
      .replaceAll('\0', '');
    return use({ path, name });
  });
}

/** A failed system call is the server's fault; any other error is a truncated or malformed body. */
function throwUploadError(error: Error): never {
  throw 'syscall' in error
    ? error
    : new ApiError(400, 'malformedRequest', `multipart body is incomplete: ${error.message}`);
}
