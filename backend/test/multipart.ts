export const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';

/** A body of `MULTIPART_TYPE` with one file. */
export function encodeMultipart(file: Buffer, fieldName: string = 'file'): Buffer {
  const header = `Content-Disposition: form-data; name="${fieldName}"; filename="upload"`;
  return Buffer.concat([
    Buffer.from(`--boundary\r\n${header}\r\n\r\n`),
    file,
    Buffer.from('\r\n--boundary--\r\n'),
  ]);
}
