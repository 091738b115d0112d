import type { BankTally } from '@tierwalk/domain';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useToast } from '@/hooks/useToast';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';
import type { Upload } from '@/services/uploads';
import { describeTally } from '../wording';
import { ChooseSource } from './ChooseSource';
import { ImportReview } from './ImportReview';

export function ImportScreen(): ReactElement {
  const toast = useToast();
  const [pasted, setPasted] = useState('');
  const [file, setFile] = useState<Upload | null>(null);
  const [done, setDone] = useState(false);
  useUnsavedChanges(!done && Boolean(file ?? pasted.trim()));
  // Leaving waits for the render in which nothing is unsaved any more.
  useEffect(() => {
    if (done) router.dismissTo('/questions');
  }, [done]);

  const finish = (tally: BankTally): void => {
    toast.success(describeTally(tally));
    setDone(true);
  };
  return file ? (
    <ImportReview file={file} onBack={() => setFile(null)} onImported={finish} />
  ) : (
    <ChooseSource pasted={pasted} onPaste={setPasted} onChosen={setFile} />
  );
}
