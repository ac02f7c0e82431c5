import { useState } from 'react';

import { useAdapters } from './useDependencies';

export type ImageSize = 'card' | 'detail';

interface ImageSource {
  /** Null when there is no image or it failed to load. */
  source: string | null;
  onError: () => void;
}

/**
 * Resolves an image address from the API, which is absolute or a path on the server. An uploaded
 * image's path names its detail size.
 */
export function useImageSource(
  url: string | null | undefined,
  size: ImageSize = 'card',
): ImageSource {
  const { apiUrl } = useAdapters().configuration;
  // The URL is stored instead of a flag because list rows are recycled.
  const [failedUrl, setFailedUrl] = useState<string | null>();
  const onError = () => setFailedUrl(url);
  if (!url || url === failedUrl) {
    return { source: null, onError };
  }
  const source = url.startsWith('/')
    ? apiUrl + url.replace(/\/detail\.webp$/, `/${size}.webp`)
    : url;
  return { source, onError };
}
