import type { PriceListPreview } from '@doors/domain';
import FileDownload from '@mui/icons-material/FileDownloadOutlined';
import { Button, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router-dom';
import { download } from '../api/download';
import { filteredList, withQuery } from '../api/request';
import { Failure } from '../parts/failure';
import { Page, Panel } from '../parts/page';
import { useLanguage } from '../words/wording';
import { ImportPreview } from './import-preview';
import { usePriceListWords } from './price-list-words';
import { SourcePanel } from './source-panel';
import { UndoButton } from './undo-button';
import { useCount } from './use-change';
import { countOf } from './use-import';

const HIDDEN_MODELS = filteredList('models', { hidden: 'true' });

function Imported({ applied: { changes, changeId }, onUndone }: { applied: PriceListPreview; onUndone: () => void }) {
  const words = usePriceListWords();
  const count = useCount();
  const addedModels = changes.some(({ action, list }) => action === 'add' && list === 'models');
  return (
    <Panel title={words.done}>
      <Typography role="status">
        {words.doneCounts(count(countOf(changes, 'update')), count(countOf(changes, 'add')))}{' '}
        {addedModels && words.nextStep}
      </Typography>
      <Stack direction="row" gap={1} flexWrap="wrap">
        {addedModels && (
          <>
            <Button variant="contained" component={Link} to="/photos">
              {words.addPhotos}
            </Button>
            <Button variant="outlined" component={Link} to={HIDDEN_MODELS}>
              {words.openHidden}
            </Button>
          </>
        )}
        <UndoButton changeId={changeId} onUndone={onUndone} />
      </Stack>
    </Panel>
  );
}

export function PriceListPage() {
  const words = usePriceListWords();
  const language = useLanguage();
  const [cells, setCells] = useState('');
  const [file, setFile] = useState<File | null>(null);
  const [applied, setApplied] = useState<PriceListPreview | null>(null);
  const exporting = useMutation({ mutationFn: () => download(withQuery('priceList', { language })) });
  const finish = (result: PriceListPreview | null) => {
    setApplied(result);
    setFile(null);
    window.scrollTo(0, 0);
  };
  const exportButton = (
    <Button
      variant="outlined"
      startIcon={<FileDownload />}
      loading={exporting.isPending}
      loadingPosition="start"
      onClick={() => exporting.mutate()}
    >
      {words.export}
    </Button>
  );
  return (
    <Page section="priceList" actions={exportButton}>
      <Failure error={exporting.error} />
      {file ? (
        <ImportPreview file={file} onApplied={finish} onClose={() => finish(null)} />
      ) : (
        <>
          {applied && <Imported applied={applied} onUndone={() => setApplied(null)} />}
          <SourcePanel cells={cells} onCells={setCells} onChosen={setFile} />
        </>
      )}
    </Page>
  );
}
