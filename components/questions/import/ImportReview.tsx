import { type BankTally, counted } from '@tierwalk/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DataList } from '@/components/ui/DataList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { failureOf } from '@/components/ui/failure';
import { FormError } from '@/components/ui/FormError';
import { FileSpreadsheet } from '@/components/ui/icons';
import { optionsOf } from '@/components/ui/options';
import { Pills } from '@/components/ui/Pills';
import { QueryPending } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useWidth } from '@/hooks/useWidth';
import { isRefused } from '@/services/apiError';
import type { Upload } from '@/services/uploads';
import { useImportQuestionsMutation } from '@/store/api/imports';
import { ImportRowCard, importColumns, RowTick } from './ImportRow';
import { ImportSettings } from './ImportSettings';
import { type Fate, useImportPlan } from './useImportPlan';

const views: Record<Fate | 'all', string> = {
  all: 'All',
  problem: 'Problems',
  new: 'New',
  changed: 'Changed',
  unchanged: 'Unchanged',
};

interface ImportReviewProps {
  file: Upload;
  onBack: () => void;
  onImported: (tally: BankTally) => void;
}

export function ImportReview({ file, onBack, onImported }: ImportReviewProps): ReactElement {
  const { isDesk } = useWidth();
  const plan = useImportPlan(file);
  const [send, sending] = useImportQuestionsMutation();
  const [chosenView, setView] = useState<Fate | 'all'>('all');
  const { query, rows } = plan;
  const frame = { title: 'Check the import', subtitle: file.name, fallback: '/questions', onBack } as const;

  if (!query.data) {
    return (
      <DetailScreen {...frame}>
        {isRefused(query.error) ? (
          <EmptyState
            icon={FileSpreadsheet}
            tone="danger"
            title="This can’t be imported"
            message={query.error.message}
            action={{ label: 'Choose again', onPress: onBack }}
          />
        ) : (
          <QueryPending query={query} />
        )}
      </DetailScreen>
    );
  }

  const rowsIn = (view: Fate | 'all'): typeof rows =>
    rows.filter(({ fate }) => view === 'all' || fate === view);
  const view = rowsIn(chosenView).length > 0 ? chosenView : 'all';
  const pills = optionsOf(views)
    .map((option) => ({ ...option, count: rowsIn(option.value).length }))
    .filter(({ count }) => count > 0);
  const count = rows.filter(({ included }) => included).length;
  const faulty = rowsIn('problem').length;
  const error = query.error ?? sending.error;
  const save = async (): Promise<void> => {
    const { data } = await send({ file, options: plan.finalOptions });
    if (data) onImported(data);
  };
  const action = {
    label: count > 0 ? `Import ${counted(count, 'question')}` : 'Nothing to import',
    disabled: count === 0 || Boolean(query.error),
    busy: sending.isLoading || query.isFetching,
    onPress: save,
  };
  const leftOut = faulty > 0 && (
    <Text variant="label" tone="danger" className="text-center">
      {counted(faulty, 'row')} with a problem will be left out
    </Text>
  );

  return (
    <DetailScreen
      {...frame}
      scroll={false}
      banner={error ? <FormError message={failureOf(error).message} /> : null}
      // A keyboard would reach the foot only after every row.
      action={isDesk ? action : undefined}
      footer={
        isDesk ? (
          leftOut
        ) : (
          <View className="gap-2 md:flex-row md:items-center md:justify-end md:gap-4">
            {leftOut}
            <Button {...action} />
          </View>
        )
      }
    >
      <DataList
        items={rowsIn(view)}
        keyOf={({ line }) => String(line)}
        header={
          <>
            <ImportSettings preview={query.data} options={plan.options} onChange={plan.change} />
            <Pills label="Rows" options={pills} value={view} onChange={setView} />
          </>
        }
        columns={importColumns(plan)}
        rowLeading={(row) => <RowTick row={row} plan={plan} />}
        renderCard={(row) => <ImportRowCard row={row} plan={plan} />}
      />
    </DetailScreen>
  );
}
