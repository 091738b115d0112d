import { IMPORT_LABELS, type ImportColumn, type ImportField } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { FormError } from '@/components/ui/FormError';
import { optionsOf } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';

type Match = (ImportField | null)[];

interface ColumnFieldsProps {
  columns: ImportColumn[];
  /** The admin's own match, once there is one. */
  chosen: Match | undefined;
  onChange: (match: Match) => void;
}

const options = optionsOf({ '': 'Not imported', ...IMPORT_LABELS });

export function ColumnFields({ columns, chosen, onChange }: ColumnFieldsProps): ReactElement {
  const match = chosen ?? columns.map(({ field }) => field);
  // A field has one column, so choosing it here frees the column that had it.
  const choose = (column: number, next: ImportField | null): void =>
    onChange(match.map((field, place) => (place === column ? next : field === next ? null : field)));
  return (
    <>
      <FormError
        message={match.includes('text') ? undefined : 'Choose the column that holds the question.'}
      />
      {columns.map(({ title, example }, column) =>
        example || match[column] ? (
          <SelectField
            key={column}
            label={title}
            hint={example ? `Such as “${example}”` : 'Empty'}
            options={options}
            value={match[column] ?? ''}
            onChange={(field) => choose(column, field || null)}
          />
        ) : null,
      )}
    </>
  );
}
