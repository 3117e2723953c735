import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { BitmapProps } from '@/components/ui/bitmap';
import { useBusy } from '@/hooks/use-busy';
import type { Lens } from '@/services/device/camera';
import { mayAddPhotos, savePhotoOf } from '@/services/device/photos';
import { logger } from '@/services/logger';
import { toast } from '@/stores/toast';

type Still = Pick<BitmapProps, 'uri' | 'onLoad' | 'onError'>;

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** A live camera cannot be captured, so a photo is made by laying a `still` under the door and saving the scene. */
export function usePhoto(lens: RefObject<Lens | null>, scene: RefObject<View | null>, openSettings: () => void) {
  const { t } = useTranslation();
  const [still, setStill] = useState<Still | null>(null);
  const [busy, run] = useBusy();

  async function makePhoto() {
    // The still comes first: the room must be caught at the press, not after the system's question.
    const uri = await lens.current?.takeStill();
    if (!uri) return;
    await new Promise<void>((onLoad, onError) => setStill({ uri, onLoad: () => onLoad(), onError }));
    if (!(await mayAddPhotos())) {
      const action = { label: t('tryOn.openSettings'), onPress: openSettings };
      return toast({ text: t('tryOn.galleryDenied'), tone: 'bad', action });
    }
    await nextFrame();
    if (scene.current) toast({ text: t(`tryOn.${await savePhotoOf(scene.current)}`), tone: 'good' });
  }

  const shoot = () =>
    run(async () => {
      await makePhoto().catch((cause) => {
        logger.error('Could not save the photo', cause);
        toast({ text: t('tryOn.photoFailed'), tone: 'bad' });
      });
      setStill(null);
    });

  return { still, busy, shoot };
}
