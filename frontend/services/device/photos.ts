import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

const WRITE_ONLY = true;

/** Asks to add photos to the gallery, never to read them. */
export const mayAddPhotos = async () => (await requestPermissionsAsync(WRITE_ONLY, [])).granted;

/** Saves what `scene` shows. It must hold no live camera, which a capture skips or paints over everything. */
export async function savePhotoOf(scene: View): Promise<'inGallery' | 'downloaded'> {
  const file = await captureRef(scene, { format: 'jpg', quality: 0.92 });
  await Asset.create(file).finally(() => releaseCapture(file));
  return 'inGallery';
}
