import DeleteOutline from '@mui/icons-material/DeleteOutline';
import { Button, Typography } from '@mui/material';
import { useState } from 'react';
import { useNotify } from 'react-admin';
import { useWrite } from '../api/queries';
import { asRequestError, recordPath, send, unlessGone, withQuery } from '../api/request';
import { Failure } from '../parts/failure';
import { Question } from '../parts/question';
import { useCommonWords } from '../words/common';

interface DeleteRecordProps {
  list: string;
  id: string;
  name: string;
  /** What deleting means for shoppers. */
  note?: string;
  onDeleted: () => void;
}

/** The first attempt finds out who uses the record. Taking it away from them is confirmed separately. */
export function DeleteRecord({ list, id, name, note, onDeleted }: DeleteRecordProps) {
  const words = useCommonWords();
  const notify = useNotify();
  const [asking, setAsking] = useState(false);
  const removal = useWrite((detach: boolean) =>
    send('DELETE', withQuery(recordPath(list, id), { detach })).catch(unlessGone),
  );
  const { usedBy, neededBy } = asRequestError(removal.error).detail;
  const confirm = () =>
    removal.mutate(Boolean(usedBy), {
      onSuccess: () => {
        notify(words.deleted, { messageArgs: { _: words.deleted } });
        onDeleted();
      },
    });
  const close = () => {
    setAsking(false);
    removal.reset();
  };
  return (
    <>
      <Button color="error" startIcon={<DeleteOutline />} onClick={() => setAsking(true)}>
        {words.delete}
      </Button>
      {asking && (
        <Question
          title={words.deleteTitle(name)}
          action={neededBy?.total ? null : usedBy ? words.detach : words.delete}
          busy={removal.isPending}
          onConfirm={confirm}
          onClose={close}
        >
          <Typography>
            {note} {words.deleteNote}
          </Typography>
          <Failure error={removal.error} />
        </Question>
      )}
    </>
  );
}
