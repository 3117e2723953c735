import { useEffect, useMemo, useState } from 'react';
import { dropBrokenMedia, mediaUri } from '@/services/media';
import { useCatalogStore } from '@/stores/catalog';
import { Bitmap, type BitmapProps } from './bitmap';

const RETRY_STEP_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

type MediaImageProps = Omit<BitmapProps, 'uri'> & { url: string };

/** Mounted anew for each try, since a kept file may have come or gone meanwhile. */
function Attempt({ url, onError, ...bitmap }: MediaImageProps) {
  const uri = useMemo(() => mediaUri(url), [url]);
  const fail = () => {
    dropBrokenMedia(url, uri);
    onError?.();
  };
  return <Bitmap uri={uri} onError={fail} {...bitmap} />;
}

/** A catalog picture. After a failure it tries again, ever less often, and at once when the server answers. */
export function MediaImage({ url, onLoad, onError, ...bitmap }: MediaImageProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [failures, setFailures] = useState(0);

  useEffect(() => {
    if (failedUrl === null) return;
    const retry = () => setFailedUrl(null);
    const timer = setTimeout(retry, Math.min((failures - 1) * RETRY_STEP_MS, LONGEST_WAIT_MS));
    const unsubscribe = useCatalogStore.subscribe((now, before) => now.refreshedAt !== before.refreshedAt && retry());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [failedUrl, failures]);

  const succeed = () => {
    setFailures(0);
    onLoad?.();
  };
  const fail = () => {
    setFailedUrl(url);
    setFailures(failures + 1);
    onError?.();
  };
  return url === failedUrl ? null : <Attempt url={url} onLoad={succeed} onError={fail} {...bitmap} />;
}
