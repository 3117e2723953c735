import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { DOOR_SHADOW, FLOOR_SHARE, HEADROOM_SHARE, Room } from '@/components/door/room';
import type { Place } from './bitmap';
import { MediaImage } from './media-image';
import { MissingPicture } from './picture';
import { makeStyles } from './tokens';

/** A photo of a door that is narrower than this holds the door and little else. */
const BARE_DOOR_ASPECT = 0.55;

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden' },
  // Shop photos are taken on white, so this continues them in either theme.
  mat: { backgroundColor: 'white' },
  shadow: { position: 'absolute', boxShadow: DOOR_SHADOW },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
}));

export interface PhotoProps {
  url: string | null | undefined;
  width: number;
  height: number;
  /** Leave out when text beside the photo says the same. */
  label?: string;
  /** A door that is cropped to its casing then stands in the room, as drawn doors do. */
  ofDoor?: boolean;
  /** Shows while the photo cannot be loaded. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function onFloor(aspect: number, roomWidth: number, roomHeight: number): Place {
  const floor = roomHeight - Math.round(roomHeight * FLOOR_SHARE);
  const height = Math.min(floor - roomHeight * HEADROOM_SHARE, roomWidth / aspect);
  return { left: (roomWidth - height * aspect) / 2, top: floor - height, width: height * aspect, height };
}

/** A photo of any shape, shown whole. */
export function Photo({ url, width, height, label, ofDoor, fallback, style }: PhotoProps) {
  const styles = useStyles();
  /** With a null aspect if it failed. */
  const [loaded, setLoaded] = useState<{ url: string; aspect: number | null }>();
  const aspect = !url ? null : loaded?.url === url ? loaded.aspect : undefined;
  const standing = ofDoor && aspect && aspect < BARE_DOOR_ASPECT ? onFloor(aspect, width, height) : undefined;
  const leavesGap = aspect ? !standing && Math.abs(height * aspect - width) > 1 : false;

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, leavesGap && styles.mat, { width, height }, style]}
    >
      {standing && <Room height={height} />}
      {standing && <View style={[styles.shadow, standing]} />}
      {url ? (
        <MediaImage
          url={url}
          fit="contain"
          place={standing}
          blankWhileLoading
          // Android decodes again when the place changes, and its rounding must not move the place in turn.
          onAspect={(own) => setLoaded({ url, aspect: aspect ?? own })}
          onError={() => setLoaded({ url, aspect: null })}
        />
      ) : null}
      {!aspect && <View style={styles.cover}>{aspect === null && (fallback ?? <MissingPicture />)}</View>}
    </View>
  );
}
