import { useEffect } from 'react';
import { mediaUri, onMediaKept } from '@/services/media';

/** A browser shows an image in the frame of the tap only if the page already holds it, undecoded. */
export function useLayersAtHand(urls: string[]): void {
  useEffect(() => {
    const held = new Map<string, HTMLImageElement>();
    const hold = (url: string) => held.set(url, Object.assign(new Image(), { src: mediaUri(url) }));
    const waiting = setTimeout(() => urls.forEach(hold), 300);
    const stop = onMediaKept((url) => held.has(url) && hold(url));
    return () => {
      clearTimeout(waiting);
      stop();
    };
  }, [urls]);
}
