import type { UploadPurpose } from '@doors/domain';
import { FormHelperText } from '@mui/material';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { Ref } from 'react';
import { uploadFile } from '../api/request';
import { useFailureText } from '../words/faults';
import { ChooseFiles, PICTURE_TYPES } from './choose-files';

/** Marks the work that a form waits for before it can be saved. */
export const UPLOADING = { mutationKey: ['upload'] };

export const useIsUploading = () => useIsMutating(UPLOADING) > 0;

interface UploadButtonProps {
  caption: string;
  /** What the file is, for screen readers, where the caption does not say. */
  label?: string;
  variant?: 'outlined' | 'contained';
  purpose: UploadPurpose;
  multiple?: boolean;
  buttonRef?: Ref<HTMLButtonElement>;
  onUploaded: (url: string) => unknown;
}

export function UploadButton({
  caption,
  label,
  variant = 'outlined',
  purpose,
  multiple,
  buttonRef,
  onUploaded,
}: UploadButtonProps) {
  const failureText = useFailureText();
  const upload = useMutation({
    ...UPLOADING,
    // One bad file does not hold back the others.
    mutationFn: async (files: File[]) => {
      const failures: { file: string; error: unknown }[] = [];
      for (const file of files) {
        await uploadFile(file, purpose)
          .then(onUploaded)
          .catch((error: unknown) => failures.push({ file: file.name, error }));
      }
      return failures;
    },
  });
  return (
    <div>
      <ChooseFiles
        ref={buttonRef}
        variant={variant}
        multiple={multiple}
        accept={purpose === 'document' ? `${PICTURE_TYPES},application/pdf` : undefined}
        loading={upload.isPending}
        aria-label={label && `${caption}: ${label}`}
        onChosen={upload.mutate}
      >
        {caption}
      </ChooseFiles>
      {upload.data?.map(({ file, error }, at) => (
        <FormHelperText key={at} error role="alert">
          {file}: {failureText(error)}
        </FormHelperText>
      ))}
    </div>
  );
}
