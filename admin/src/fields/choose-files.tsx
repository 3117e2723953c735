import FileUpload from '@mui/icons-material/FileUploadOutlined';
import { Button, type ButtonProps } from '@mui/material';
import { useRef } from 'react';

export const PICTURE_TYPES = 'image/jpeg,image/png,image/webp,image/tiff,image/avif,image/gif';

interface ChooseFilesProps extends ButtonProps {
  accept?: string;
  multiple?: boolean;
  onChosen: (files: File[]) => void;
}

export function ChooseFiles({ accept = PICTURE_TYPES, multiple, onChosen, ...button }: ChooseFilesProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button
        variant="outlined"
        startIcon={<FileUpload />}
        loadingPosition="start"
        {...button}
        onClick={() => input.current?.click()}
      />
      <input
        ref={input}
        hidden
        type="file"
        multiple={multiple}
        accept={accept}
        onChange={(event) => {
          onChosen([...(event.target.files ?? [])]);
          event.target.value = '';
        }}
      />
    </>
  );
}
