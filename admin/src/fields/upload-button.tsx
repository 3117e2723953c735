import type { UploadPurpose } from '@doors/domain';
import FileUpload from '@mui/icons-material/FileUploadOutlined';
import { Button, FormHelperText } from '@mui/material';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useRef, type Ref } from 'react';
import { uploadFile } from '../api/request';
import { useFailureText } from '../words/faults';

/** Marks the work that a form waits for before it can be saved. */
export const UPLOADING = { mutationKey: ['upload'] };

export const useIsUploading = () => useIsMutating(UPLOADING) > 0;

const PICTURE_TYPES = 'image/jpeg,image/png,image/webp,image/tiff,image/avif,image/gif';

interface UploadButtonProps {
  caption: string;
  /** What the file is, for screen readers. */
  label: string;
  purpose: UploadPurpose;
  multiple?: boolean;
  buttonRef?: Ref<HTMLButtonElement>;
  onUploaded: (url: string) => unknown;
}

export function UploadButton({ caption, label, purpose, multiple, buttonRef, onUploaded }: UploadButtonProps) {
  const failureText = useFailureText();
  const input = useRef<HTMLInputElement>(null);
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
      <Button
        ref={buttonRef}
        variant="outlined"
        startIcon={<FileUpload />}
        loading={upload.isPending}
        loadingPosition="start"
        aria-label={`${caption}: ${label}`}
        onClick={() => input.current?.click()}
      >
        {caption}
      </Button>
      <input
        ref={input}
        hidden
        type="file"
        multiple={multiple}
        accept={purpose === 'document' ? `${PICTURE_TYPES},application/pdf` : PICTURE_TYPES}
        onChange={(event) => {
          upload.mutate([...(event.target.files ?? [])]);
          event.target.value = '';
        }}
      />
      {upload.data?.map(({ file, error }, at) => (
        <FormHelperText key={at} error role="alert">
          {file}: {failureText(error)}
        </FormHelperText>
      ))}
    </div>
  );
}
