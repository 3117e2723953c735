import type { z } from '@doors/domain';
import { Alert, Box, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { Form, useEvent, useNotify } from 'react-admin';
import { useFormContext, useFormState, type FieldValues } from 'react-hook-form';
import { asRequestError, RequestError, send } from '../api/request';
import { useIsUploading } from '../fields/upload-button';
import { enterPressedIn } from '../fields/use-field';
import { Failure } from '../parts/failure';
import { FloatingBar } from '../parts/floating-bar';
import { ASIDE_WIDTH, WithAside } from '../parts/page';
import { useCommonWords } from '../words/common';
import { mergeEdits, resolverFor, type MoreFaults } from './checking';
import { useSave, type SaveTarget } from './use-save';

export interface RecordFormProps {
  schema: z.ZodType;
  moreFaults?: MoreFaults;
  aside?: ReactNode;
  children: ReactNode;
}

interface Saving extends SaveTarget {
  onSaved: () => void;
}

interface SaveBarProps extends Omit<Saving, 'method'> {
  error: unknown;
  forgetError: () => void;
}

function SaveBar({ path, initial, onSaved, error, forgetError }: SaveBarProps) {
  const words = useCommonWords();
  const form = useFormContext();
  const { errors, isSubmitting, isSubmitted, isSubmitSuccessful } = useFormState();
  const uploading = useIsUploading();
  const opened = useRef(initial);

  // Only now does the form stop warning about unsaved changes, so only now may the page be left.
  const finish = useEvent(onSaved);
  useEffect(() => {
    if (isSubmitSuccessful) finish();
  }, [isSubmitSuccessful, finish]);

  // Correcting one field can mend another's fault, such as the other end of a range.
  useEffect(() => (isSubmitted ? form.watch(() => void form.trigger()).unsubscribe : undefined), [isSubmitted, form]);

  const catchUp = useMutation({
    mutationFn: (_keepMine: boolean) => send<FieldValues>('GET', path),
    onSuccess: (theirs, keepMine) => {
      const values = keepMine ? mergeEdits(opened.current, form.getValues(), theirs) : theirs;
      form.reset(values, { keepDefaultValues: keepMine });
      opened.current = theirs;
      forgetError();
    },
  });

  const hasFaults = Object.keys(errors).some((name) => name !== 'root');
  const { code, detail } = asRequestError(error);
  const failure = hasFaults ? new RequestError('invalid', detail) : code !== 'invalid' && error;
  return (
    <FloatingBar sx={{ p: 1.5 }}>
      <Stack direction={{ sm: 'row' }} gap={1.5} alignItems={{ sm: 'center' }}>
        <Button type="submit" variant="contained" disabled={isSubmitting || uploading} sx={{ px: 5, flexShrink: 0 }}>
          {words.save}
        </Button>
        <Failure error={failure || catchUp.error}>
          {asRequestError(failure).code === 'edit_conflict' &&
            [true, false].map((keepMine) => (
              <Button
                key={String(keepMine)}
                color="inherit"
                variant="outlined"
                sx={{ mr: 1, mt: 0.5 }}
                onClick={() => catchUp.mutate(keepMine)}
              >
                {keepMine ? words.keepMine : words.takeTheirs}
              </Button>
            ))}
        </Failure>
        {!failure && catchUp.isSuccess && catchUp.variables && <Alert severity="info">{words.merged}</Alert>}
      </Stack>
    </FloatingBar>
  );
}

/** Enter saves from one of the record's own fields, and from nothing else in the form, such as a search box. */
function keepStrayEnter(event: KeyboardEvent) {
  if (enterPressedIn(event) === 'other') event.preventDefault();
}

/** A form that keeps what was typed through every refusal. */
export function RecordForm({ schema, moreFaults, aside, children, method, ...saving }: RecordFormProps & Saving) {
  const words = useCommonWords();
  const notify = useNotify();
  const save = useSave({ method, ...saving });
  const submit = (values: FieldValues) =>
    save.mutateAsync(values).then(
      () => notify(words.saved, { messageArgs: { _: words.saved } }),
      // The root error tells the form that it is still unsaved.
      (error: unknown) => ({ ...asRequestError(error).detail.fields, root: 'refused' }),
    );
  return (
    <Form
      noValidate
      warnWhenUnsavedChanges
      disableInvalidFormNotification
      defaultValues={saving.initial}
      resolver={resolverFor(schema, moreFaults)}
      onSubmit={submit}
    >
      <Stack gap={2} maxWidth={aside ? undefined : 800} onKeyDown={keepStrayEnter}>
        <WithAside aside={aside}>{children}</WithAside>
        <Box position="sticky" bottom={8} zIndex={2} mr={aside ? { lg: `${ASIDE_WIDTH + 16}px` } : 0}>
          <SaveBar {...saving} error={save.error} forgetError={save.reset} />
        </Box>
      </Stack>
    </Form>
  );
}
