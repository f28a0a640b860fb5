import type { PhotoChoice, PhotoLibrary } from '@/services/photoLibrary';

async function pickDefaultPhoto(): Promise<PhotoChoice> {
  return { status: 'picked', file: new Blob(['image'], { type: 'image/png' }) };
}

/** Picks a photo, unless a test sets another result with `mockResolvedValueOnce`. */
export const fakePhotoLibrary = { pickPhoto: jest.fn(pickDefaultPhoto) } satisfies PhotoLibrary;

export function resetFakePhotoLibrary(): PhotoLibrary {
  fakePhotoLibrary.pickPhoto.mockReset().mockImplementation(pickDefaultPhoto);
  return fakePhotoLibrary;
}
