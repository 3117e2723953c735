import { changeText, compareLines, itemTitle, lineWarnings, MAX_LINES, type PricedLine } from '@doors/domain';
import Add from '@mui/icons-material/Add';
import DeleteOutline from '@mui/icons-material/DeleteOutline';
import EditOutlined from '@mui/icons-material/EditOutlined';
import Undo from '@mui/icons-material/Undo';
import { Alert, Button, Divider, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { Notes, OrderLine } from '../inbox/order-line';
import { Panel } from '../parts/page';
import { useCommonWords } from '../words/common';
import { useFaultText } from '../words/faults';
import { useLanguage } from '../words/wording';
import type { PricedDraft } from './draft';
import { LineDialog } from './line-dialog';
import { newDoorLine, newProductLine } from './new-lines';
import type { ShopCatalog } from './shop-catalog';
import { useRevisionWords } from './words';

interface LinesPanelProps {
  agreed: PricedLine[];
  draft: PricedDraft;
  catalog: ShopCatalog;
  onChange: (lines: PricedLine[]) => void;
}

export function LinesPanel({ agreed, draft: { lines, faults }, catalog, onChange }: LinesPanelProps) {
  const words = useRevisionWords();
  const common = useCommonWords();
  const faultText = useFaultText();
  const language = useLanguage();
  const [editing, setEditing] = useState<{ line: PricedLine; title: string }>();
  const edit = (line: PricedLine | undefined, title: string) => setEditing(line && { line, title });
  const put = (line: PricedLine) => onChange([...new Map([...lines, line].map((one) => [one.id, one])).values()]);
  const isFull = lines.length >= MAX_LINES;

  const rows = compareLines(agreed, lines, language).map(({ line, state, changes }, at) => {
    if (state === 'removed') {
      return (
        <Stack key={line.id} direction="row" gap={2} alignItems="center" justifyContent="space-between">
          <Typography color="text.secondary">
            {words.change.removed}: <s>{itemTitle(line)}</s>
          </Typography>
          <Button startIcon={<Undo />} disabled={isFull} onClick={() => put(line)} sx={{ flexShrink: 0 }}>
            {words.restore}
          </Button>
        </Stack>
      );
    }
    const fault = faults.get(line.id);
    const notes = state === 'added' ? [words.change.added] : changes.map((change) => changeText(change, language));
    return (
      <OrderLine key={line.id} line={line} place={at + 1} warnings={lineWarnings(line, catalog.settings, language)}>
        <Notes severity="info" notes={notes} />
        {fault && <Alert severity="error">{faultText(fault)}</Alert>}
        <Stack direction="row" gap={1} flexWrap="wrap">
          <Button variant="outlined" startIcon={<EditOutlined />} onClick={() => edit(line, itemTitle(line))}>
            {words.edit}
          </Button>
          <Button
            color="error"
            startIcon={<DeleteOutline />}
            onClick={() => onChange(lines.filter(({ id }) => id !== line.id))}
          >
            {common.remove}
          </Button>
        </Stack>
      </OrderLine>
    );
  });

  const adders = [
    { caption: words.addDoor, offered: catalog.index.models, make: () => newDoorLine(lines, catalog.index) },
    { caption: words.addProduct, offered: catalog.index.products, make: () => newProductLine(catalog.index) },
  ];
  return (
    <Panel title={words.lines} hint={words.linesHint}>
      <Stack gap={2} divider={<Divider />}>
        {rows}
        <Stack direction="row" gap={1} flexWrap="wrap">
          {adders.map(({ caption, offered, make }) => (
            <Button
              key={caption}
              variant="outlined"
              startIcon={<Add />}
              disabled={isFull || offered.size === 0}
              onClick={() => edit(make(), caption)}
            >
              {caption}
            </Button>
          ))}
        </Stack>
      </Stack>
      {lines.length === 0 && <Alert severity="error">{words.noLines}</Alert>}
      {editing && (
        <LineDialog
          {...editing}
          agreed={agreed.find(({ id }) => id === editing.line.id)}
          catalog={catalog}
          onDone={put}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Panel>
  );
}
