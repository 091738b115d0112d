import { IMPORT_TOO_LARGE, LIMITS } from '@tierwalk/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormError } from '@/components/ui/FormError';
import { ArrowRight, FileSpreadsheet, Info } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { pickUpload, textUpload, type Upload } from '@/services/uploads';

// Windows and some Android apps label a CSV file with Excel's old type.
const FILE_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'text/csv',
  'text/*',
];

const IMPORT_LIMITS = `${LIMITS.importBytes / 2 ** 20} MB and ${LIMITS.importRows.toLocaleString('en')} rows`;

interface ChooseSourceProps {
  pasted: string;
  onPaste: (text: string) => void;
  onChosen: (file: Upload | null) => void;
}

export function ChooseSource({ pasted, onPaste, onChosen }: ChooseSourceProps): ReactElement {
  const [error, setError] = useState<string>();
  const choose = async (obtain: () => Upload | Promise<Upload | null>): Promise<void> => {
    try {
      const file = await obtain();
      if (file && file.size > LIMITS.importBytes) setError(IMPORT_TOO_LARGE);
      else onChosen(file);
    } catch {
      setError('The file could not be opened. Check that it is on this device and that there is free space.');
    }
  };

  return (
    <DetailScreen
      close
      narrow
      title="Import questions"
      fallback="/questions"
      banner={error && <FormError message={error} />}
    >
      <Card title="From a spreadsheet">
        <Text>
          Use the checklist that you already have, as it is: Excel (.xlsx) or CSV, up to {IMPORT_LIMITS}. You
          see every question before anything is saved.
        </Text>
        <Button
          icon={FileSpreadsheet}
          label="Choose a file"
          className="md:self-start"
          onPress={() => choose(() => pickUpload(FILE_TYPES))}
        />
      </Card>
      <Card title="Or paste them">
        <TextField
          multiline
          lines={6}
          label="Questions"
          hint="One on each line, or cells copied from a spreadsheet."
          value={pasted}
          onChangeText={onPaste}
        />
        <Button
          variant="secondary"
          label="Preview"
          iconAfter={ArrowRight}
          className="md:self-start"
          disabled={!pasted.trim()}
          onPress={() => choose(() => textUpload('Pasted text.txt', pasted))}
        />
      </Card>
      <Callout
        icon={Info}
        title="Only the question’s text is needed"
        message="Columns such as Category, Expected answer, Min, Max, Severity, Layers and Areas are read too. Importing a file again updates its questions, and adds none twice."
      />
    </DetailScreen>
  );
}
