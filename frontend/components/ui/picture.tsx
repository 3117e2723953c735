import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { BitmapProps } from './bitmap';
import { Icon } from './icon';
import { MediaImage } from './media-image';
import { RADIUS, makeStyles } from './tokens';

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.inset },
}));

export const THUMBNAIL = { width: 64, height: 64, borderRadius: RADIUS.m } as const;

export const MissingPicture = () => <Icon name="image-outline" size={26} color="inkFaint" />;

interface PictureProps {
  /** A catalog media URL. */
  url: string | null | undefined;
  /** Leave out when text beside the picture says the same. */
  label?: string;
  fit?: BitmapProps['fit'];
  style: StyleProp<ViewStyle>;
}

/** A swatch or a cover, cropped to fill its frame. For what must show whole, use `Photo`. */
export function Picture({ url, label, fit = 'cover', style }: PictureProps) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View accessible={Boolean(label)} role={label ? 'img' : undefined} aria-label={label} style={[styles.frame, style]}>
      {url ? (
        <MediaImage
          url={url}
          fit={fit}
          blankWhileLoading
          onLoad={() => setFailedUrl(null)}
          onError={() => setFailedUrl(url)}
        />
      ) : null}
      {(!url || url === failedUrl) && <MissingPicture />}
    </View>
  );
}
