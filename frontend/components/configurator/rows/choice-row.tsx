import type { DoorChoice } from '@doors/domain';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { ChoiceGroup } from './choice-group';
import { Remark } from './remark';
import { SwatchRow, type RowEntry } from './swatch-row';

export interface ChoiceEntry extends RowEntry {
  /** Follows the row's title while this is chosen, in place of its name. */
  detail?: string;
  /** Shows under the row while this is chosen. */
  warning?: string;
}

interface ChoiceRowProps {
  draft: DoorDraft;
  title: string;
  entries: ChoiceEntry[];
  swatchWidth: number;
  chosenIn: (choice: DoorChoice) => string | null;
  onChoose: (id: string | null) => void;
}

/** A titled row of swatches. It follows the choice itself, so that a tap does not build its entries again. */
export function ChoiceRow({ draft, title, entries, swatchWidth, chosenIn, onChoose }: ChoiceRowProps) {
  const chosenId = useDrafted(draft, ({ choice }) => chosenIn(choice));
  const chosen = entries.find(({ id }) => id === chosenId);
  return (
    <ChoiceGroup title={title} detail={chosen?.detail ?? chosen?.name ?? ''}>
      <SwatchRow label={title} entries={entries} swatchWidth={swatchWidth} chosenId={chosenId} onChoose={onChoose} />
      {chosen?.warning !== undefined && <Remark tone="notice" text={chosen.warning} />}
    </ChoiceGroup>
  );
}
