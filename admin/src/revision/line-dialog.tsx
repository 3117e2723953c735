import { agreedCatalog, compareNames, type CatalogIndex, type PricedItem, type PricedLine } from '@doors/domain';
import {
  Alert,
  Box,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  useMediaQuery,
} from '@mui/material';
import { useMemo, type KeyboardEvent } from 'react';
import { FormProvider } from 'react-hook-form';
import { FigureBox } from '../fields/figure-box';
import { TextBox } from '../fields/text-fields';
import { enterPressedIn } from '../fields/use-field';
import { Columns } from '../parts/page';
import { useCommonWords } from '../words/common';
import { useFaultText } from '../words/faults';
import { DirectionField } from './direction-field';
import { FinishFields, FittingFields, ModelField } from './door-fields';
import { LinePreview } from './line-preview';
import { RecordPicker, type Choice } from './record-picker';
import type { ShopCatalog } from './shop-catalog';
import { OpeningFields, SizeFields } from './size-fields';
import { useLineForm } from './use-line-form';
import { useRevisionWords } from './words';

/** Today's products, and the agreed one at its agreed price. */
function productChoices(index: CatalogIndex, agreed: PricedItem | undefined): Choice[] {
  const choices = new Map<string, Choice>();
  for (const product of index.products.values()) choices.set(product.id, { ...product, imageUrl: product.images[0] });
  if (agreed?.product) {
    const { id, imageUrl } = agreed.product;
    choices.set(id, { ...agreed, id, imageUrl: imageUrl ?? undefined, price: agreed.unitPrice });
  }
  return [...choices.values()].sort((a, b) => compareNames(a.name, b.name));
}

interface LineDialogProps {
  title: string;
  line: PricedLine;
  /** The line as the order has it now, unless it is new. */
  agreed: PricedLine | undefined;
  catalog: ShopCatalog;
  onDone: (line: PricedLine) => void;
  onClose: () => void;
}

export function LineDialog({ title, line, agreed, catalog, onDone, onClose }: LineDialogProps) {
  const words = useRevisionWords();
  const common = useCommonWords();
  const faultText = useFaultText();
  const isNarrow = useMediaQuery((theme) => theme.breakpoints.down('sm'), { noSsr: true });
  const index = useMemo(() => agreedCatalog(agreed, catalog.index), [agreed, catalog.index]);
  const products = useMemo(() => productChoices(index, agreed), [index, agreed]);
  const { form, wanted, quote, setProduct, changeDoor, submitWith } = useLineForm(line, agreed, catalog.index);
  const { isDirty } = form.formState;
  const door = wanted.designSnapshot && { choice: wanted.designSnapshot, index, onChange: changeDoor };

  const leave = () => (!isDirty || window.confirm(words.discard)) && onClose();
  const finish = submitWith((changed) => {
    onDone(changed);
    onClose();
  });
  const finishOnEnter = (event: KeyboardEvent) => {
    if (enterPressedIn(event) !== 'field') return;
    // The key would otherwise go on to press the button that gets the focus back.
    event.preventDefault();
    void finish();
  };
  const quantity = <FigureBox name="quantity" label={words.door.caption.quantity} kind="count" />;
  return (
    <Dialog
      open
      fullWidth
      fullScreen={isNarrow}
      maxWidth="md"
      onClose={leave}
      slotProps={{ paper: { sx: isNarrow ? { borderRadius: 0 } : {} } }}
    >
      <DialogTitle fontWeight={700}>{title}</DialogTitle>
      <DialogContent dividers onKeyDown={finishOnEnter}>
        <Stack direction={{ md: 'row' }} gap={3} alignItems={{ md: 'flex-start' }}>
          <Box width={{ md: 250 }} flexShrink={0} position={{ md: 'sticky' }} top={0}>
            {quote.ok ? <LinePreview item={quote.item} /> : <Alert severity="error">{faultText(quote.fault)}</Alert>}
          </Box>
          <Stack gap={2.5} flex={1} minWidth={0} pt={1}>
            <FormProvider {...form}>
              {door ? (
                <>
                  <Columns min={240}>
                    <TextBox name="designSnapshot.room" label={words.door.caption.room} />
                    {quantity}
                  </Columns>
                  <ModelField {...door} />
                  <FinishFields {...door} />
                  <OpeningFields {...door} gaps={catalog.settings} />
                  <SizeFields {...door} />
                  <DirectionField {...door} />
                  <FittingFields {...door} />
                </>
              ) : (
                <>
                  <RecordPicker
                    label={words.product}
                    choices={products}
                    chosenId={wanted.productId}
                    onChoose={setProduct}
                  />
                  {quantity}
                </>
              )}
            </FormProvider>
          </Stack>
        </Stack>
      </DialogContent>
      <DialogActions disableSpacing sx={{ pt: 2 }}>
        <Button onClick={leave}>{common.cancel}</Button>
        <Button variant="contained" disabled={!quote.ok} onClick={finish} sx={{ px: 4 }}>
          {words.done}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
