import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router-dom';
import { useRead } from '../api/queries';
import { asRequestError, recordPath } from '../api/request';
import { Waiting } from '../parts/failure';
import { Page } from '../parts/page';
import { DeleteRecord } from '../records/delete-record';

interface ReceivedPageProps<Received> {
  list: 'orders' | 'feedback';
  titleOf: (record: Received) => string;
  actionsOf: (record: Received) => ReactNode;
  deleteNote?: string;
  children: (record: Received) => ReactNode;
}

/** The page of one thing that a shopper sent. */
export function ReceivedPage<Received>({
  list,
  titleOf,
  actionsOf,
  deleteNote,
  children,
}: ReceivedPageProps<Received>) {
  const { id = '' } = useParams();
  const navigate = useNavigate();
  const client = useQueryClient();
  const query = useRead<Received>(recordPath(list, id));
  // A colleague may have erased it since it was read.
  const record = asRequestError(query.error).code === 'not_found' ? undefined : query.data;
  const title = record ? titleOf(record) : '…';

  /** Whatever the page has kept of it goes too, or Back would show it again. */
  function forget() {
    client.removeQueries({ predicate: ({ state }) => JSON.stringify(state.data ?? null).includes(id) });
    void navigate(`/${list}`, { replace: true });
  }
  const actions = record && (
    <>
      {actionsOf(record)}
      <DeleteRecord list={list} id={id} name={title} note={deleteNote} onDeleted={forget} />
    </>
  );
  return (
    <Page section={list} title={title} actions={actions}>
      {record ? children(record) : <Waiting query={query} />}
    </Page>
  );
}
