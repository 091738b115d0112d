import {
  type ImportOptions,
  type ImportPreview,
  type ImportRow,
  withExpectedFlipped,
} from '@tierwalk/domain';
import { useState } from 'react';
import { toggled } from '@/components/ui/options';
import type { Query } from '@/components/ui/QueryView';
import type { Upload } from '@/services/uploads';
import { useImportPreviewQuery } from '@/store/api/imports';

export type Fate = 'problem' | 'new' | 'changed' | 'unchanged';

export interface PlannedRow extends ImportRow {
  fate: Fate;
  /** Importing it would add to the bank, or change it. */
  importable: boolean;
  included: boolean;
}

export interface ImportPlan {
  query: Query<ImportPreview>;
  rows: PlannedRow[];
  options: ImportOptions;
  /** The options, with the rows that are flipped and left out. */
  finalOptions: ImportOptions;
  change: (change: Partial<ImportOptions>) => void;
  toggleFlip: (line: number) => void;
  toggleSkip: (line: number) => void;
}

function flipped(row: ImportRow): ImportRow {
  const { changes } = row;
  return {
    ...row,
    question: withExpectedFlipped(row.question),
    changes: !changes || changes.includes('answerType') ? changes : toggled(changes, 'expected'),
  };
}

function fateOf({ problems, changes }: ImportRow): Fate {
  if (problems.length > 0) return 'problem';
  if (!changes) return 'new';
  return changes.length > 0 ? 'changed' : 'unchanged';
}

/** The server reads the file again when an option changes. Flips and ticks show at once, and are sent with the import. */
export function useImportPlan(file: Upload): ImportPlan {
  const [options, setOptions] = useState<ImportOptions>({ defaults: {} });
  const [flip, setFlip] = useState<number[]>([]);
  const [skip, setSkip] = useState<number[]>([]);
  const query = useImportPreviewQuery({ file, options }, { refetchOnFocus: false });

  const rows = (query.data?.rows ?? []).map((read) => {
    const row = flip.includes(read.line) ? flipped(read) : read;
    const fate = fateOf(row);
    const importable = fate === 'new' || fate === 'changed';
    return { ...row, fate, importable, included: importable && !skip.includes(row.line) };
  });

  return {
    query,
    rows,
    options,
    finalOptions: {
      ...options,
      flip,
      skip: rows.filter(({ included }) => !included).map(({ line }) => line),
    },
    change: (change) => {
      setOptions({ ...options, ...change });
      if (!change.sheet) return;
      setFlip([]);
      setSkip([]);
    },
    toggleFlip: (line) => setFlip(toggled(flip, line)),
    toggleSkip: (line) => setSkip(toggled(skip, line)),
  };
}
