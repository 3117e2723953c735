import { UPLOAD_LIMITS } from '@doors/domain';
import TableView from '@mui/icons-material/TableViewOutlined';
import { Button, Stack, TextField, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { RequestError } from '../api/request';
import { ChooseFiles } from '../fields/choose-files';
import { Failure } from '../parts/failure';
import { Panel } from '../parts/page';
import { usePriceListWords } from './price-list-words';

interface SourcePanelProps {
  cells: string;
  onCells: (text: string) => void;
  onChosen: (file: File) => void;
}

export function SourcePanel({ cells, onCells, onChosen }: SourcePanelProps) {
  const words = usePriceListWords();
  const reading = useMutation({
    // The file is sent again with each correction, and a browser will not send one that Excel has saved since.
    mutationFn: async (file: File) => {
      if (file.size > UPLOAD_LIMITS.bytes) throw new RequestError('too_large');
      return new File([await file.arrayBuffer()], file.name);
    },
    onSuccess: (copy) => onChosen(copy),
  });
  const take = ([file]: FileList | File[]) => file && reading.mutate(file);
  return (
    <Panel title={words.import} hint={words.importHint}>
      <Stack
        gap={1.5}
        p={4}
        alignItems="center"
        sx={{ border: '2px dashed', borderColor: 'divider', borderRadius: '16px' }}
        onDragOver={(event) => event.preventDefault()}
        onDrop={(event) => {
          event.preventDefault();
          take(event.dataTransfer.files);
        }}
      >
        <TableView color="primary" fontSize="large" />
        <Typography color="text.secondary">{words.drop}</Typography>
        <ChooseFiles variant="contained" accept=".xlsx,.xlsm,.xls,.csv,.tsv,.txt" onChosen={take}>
          {words.choose}
        </ChooseFiles>
      </Stack>
      <Failure error={reading.error} />
      <TextField
        multiline
        minRows={3}
        maxRows={10}
        label={words.paste}
        helperText={words.pasteHint}
        value={cells}
        onChange={({ target }) => onCells(target.value)}
      />
      <Button
        variant="outlined"
        disabled={!cells.trim()}
        onClick={() => reading.mutate(new File([cells], words.pasted))}
        sx={{ alignSelf: 'flex-start' }}
      >
        {words.readPasted}
      </Button>
    </Panel>
  );
}
