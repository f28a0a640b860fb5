import { createContext } from 'react';

/** Maps a server-relative image URL to a downloaded file; undefined loads it from the server. */
export const ImageSourceContext = createContext<(url: string) => string | undefined>(
  () => undefined,
);
