import { promisify } from 'node:util';
import { constants, crc32, deflateRawSync, gunzip, gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';

const gzipAsync = promisify(gzip);
const gunzipAsync = promisify(gunzip);

const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

const CLOSING_BRACE_BLOCK = deflateRawSync('}');

/** The unfinished gzip stream of a JSON object without its closing brace. */
export interface GzipJsonPrefix {
  bytes: Buffer;
  checksum: number;
  plainByteCount: number;
}

/** Compresses the fields that many responses share. `fields` must not be empty. */
export async function compressJsonPrefix(fields: object): Promise<GzipJsonPrefix> {
  const plain = Buffer.from(JSON.stringify(fields).slice(0, -1));
  // A sync flush ends on a byte boundary, where further deflate blocks can follow.
  const bytes = await gzipAsync(plain, {
    level: constants.Z_BEST_COMPRESSION,
    finishFlush: constants.Z_SYNC_FLUSH,
  });
  return { bytes, checksum: crc32(plain), plainByteCount: plain.length };
}

/** Adds `fields` and finishes the stream as a single gzip member (RFC 1952). */
export function finishGzipJson(prefix: GzipJsonPrefix, fields?: object): Buffer {
  const plain = Buffer.from(fields ? `,${JSON.stringify(fields).slice(1)}` : '}');
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(plain, prefix.checksum), 0);
  trailer.writeUInt32LE(prefix.plainByteCount + plain.length, 4);
  return Buffer.concat([
    prefix.bytes,
    fields ? deflateRawSync(plain) : CLOSING_BRACE_BLOCK,
    trailer,
  ]);
}

export async function sendGzipJson(reply: FastifyReply, body: Buffer): Promise<void> {
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (ACCEPTS_GZIP_PATTERN.test(reply.request.headers['accept-encoding'] ?? '')) {
    await reply.header('content-encoding', 'gzip').send(body);
  } else {
    await reply.send(await gunzipAsync(body));
  }
}
