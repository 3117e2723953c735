import { SHEET_CONTENTS, type LayoutCorrection, type SheetReport } from '@doors/domain';
import Check from '@mui/icons-material/Check';
import { Tab, Tabs } from '@mui/material';
import { useState } from 'react';
import { Columns, Panel } from '../parts/page';
import { usePriceListWords } from './price-list-words';
import { SelectBox } from './select-box';
import { SheetGrid } from './sheet-grid';

interface LayoutPanelProps {
  fileName: string;
  sheets: SheetReport[];
  onCorrect: (correction: LayoutCorrection) => void;
}

export function LayoutPanel({ fileName, sheets, onCorrect }: LayoutPanelProps) {
  const words = usePriceListWords();
  const [opened, setOpened] = useState(sheets.find(({ content }) => content !== 'ignore')?.sheet);
  const report = sheets.find(({ sheet }) => sheet === opened) ?? sheets[0];
  if (!report) return null;
  const { sheet, content, headerRow, top } = report;
  const rowChoices = top.map(
    (cells, at) => [at + 1, `${at + 1}. ${cells.filter(Boolean).join(' · ').slice(0, 60)}`] as const,
  );
  return (
    <Panel title={fileName} hint={words.layoutHint}>
      {sheets.length > 1 && (
        <Tabs
          value={sheet}
          onChange={(_, name) => setOpened(name)}
          variant="scrollable"
          aria-label={words.sheets}
          sx={{ borderBottom: 1, borderColor: 'divider' }}
        >
          {sheets.map((one) => (
            <Tab
              key={one.sheet}
              value={one.sheet}
              label={one.sheet}
              icon={one.content === 'ignore' ? undefined : <Check fontSize="small" />}
              iconPosition="start"
              sx={{ minHeight: 48 }}
            />
          ))}
        </Tabs>
      )}
      <Columns min={240}>
        <SelectBox
          label={words.content}
          value={content}
          choices={SHEET_CONTENTS.map((one) => [one, words.contents[one]])}
          onChange={(chosen) => onCorrect({ sheet, content: chosen })}
        />
        <SelectBox
          label={words.headerRow}
          value={headerRow}
          choices={[[0, words.noHeader], ...rowChoices]}
          onChange={(row) => onCorrect({ sheet, headerRow: row, columns: undefined })}
        />
      </Columns>
      <SheetGrid report={report} onColumns={(columns) => onCorrect({ sheet, headerRow, columns })} />
    </Panel>
  );
}
