import { useEffect, useRef, useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { mediaUri } from '@/services/media';
import { Bitmap, type BitmapProps } from './bitmap';
import { Icon } from './icon';
import { RADIUS, makeStyles } from './tokens';

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.inset },
}));

export const THUMBNAIL = { width: 64, height: 64, borderRadius: RADIUS.m } as const;

/** Stands for a picture that did not load, and asks for another try when the connection returns. */
export function MissingPicture({ onReconnect }: { onReconnect: () => void }) {
  const { offline } = useCatalogStatus();
  const wasOffline = useRef(offline);
  useEffect(() => {
    if (wasOffline.current && !offline) onReconnect();
    wasOffline.current = offline;
  }, [offline, onReconnect]);
  return <Icon name="image-outline" size={26} color="inkFaint" />;
}

interface PictureProps {
  /** A catalog media URL. */
  url: string | null | undefined;
  /** Leave out when text beside the picture says the same. */
  label?: string;
  fit?: BitmapProps['fit'];
  style: StyleProp<ViewStyle>;
}

export function Picture({ url, label, fit = 'cover', style }: PictureProps) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View accessible={Boolean(label)} role={label ? 'img' : undefined} aria-label={label} style={[styles.frame, style]}>
      {url && url !== failedUrl ? (
        <Bitmap uri={mediaUri(url)} fit={fit} blankWhileLoading onError={() => setFailedUrl(url)} />
      ) : (
        <MissingPicture onReconnect={() => setFailedUrl(null)} />
      )}
    </View>
  );
}
