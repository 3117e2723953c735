import Add from '@mui/icons-material/Add';
import { Alert, Button, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useIsUploading } from '../fields/upload-button';
import { Panel } from '../parts/page';
import { useCommonWords } from '../words/common';
import { useClaimWords } from './words';

interface SubRecordsPanelProps<Item> {
  list: 'patents' | 'tests' | 'documents';
  title: string;
  hint: string;
  addCaption: string;
  captionOf: (place: number) => string;
  /** Every field: the form fills an undefined one from whatever record stood in that place when it was opened. */
  blank: { [Field in keyof Item]-?: Item[Field] | null };
  standingOf?: (item: Item) => ReactNode;
  /** An item's fields, whose names start with `path`. */
  children: (path: string, item: Item) => ReactNode;
}

/** A list of records within a system, which staff add and remove. */
export function SubRecordsPanel<Item extends { isSample?: boolean }>(props: SubRecordsPanelProps<Item>) {
  const { list, captionOf } = props;
  const words = useClaimWords();
  const common = useCommonWords();
  const { fields, append, remove } = useFieldArray({ name: list });
  // An upload is addressed to a place in the list, so the list must not shift under it.
  const uploading = useIsUploading();
  const items: Item[] | undefined = useWatch({ name: list });
  return (
    <Panel title={props.title} hint={props.hint}>
      {fields.map(({ id, ...first }, at) => {
        const item = items?.[at] ?? (first as Item);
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
              {props.standingOf?.(item)}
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
