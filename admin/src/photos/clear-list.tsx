import { Button } from '@mui/material';
import { useState } from 'react';
import { Question } from '../parts/question';
import { useBatchWords } from './batch-words';

export function ClearList({ unsaved, onClear }: { unsaved: number; onClear: () => void }) {
  const words = useBatchWords();
  const [asking, setAsking] = useState(false);
  return (
    <div>
      <Button onClick={unsaved > 0 ? () => setAsking(true) : onClear}>{words.clear}</Button>
      {asking && (
        <Question
          title={`${words.clear}?`}
          action={words.clear}
          busy={false}
          onConfirm={onClear}
          onClose={() => setAsking(false)}
        >
          {words.clearNote(unsaved)}
        </Question>
      )}
    </div>
  );
}
