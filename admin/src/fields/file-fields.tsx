import type { UploadPurpose } from '@doors/domain';
import ArrowBack from '@mui/icons-material/ArrowBack';
import Close from '@mui/icons-material/Close';
import Description from '@mui/icons-material/DescriptionOutlined';
import ImageOutlined from '@mui/icons-material/ImageOutlined';
import { Box, Button, FormHelperText, IconButton, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Hint, Panel } from '../parts/page';
import { Thumb } from '../parts/pictures';
import { useCommonWords } from '../words/common';
import { UploadButton } from './upload-button';
import { useField, type FieldProps } from './use-field';

interface FileBoxProps extends FieldProps {
  purpose: UploadPurpose;
  optional?: boolean;
  onChanged?: () => unknown;
  /** Further buttons. */
  children?: ReactNode;
}

export function FileBox({ name, label, hint, purpose, optional, onChanged, children }: FileBoxProps) {
  const words = useCommonWords();
  const { value, set, control, fault } = useField<string | null>(name);
  const isDocument = purpose === 'document';

  function change(url: string | null) {
    set(url);
    return onChanged?.();
  }

  return (
    <Stack direction="row" gap={2}>
      <Thumb url={isDocument ? null : value} size={isDocument ? 56 : 88}>
        {isDocument ? <Description color={value ? 'primary' : 'disabled'} /> : <ImageOutlined color="disabled" />}
      </Thumb>
      <Box minWidth={0}>
        <Typography variant="body2" fontWeight={600}>
          {label}
        </Typography>
        {hint && <Hint>{hint}</Hint>}
        <Stack direction="row" gap={1} mt={1} flexWrap="wrap" alignItems="flex-start">
          <UploadButton
            caption={value ? words.replace : words.upload}
            label={label}
            purpose={purpose}
            buttonRef={control.inputRef}
            onUploaded={change}
          />
          {value && isDocument && (
            <Button href={value} target="_blank" rel="noreferrer">
              {words.openDocument}
            </Button>
          )}
          {value && optional && (
            <Button aria-label={`${words.remove}: ${label}`} onClick={() => change(null)}>
              {words.remove}
            </Button>
          )}
          {children}
        </Stack>
        {fault && <FormHelperText error>{fault}</FormHelperText>}
      </Box>
    </Stack>
  );
}

export function GalleryPanel({ hint }: { hint?: string }) {
  const words = useCommonWords();
  const { getValues } = useFormContext<{ images: string[] }>();
  const { value: images, set, control, fault } = useField<string[]>('images');
  return (
    <Panel title={words.pictures} hint={[words.galleryHint, hint].join(' ')}>
      {images.length > 0 && (
        <Stack direction="row" gap={1.5} flexWrap="wrap">
          {images.map((url, at) => (
            <div key={at}>
              <Thumb url={url} size={112} />
              <Stack direction="row" justifyContent="space-between">
                <IconButton
                  aria-label={`${words.moveEarlier}: ${words.picture(at + 1)}`}
                  disabled={at === 0}
                  onClick={() => set(images.toSpliced(at, 1).toSpliced(at - 1, 0, url))}
                >
                  <ArrowBack fontSize="small" />
                </IconButton>
                <IconButton
                  aria-label={`${words.remove}: ${words.picture(at + 1)}`}
                  onClick={() => set(images.toSpliced(at, 1))}
                >
                  <Close fontSize="small" />
                </IconButton>
              </Stack>
            </div>
          ))}
        </Stack>
      )}
      <UploadButton
        multiple
        caption={words.upload}
        label={words.pictures}
        purpose="picture"
        buttonRef={control.inputRef}
        onUploaded={(url) => set([...new Set([...getValues('images'), url])])}
      />
      {fault && <FormHelperText error>{fault}</FormHelperText>}
    </Panel>
  );
}
