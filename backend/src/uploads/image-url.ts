const IMAGE_URL_PATTERN = /^\/uploads\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/** The URL is relative, so stored documents survive a change of the server's address. */
export function getImageUrl(id: string): string {
  return `/uploads/${id}`;
}

/** Returns the upload id in `url`, or undefined if `url` is not the URL of an upload. */
export function parseImageUrl(url: string): string | undefined {
  return IMAGE_URL_PATTERN.exec(url)?.[1];
}
