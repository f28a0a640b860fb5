export type PhotoChoice =
  { status: 'picked'; file: Blob } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoLibrary {
  /** Requests the photo permission, then returns one photo as a JPEG or PNG of upload size. */
  pickPhoto(): Promise<PhotoChoice>;
}
