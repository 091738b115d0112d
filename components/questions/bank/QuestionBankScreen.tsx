import { counted, isId, LAYERS, type Question } from '@tierwalk/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { DataList } from '@/components/ui/DataList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListChecks, SearchX } from '@/components/ui/icons';
import { toggled } from '@/components/ui/options';
import { PageHeader } from '@/components/ui/PageHeader';
import { usePagedList } from '@/hooks/usePagedList';
import { usePlantTime } from '@/hooks/usePlantTime';
import { anyText, useRouteFilters } from '@/hooks/useRouteFilters';
import { useActiveAreas } from '@/hooks/useSession';
import { useQuestionBankInfiniteQuery } from '@/store/api/questions';
import { TickCard } from '../TickCard';
import { BankActions } from './BankActions';
import { BankFilters } from './BankFilters';
import { EmptyBank } from './EmptyBank';
import { questionColumns, QuestionSummary } from './QuestionRow';
import { SelectionBar } from './SelectionBar';

const open = ({ id }: Question): void => router.push(`/questions/${id}`);

export function QuestionBankScreen(): ReactElement {
  const plant = { areas: useActiveAreas(), today: usePlantTime().today };
  const route = useRouteFilters({ layer: LAYERS, area: isId, active: ['false'], q: anyText });
  const filters = { ...route.filters, active: route.filters.active && false };
  const query = useQuestionBankInfiniteQuery(filters);
  const list = usePagedList(query);
  const [selected, setSelected] = useState<string[]>([]);

  const total = query.currentData?.pages[0]?.total;
  const isFiltered = Object.keys(route.filters).length > 0;
  const isEmpty = total === 0 && !isFiltered;
  const tick = ({ id, text }: Question): ReactElement => (
    <Checkbox
      hideLabel
      label={`Select: ${text}`}
      value={selected.includes(id)}
      onChange={() => setSelected(toggled(selected, id))}
    />
  );

  return (
    // The bar shows at the foot, but Tab reaches it before the list, which may be thousands of rows long.
    <View className="flex-1 flex-col-reverse">
      {selected.length > 0 && <SelectionBar {...{ selected, filters, total }} onChange={setSelected} />}
      <DataList
        {...list}
        keyOf={({ id }) => id}
        header={
          <>
            <PageHeader
              icon={ListChecks}
              title="Question bank"
              subtitle={total ? `${counted(total, 'question')}${isFiltered ? ' found' : ''}` : undefined}
              actions={!isEmpty && <BankActions filters={filters} />}
            />
            {!isEmpty && <BankFilters filters={filters} onChange={route.setFilters} />}
          </>
        }
        columns={questionColumns(plant)}
        rowLeading={tick}
        onPressRow={open}
        renderCard={(question) => (
          <TickCard tick={tick(question)} onPress={() => open(question)}>
            <QuestionSummary question={question} {...plant} />
          </TickCard>
        )}
        empty={
          isEmpty ? (
            <EmptyBank />
          ) : (
            <EmptyState
              icon={SearchX}
              title="No questions match"
              message="Try other words, another layer or another area."
              action={{ label: 'Clear filters', onPress: route.clearFilters }}
            />
          )
        }
      />
    </View>
  );
}
