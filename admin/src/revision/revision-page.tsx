import type { StaffOrder } from '@doors/domain';
import { Alert, Button } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useNotify, useWarnWhenUnsavedChanges } from 'react-admin';
import { FormProvider, useForm, useWatch, type FieldValues } from 'react-hook-form';
import { Link, Navigate, useParams } from 'react-router-dom';
import { useSnapshot } from '../api/queries';
import { recordPath, RequestError } from '../api/request';
import { Failure, Waiting } from '../parts/failure';
import { Page, WithAside } from '../parts/page';
import { resolverFor } from '../records/checking';
import { useCommonWords } from '../words/common';
import { DifferencePanel } from './difference-panel';
import { draftOf, draftSchema, priceDraft } from './draft';
import { LinesPanel } from './lines-panel';
import { shopCatalogQuery, type ShopCatalog } from './shop-catalog';
import { AdjustmentsPanel, ShopperPanel } from './terms-panels';
import { useSaveRevision } from './use-save-revision';
import { useRevisionWords } from './words';

function RevisionForm({ opened, catalog, onSaved }: { opened: StaffOrder; catalog: ShopCatalog; onSaved: () => void }) {
  const words = useRevisionWords();
  const common = useCommonWords();
  const notify = useNotify();
  const [order, setOrder] = useState(opened);
  const form = useForm<FieldValues>({ defaultValues: draftOf(opened), resolver: resolverFor(draftSchema) });
  useWarnWhenUnsavedChanges(true, undefined, form.control);
  const [lines, adjustments] = useWatch({ control: form.control, name: ['lines', 'adjustments'] });
  const priced = priceDraft({ lines, adjustments }, order.lines, catalog.index);
  const save = useSaveRevision(order);

  const submit = form.handleSubmit(async (values) => {
    const { emailShopper, ...typed } = draftSchema.parse(values);
    const revising = { terms: { ...typed, lines: priced.lines }, emailShopper, total: priced.total };
    const outcome = await save.mutateAsync(revising).catch(() => null);
    if (outcome?.kind === 'saved') {
      notify(common.saved, { messageArgs: { _: common.saved } });
      return onSaved();
    }
    if (outcome?.kind === 'merged') {
      setOrder(outcome.theirs);
      form.reset(draftOf(outcome.terms, emailShopper), { keepDefaultValues: true });
    }
    // The root error tells the form that it is still unsaved.
    form.setError('root', { type: 'refused' });
  });

  const hasFaults = Object.keys(form.formState.errors).some((name) => name !== 'root');
  const aside = (
    <DifferencePanel order={order} draft={priced}>
      <Failure error={hasFaults || priced.faults.size > 0 ? new RequestError('invalid') : save.error} />
      {save.data && save.data.kind !== 'saved' && <Alert severity="warning">{words.interrupted[save.data.kind]}</Alert>}
      <Button
        variant="contained"
        loading={save.isPending}
        disabled={priced.lines.length === 0 || priced.faults.size > 0}
        onClick={() => void submit()}
      >
        {words.save}
      </Button>
    </DifferencePanel>
  );
  return (
    <FormProvider {...form}>
      <WithAside aside={aside}>
        <LinesPanel
          agreed={order.lines}
          draft={priced}
          catalog={catalog}
          onChange={(changed) => form.setValue('lines', changed, { shouldDirty: true })}
        />
        <AdjustmentsPanel />
        <ShopperPanel order={order} opened={opened} />
      </WithAside>
    </FormProvider>
  );
}

/** Where a manager writes down what was agreed with the shopper. */
export function RevisionPage() {
  const words = useRevisionWords();
  const common = useCommonWords();
  const path = recordPath('orders', useParams().id ?? '');
  const order = useSnapshot<StaffOrder>(path);
  const catalog = useQuery(shopCatalogQuery);
  const [isSaved, setIsSaved] = useState(false);
  if (isSaved) return <Navigate to={`/${path}`} replace />;
  const cancel = (
    <Button component={Link} to={`/${path}`}>
      {common.cancel}
    </Button>
  );
  return (
    <Page section="orders" title={order.data ? words.title(order.data.number) : '…'} actions={cancel}>
      {order.data && catalog.data ? (
        <RevisionForm key={path} opened={order.data} catalog={catalog.data} onSaved={() => setIsSaved(true)} />
      ) : (
        <Waiting query={order.data ? catalog : order} />
      )}
    </Page>
  );
}
