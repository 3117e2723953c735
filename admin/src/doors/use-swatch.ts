import type { DoorOption } from '@doors/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { makeArt } from '../api/art';
import { UPLOADING } from '../fields/upload-button';

const swatchOf = async ({ layerUrl, kind }: Partial<DoorOption>) =>
  layerUrl && (await makeArt('swatches', { layerUrl, kind })).url;

/**
 * Keeps an option's swatch in step with its layer and kind, unless staff uploaded their own and do not ask to replace it.
 * Files are named by their content, so a swatch was made from the earlier layer if making it again gives the same URL.
 */
export function useSwatch() {
  const { getValues, setValue } = useFormContext<DoorOption>();
  const earlier = useRef(getValues());
  return useMutation({
    ...UPLOADING,
    scope: { id: 'swatch' },
    async mutationFn({ replaceOwn }: { replaceOwn: boolean }) {
      const option = getValues();
      const isOwn = option.swatchUrl && option.swatchUrl !== (await swatchOf(earlier.current));
      const url = (replaceOwn || !isOwn) && (await swatchOf(option));
      const uploadedMeanwhile = getValues('swatchUrl') !== option.swatchUrl;
      if (url && !uploadedMeanwhile) setValue('swatchUrl', url, { shouldDirty: true });
      earlier.current = option;
    },
  });
}
