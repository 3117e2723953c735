import type { SystemDocument } from '@doors/domain';
import { FileBox } from '../fields/file-fields';
import { TextBox } from '../fields/text-fields';
import { SubRecordsPanel } from './sub-records-panel';
import { useClaimWords, useSystemWords } from './words';

export function DocumentBox({ name, optional }: { name: string; optional?: boolean }) {
  const words = useClaimWords();
  return (
    <FileBox name={name} label={words.document} hint={words.documentHint} purpose="document" optional={optional} />
  );
}

export function DocumentsPanel() {
  const words = useSystemWords();
  return (
    <SubRecordsPanel<SystemDocument>
      list="documents"
      title={words.sheets}
      hint={words.sheetsHint}
      addCaption={words.addSheet}
      captionOf={words.sheet}
      blank={{ title: null, url: null, isSample: false }}
    >
      {(path) => (
        <>
          <TextBox name={`${path}.title`} label={words.sheetTitle} />
          <DocumentBox name={`${path}.url`} />
        </>
      )}
    </SubRecordsPanel>
  );
}
