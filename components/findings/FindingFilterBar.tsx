import {
  CAUSE_LABELS,
  type Finding,
  FINDING_STATUS_LABELS,
  type PlantDate,
  SEVERITY_LABELS,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FilterButton } from '@/components/filters/FilterButton';
import {
  type FilterChoice,
  type FilterSign,
  type FilterValues,
  layerChoice,
  signsOf,
} from '@/components/filters/filters';
import { FilterSigns } from '@/components/filters/FilterSigns';
import { DateField } from '@/components/ui/DateField';
import { formatDay, formatRange } from '@/components/ui/dates';
import { namedOptions, optionsOf, personOptions, plainOptions } from '@/components/ui/options';
import { SearchField } from '@/components/ui/SearchField';
import { SwitchField } from '@/components/ui/SwitchField';
import { usePeople } from '@/hooks/usePeople';
import { usePlantTime } from '@/hooks/usePlantTime';
import { usePlant, useUser } from '@/hooks/useSession';
import { useFindingCategoriesQuery } from '@/store/api/findings';
import { FindingPills, pillOf } from './FindingPills';
import type { FindingFiltering } from './useFindingFilters';

function useChoices(): FilterChoice[] {
  const { areas } = usePlant();
  const { people } = usePeople();
  const { data: categories = [] } = useFindingCategoriesQuery();
  return [
    {
      name: 'status',
      label: 'Status',
      options: optionsOf({ unclosed: 'Not closed', ...FINDING_STATUS_LABELS }),
    },
    { name: 'severity', label: 'Severity', options: optionsOf(SEVERITY_LABELS) },
    { name: 'owner', label: 'Owner', options: personOptions(people) },
    { name: 'area', label: 'Area', options: namedOptions(areas) },
    layerChoice,
    { name: 'cause', label: 'Cause', options: optionsOf(CAUSE_LABELS) },
    { name: 'category', label: 'Category', options: plainOptions(categories) },
  ];
}

function dateSigns({ from, to }: FilterValues, today: PlantDate): FilterSign[] {
  const opened = (when: string): FilterSign[] => [{ label: `Opened ${when}`, removal: { from: '', to: '' } }];
  if (from) return opened(to ? formatRange(from, to, today) : `from ${formatDay(from, today)}`);
  return to ? opened(`up to ${formatDay(to, today)}`) : [];
}

interface FindingFilterBarProps extends FindingFiltering {
  /** What the list shows. It gives the words for a question that a link names by id. */
  findings: readonly Finding[];
}

export function FindingFilterBar({ findings, ...filtering }: FindingFilterBarProps): ReactElement {
  const { values, change, search, clear } = filtering;
  const { today } = usePlantTime();
  const choices = useChoices();
  const pill = pillOf(values, useUser().id);
  const question: FilterChoice = {
    name: 'question',
    label: 'Question',
    options: findings.map(({ questionId, questionText }) => ({ value: questionId, label: questionText })),
  };
  const besidePill = {
    ...values,
    status: [pill, 'unclosed', 'all'].includes(values.status) ? '' : values.status,
    owner: pill === 'mine' ? '' : values.owner,
  };
  const standing = values.standing ? [{ label: 'Not corrected', removal: { standing: '' } }] : [];
  const date = (name: 'from' | 'to') => ({
    withYear: true,
    placeholder: 'Any date',
    className: 'flex-1',
    value: values[name],
    onChange: (day: string) => change({ [name]: day }),
  });
  return (
    <>
      <View className="flex-row gap-2">
        <SearchField label="Search findings" className="flex-1" value={values.q ?? ''} onChange={search} />
        <FilterButton
          title="Filter findings"
          choices={choices}
          values={values}
          onChange={change}
          onClear={clear}
        >
          <View className="flex-row gap-2">
            <DateField label="Opened from" max={values.to} {...date('from')} />
            <DateField label="Opened up to" min={values.from} {...date('to')} />
          </View>
          <SwitchField
            label="Overdue only"
            value={Boolean(values.overdue)}
            onChange={(on) => change({ overdue: on ? 'true' : '' })}
          />
        </FilterButton>
      </View>
      <FindingPills {...filtering} />
      <FilterSigns
        signs={[...signsOf([question, ...choices], besidePill), ...dateSigns(values, today), ...standing]}
        onChange={change}
      />
    </>
  );
}
