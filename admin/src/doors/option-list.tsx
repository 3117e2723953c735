import { OPTION_KINDS, type DoorOption } from '@doors/domain';
import { DataTable } from 'react-admin';
import { Thumb } from '../parts/pictures';
import { RecordList } from '../records/record-list';
import { RowTitle } from '../records/row-title';
import { useCommonWords } from '../words/common';
import { useFormats, useTerms } from '../words/wording';
import { useOptionWords } from './option-words';

const Column = DataTable.Col<DoorOption>;

export function OptionList() {
  const words = useOptionWords();
  const common = useCommonWords();
  const kindNames = useTerms().optionKind;
  const { price, moment } = useFormats();
  return (
    <RecordList
      section="options"
      addCaption={words.add}
      emptyHint={words.empty}
      filters={[{ name: 'kind', label: words.kind, choices: OPTION_KINDS.map((kind) => [kind, kindNames[kind]]) }]}
    >
      <Column
        source="name"
        label={common.name}
        render={(option) => <RowTitle record={option} title={option.name} picture={<Thumb url={option.swatchUrl} />} />}
      />
      <Column
        source="kind"
        label={words.kind}
        render={(option) => (option.isStainedGlass ? words.stained : kindNames[option.kind])}
      />
      <Column
        source="priceDelta"
        label={words.priceDelta}
        align="right"
        render={(option) => price(option.priceDelta)}
      />
      <Column source="updatedAt" label={common.changed} render={(option) => moment(option.updatedAt)} />
    </RecordList>
  );
}
