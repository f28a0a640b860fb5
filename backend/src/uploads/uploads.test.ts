import { randomUUID } from 'node:crypto';

import sharp, { type Sharp } from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { createImage, uploadImage } from '../../test/image-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { DAY_MS } from '../common/durations.js';
import { UploadsService } from './uploads.service.js';

const app = useTestApp();
const pngBytes = await createImage(40, 20).png().toBuffer();
let student: TestUser;

beforeEach(async () => {
  student = await app.createUser('student');
});

async function uploadAndDownload(image: Sharp): Promise<Sharp> {
  const { body } = await uploadImage(student, await image.toBuffer()).expect(201);
  return sharp((await app.anonymous.get(body.url).expect(200)).body);
}

describe('POST /uploads', () => {
  it('returns a relative URL and the size of the image', async () => {
    const { body } = await uploadImage(student, pngBytes).expect(201);

    expect(body).toEqual({ id: body.id, url: `/uploads/${body.id}`, width: 40, height: 20 });
  });

  it('downscales a photo for phones', async () => {
    const stored = await uploadAndDownload(createImage(2560, 1280).jpeg());

    expect(await stored.metadata()).toMatchObject({ format: 'webp', width: 1280, height: 640 });
  });

  it('applies the orientation of a photo', async () => {
    const stored = await uploadAndDownload(
      createImage(40, 20).withMetadata({ orientation: 6 }).jpeg(),
    );

    expect(await stored.metadata()).toMatchObject({ width: 20, height: 40 });
  });

  it('strips metadata', async () => {
    const stored = await uploadAndDownload(
      createImage(40, 20)
        .withExif({ IFD0: { Artist: 'Asha' } })
        .jpeg(),
    );

    expect((await stored.metadata()).exif).toBeUndefined();
  });

  it('puts a transparent figure on white', async () => {
    const stored = await uploadAndDownload(createImage(4, 4, 'transparent').png());

    expect(Math.min(...(await stored.raw().toBuffer()))).toBeGreaterThan(250);
  });

  it.each([
    ['text with the name of an image', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated image', pngBytes.subarray(0, pngBytes.length - 30)],
  ])('refuses %s', async (_description, bytes) => {
    const { body } = await uploadImage(student, bytes).expect(415);

    expect(body.code).toBe('unsupportedImage');
  });

  it('refuses a file above 10 MB', async () => {
    const { body } = await uploadImage(student, Buffer.alloc(10 * 1024 * 1024 + 1)).expect(413);

    expect(body.errors).toMatchObject([{ field: 'file', code: 'imageTooLarge' }]);
  });

  it('refuses an image above 50 megapixels', async () => {
    const bytes = await createImage(7100, 7100).png().toBuffer();

    const { body } = await uploadImage(student, bytes).expect(413);

    expect(body.detail).toContain('50 megapixels');
  });

  it('refuses a request without a file', async () => {
    const { body } = await student.post('/uploads', {}).expect(400);

    expect(body.errors).toMatchObject([{ field: 'file' }]);
  });

  it('requires a signed-in user', async () => {
    await uploadImage(app.anonymous, pngBytes).expect(401);
  });

  it('limits a student to 30 uploads an hour', async () => {
    await Promise.all(Array.from({ length: 30 }, () => uploadImage(student, pngBytes).expect(201)));

    await uploadImage(student, pngBytes).expect(429);
  });
});

describe('GET /uploads/:id', () => {
  it('lets any origin load a figure and cache it for good', async () => {
    const { body } = await uploadImage(await app.createUser('editor'), pngBytes);

    const { headers } = await app.anonymous.get(body.url).expect(200);

    expect(headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': expect.stringContaining('immutable'),
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('answers 404 for an unknown id', async () => {
    await app.anonymous.get(`/uploads/${randomUUID()}`).expect(404);
  });
});

describe('UploadsService', () => {
  it('stores equal bytes of one owner once', async () => {
    const service = app.nest.get(UploadsService);

    const [first, second] = await Promise.all([
      service.storeImage(pngBytes, null),
      service.storeImage(pngBytes, null),
    ]);

    expect(second).toEqual(first);
  });

  it('sweeps an upload that no post has taken within 7 days', async () => {
    const { body } = await uploadImage(student, pngBytes);

    app.clock.advance(7 * DAY_MS);
    await app.runBackgroundWork();

    await app.anonymous.get(body.url).expect(404);
  });

  it("keeps an editor's figure through the sweep and the deletion of post images", async () => {
    const editor = await app.createUser('editor');
    const { body } = await uploadImage(editor, pngBytes);

    app.clock.advance(7 * DAY_MS);
    await app.runBackgroundWork();
    await app.nest.get(UploadsService).deletePostImages(app.database, editor.id);

    await app.anonymous.get(body.url).expect(200);
  });
});
