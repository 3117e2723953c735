import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router-dom';
import { useRead } from '../api/queries';
import { recordPath } from '../api/request';
import { Waiting } from '../parts/failure';
import { Page } from '../parts/page';
import { DeleteRecord } from '../records/delete-record';

interface ReceivedPageProps<Received> {
  list: 'orders' | 'feedback';
  titleOf: (record: Received) => string;
  deleteNote?: string;
  children: (record: Received) => ReactNode;
}

/** The page of one thing that a shopper sent. */
export function ReceivedPage<Received>({ list, titleOf, deleteNote, children }: ReceivedPageProps<Received>) {
  const { id = '' } = useParams();
  const navigate = useNavigate();
  const query = useRead<Received>(recordPath(list, id));
  const record = query.data;
  const title = record ? titleOf(record) : '…';
  const erase = (
    <DeleteRecord list={list} id={id} name={title} note={deleteNote} onDeleted={() => navigate(`/${list}`)} />
  );
  return (
    <Page section={list} title={title} actions={record && erase}>
      {record ? children(record) : <Waiting query={query} />}
    </Page>
  );
}
