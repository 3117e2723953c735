import { LIST_SCHEMAS, recordName, type ListName } from '@doors/domain';
import ContentCopy from '@mui/icons-material/ContentCopy';
import { Alert, Button } from '@mui/material';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Link, Navigate, useLocation, useParams, useSearchParams } from 'react-router-dom';
import { useSnapshot } from '../api/queries';
import { newRecordId, recordPath, withQuery } from '../api/request';
import { Toggle } from '../fields/text-fields';
import { Waiting } from '../parts/failure';
import { Page, Panel } from '../parts/page';
import { useCommonWords } from '../words/common';
import { DeleteRecord } from './delete-record';
import { RecordForm, type RecordFormProps } from './record-form';

interface RecordEditorProps extends Omit<RecordFormProps, 'schema'> {
  list: ListName;
  newTitle: string;
  /** What a new record starts with. */
  blank: FieldValues;
  canDuplicate?: boolean;
  deleteNote?: string;
}

function Editor({ list, newTitle, blank, canDuplicate, deleteNote, children, ...form }: RecordEditorProps) {
  const words = useCommonWords();
  const { id } = useParams();
  const sourceId = useSearchParams()[0].get('copy') ?? id;
  const source = useSnapshot<FieldValues>(sourceId ? recordPath(list, sourceId) : null);
  const [finished, setFinished] = useState(false);
  // With its id chosen here, a record that is sent twice is still made once.
  const [newId] = useState(newRecordId);
  const finish = () => setFinished(true);

  // Leaving with the form unmounted keeps it from asking about changes to a record that is gone.
  if (finished) return <Navigate to={`/${list}`} />;
  if (sourceId && !source.data) {
    return (
      <Page section={list} title="…">
        <Waiting query={source} />
      </Page>
    );
  }

  const stored = id ? source.data : undefined;
  // The source's pictures would show shoppers the wrong thing, so a copy starts without any.
  const copy = source.data && {
    ...source.data,
    id: newId,
    article: null,
    hidden: true,
    updatedAt: null,
    images: [],
    name: words.copyOf(recordName(source.data)),
  };
  const actions = stored && (
    <>
      {canDuplicate && (
        <Button component={Link} to={withQuery(`/${list}/create`, { copy: id })} startIcon={<ContentCopy />}>
          {words.duplicate}
        </Button>
      )}
      <DeleteRecord list={list} id={stored.id} name={recordName(stored)} note={deleteNote} onDeleted={finish} />
    </>
  );
  return (
    <Page section={list} title={stored ? recordName(stored) : newTitle} actions={actions}>
      {stored?.isSample && <Alert severity="warning">{words.sampleNote}</Alert>}
      {(stored ?? copy)?.hidden && <Alert severity="info">{words.hiddenNote}</Alert>}
      <RecordForm
        {...form}
        schema={LIST_SCHEMAS[list]}
        initial={stored ?? copy ?? { ...blank, id: newId }}
        method={stored ? 'PUT' : 'POST'}
        path={stored ? recordPath(list, stored.id) : list}
        onSaved={finish}
      >
        {children}
        <Panel title={words.visibility}>
          <Toggle name="hidden" label={words.hidden} hint={words.hiddenHint} />
        </Panel>
      </RecordForm>
    </Page>
  );
}

/** The page for a stored record (`/LIST/ID`), a new one (`/LIST/create`) or a copy (`/LIST/create?copy=ID`). */
export function RecordEditor(props: RecordEditorProps) {
  const { pathname, search } = useLocation();
  return <Editor key={pathname + search} {...props} />;
}
