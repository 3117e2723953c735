import {
  customSizeFaults,
  OPENING_SIDES,
  readOpeningSide,
  repriceLine,
  wantedLineOf,
  wantedLineSchema,
  type CatalogIndex,
  type DoorChoice,
  type PricedLine,
  type WantedLine,
} from '@doors/domain';
import { useEffect } from 'react';
import { useForm, useFormContext, useWatch, type FieldValues } from 'react-hook-form';
import { resolverFor, type MoreFaults } from '../records/checking';
import type { Draft } from './draft';

const UNMEASURED = { widthMm: null, heightMm: null, wallMm: null };

const figureFaults: MoreFaults = ({ designSnapshot: door }) => {
  if (!door) return {};
  const faults = [
    ...OPENING_SIDES.map((side) => [`opening.${side}`, readOpeningSide(side, String(door.opening[side] ?? '')).fault]),
    ...Object.entries(door.isCustomSize ? customSizeFaults(door) : {}),
  ];
  return Object.fromEntries(faults.flatMap(([path, fault]) => (fault ? [[`designSnapshot.${path}`, fault]] : [])));
};

/** One line while it is being changed, with its price at each step. */
export function useLineForm(line: PricedLine, agreed: PricedLine | undefined, index: CatalogIndex) {
  const choice = line.door?.choice;
  const form = useForm<FieldValues>({
    mode: 'onTouched',
    defaultValues: {
      ...wantedLineOf(line),
      designSnapshot: choice ? { ...choice, opening: choice.opening ?? UNMEASURED } : null,
    },
    resolver: resolverFor(wantedLineSchema, figureFaults),
  });
  const { isDirty } = form.formState;
  const { setValue: setInDraft } = useFormContext<Draft>();
  useEffect(() => {
    setInDraft('hasOpenEdits', isDirty, { shouldDirty: true });
    return () => setInDraft('hasOpenEdits', false, { shouldDirty: true });
  }, [isDirty, setInDraft]);

  const wanted = useWatch({ control: form.control }) as WantedLine;
  const door = wanted.designSnapshot;
  // A custom size that is half typed has the price of any other, so the picture and the price stay meanwhile.
  const isHalfTyped = door?.isCustomSize && Object.keys(customSizeFaults(door)).length > 0;
  const shown = isHalfTyped ? { ...wanted, designSnapshot: { ...door, widthMm: 800, heightMm: 2000 } } : wanted;

  const set = (name: string, value: unknown) => form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  return {
    form,
    wanted,
    quote: repriceLine(shown, agreed, index),
    setProduct: (id: string | null) => set('productId', id),
    changeDoor: (change: Partial<DoorChoice>) =>
      Object.entries(change).forEach(([field, value]) => set(`designSnapshot.${field}`, value)),
    submitWith: (onDone: (line: PricedLine) => void) =>
      form.handleSubmit((values) => {
        const checked = wantedLineSchema.parse(values);
        const quote = repriceLine(checked, agreed, index);
        if (quote.ok) onDone({ ...quote.item, id: line.id, quantity: checked.quantity });
      }),
  };
}
