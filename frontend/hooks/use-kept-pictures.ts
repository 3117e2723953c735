import { useEffect } from 'react';
import { keepMedia } from '@/services/media';

/** Keeps the pictures of a page that was opened, so that it looks the same offline. */
export function useKeptPictures(urls: string[]): void {
  useEffect(() => keepMedia(urls), [urls]);
}
