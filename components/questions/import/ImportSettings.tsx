import {
  ANSWER_TYPE_LABELS,
  BLANK_QUESTION,
  type DecimalMark,
  dotted,
  IMPORT_LABELS,
  type ImportOptions,
  type ImportPreview,
  SEVERITY_LABELS,
} from '@tierwalk/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Grid3x3, type Icon, SlidersHorizontal } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { optionsOf, plainOptions } from '@/components/ui/options';
import { Segmented } from '@/components/ui/Segmented';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveAreas } from '@/hooks/useSession';
import { describeAreas, describeLayers } from '../wording';
import { ColumnFields } from './ColumnFields';
import { DefaultFields } from './DefaultFields';

const decimalMarks: Record<DecimalMark, string> = { point: 'Point: 1,234.5', comma: 'Comma: 1.234,5' };

interface SettingProps {
  icon: Icon;
  title: string;
  meta: string;
  children: ReactNode;
}

/** A summary that opens its fields in a sheet. */
function Setting({ children, ...row }: SettingProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <View className="md:flex-1">
      <ListRow {...row} divider={false} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title={row.title}
        onClose={close}
        footer={<Button label="Done" className="flex-1" onPress={close} />}
      >
        {children}
      </Sheet>
    </View>
  );
}

function describeColumns({ columns }: ImportPreview): string {
  const read = columns.flatMap(({ field }) => (field ? IMPORT_LABELS[field] : [])).join(', ');
  const unread = columns
    .filter(({ field, example }) => !field && example)
    .map(({ title }) => title)
    .join(', ');
  return unread ? `${read}. Not imported: ${unread}` : read;
}

interface ImportSettingsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (change: Partial<ImportOptions>) => void;
}

export function ImportSettings({ preview, options, onChange }: ImportSettingsProps): ReactElement {
  const areas = useActiveAreas();
  const defaults = { ...BLANK_QUESTION, areaIds: areas.map(({ id }) => id), ...options.defaults };
  const summary = dotted(
    ANSWER_TYPE_LABELS[defaults.answerType],
    SEVERITY_LABELS[defaults.severity],
    describeLayers(defaults.layers),
    describeAreas(areas, defaults.areaIds),
  );
  return (
    <Card>
      {preview.sheets.length > 1 && (
        <SelectField
          label="Sheet"
          className="md:max-w-dialog"
          hint={`This workbook has ${preview.sheets.length} sheets. Import them one at a time.`}
          options={plainOptions(preview.sheets)}
          value={options.sheet ?? preview.sheet}
          onChange={(sheet) => onChange({ sheet, columns: undefined })}
        />
      )}
      <View className="-my-2 md:flex-row md:gap-8">
        <Setting icon={Grid3x3} title="Columns" meta={describeColumns(preview)}>
          <ColumnFields
            columns={preview.columns}
            chosen={options.columns}
            onChange={(columns) => onChange({ columns })}
          />
        </Setting>
        <Setting icon={SlidersHorizontal} title="Defaults" meta={summary}>
          <DefaultFields
            defaults={defaults}
            onChange={(change) => onChange({ defaults: { ...options.defaults, ...change } })}
          />
        </Setting>
      </View>
      {preview.asksDecimalMark && (
        <Callout tone={options.decimalMark ? 'info' : 'warning'} title="Some numbers can be read in two ways">
          <Segmented
            label="The file’s decimal mark"
            options={optionsOf(decimalMarks)}
            value={options.decimalMark}
            onChange={(decimalMark) => onChange({ decimalMark })}
          />
        </Callout>
      )}
    </Card>
  );
}
