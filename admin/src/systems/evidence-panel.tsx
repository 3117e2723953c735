import Add from '@mui/icons-material/Add';
import { Alert, Button, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { FileBox } from '../fields/file-fields';
import { useIsUploading } from '../fields/upload-button';
import { Panel } from '../parts/page';
import { useCommonWords } from '../words/common';
import { useClaimWords } from './words';

interface EvidencePanelProps<Item> {
  list: 'patents' | 'tests';
  hint: string;
  addCaption: string;
  captionOf: (place: number) => string;
  blank: Partial<Item>;
  standingOf: (item: Item) => ReactNode;
  /** An item's fields, whose names start with `path`. */
  children: (path: string, item: Item) => ReactNode;
}

/** The frame that patents and tests share: a list of records, each with its standing and its document. */
export function EvidencePanel<Item extends { isSample: boolean }>(props: EvidencePanelProps<Item>) {
  const { list, captionOf } = props;
  const words = useClaimWords();
  const common = useCommonWords();
  const { fields, append, remove } = useFieldArray({ name: list });
  // An upload is addressed to a place in the list, so the list must not shift under it.
  const uploading = useIsUploading();
  const items: Item[] = useWatch({ name: list });
  return (
    <Panel title={words[list]} hint={props.hint}>
      {fields.map(({ id, ...first }, at) => {
        const item = items[at] ?? (first as Item);
        return (
          <Stack
            key={id}
            role="group"
            aria-label={captionOf(at + 1)}
            gap={2}
            pt={1.5}
            borderTop={1}
            borderColor="divider"
          >
            <Stack direction="row" alignItems="center" gap={1} flexWrap="wrap">
              <Typography variant="h3">{captionOf(at + 1)}</Typography>
              {props.standingOf(item)}
              <Button
                color="error"
                aria-label={`${common.remove}: ${captionOf(at + 1)}`}
                disabled={uploading}
                onClick={() => remove(at)}
                sx={{ ml: 'auto' }}
              >
                {common.remove}
              </Button>
            </Stack>
            {item.isSample && (
              <Alert severity="warning" role="note">
                {words.sampleNote}
              </Alert>
            )}
            {props.children(`${list}.${at}`, item)}
            <FileBox
              name={`${list}.${at}.documentUrl`}
              label={words.document}
              hint={words.documentHint}
              purpose="document"
              optional
            />
          </Stack>
        );
      })}
      <div>
        <Button startIcon={<Add />} disabled={fields.length >= 30} onClick={() => append({ ...props.blank })}>
          {props.addCaption}
        </Button>
      </div>
    </Panel>
  );
}
