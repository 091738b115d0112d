import type { User } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DataList } from '@/components/ui/DataList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchX } from '@/components/ui/icons';
import { matchOptions, personOptionsWithEmail } from '@/components/ui/options';
import type { Query } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { usePeople } from '@/hooks/usePeople';
import { anyText, useRouteFilters } from '@/hooks/useRouteFilters';
import { useTeamsQuery } from '@/store/api/teams';
import { AccessBadges, LayerChips, PersonName, RoleBadge } from './PersonParts';

const open = ({ id }: User): void => router.push(`/people/${id}`);

export function PersonList({ query, header }: { query: Query<User[]>; header: ReactNode }): ReactElement {
  const { filters, setFilters, clearFilters } = useRouteFilters({ q: anyText });
  const { q = '' } = filters;
  const { people } = usePeople();
  const { data: teams = [] } = useTeamsQuery();
  const matches = new Set(matchOptions(personOptionsWithEmail(people), q).map(({ value }) => value));
  const shown = people
    .filter(({ id, erasedAt }) => !erasedAt && matches.has(id))
    .sort((a, b) => Number(b.active) - Number(a.active));
  const teamsOf = ({ id }: User): string =>
    teams.flatMap(({ name, memberIds }) => (memberIds.includes(id) ? name : [])).join(', ') || '–';

  return (
    <DataList
      query={query}
      items={shown}
      keyOf={({ id }) => id}
      onPressRow={open}
      header={
        <>
          {header}
          <SearchField label="Search people" value={q} onChange={(next) => setFilters({ q: next })} />
        </>
      }
      columns={[
        { title: 'Person', flex: 2, render: (person) => <PersonName person={person} /> },
        {
          title: 'Role',
          width: 120,
          render: ({ role, active }) => <RoleBadge role={role} active={active} />,
        },
        { title: 'Layers', width: 130, render: ({ layers }) => <LayerChips layers={layers} /> },
        { title: 'Teams', render: teamsOf },
      ]}
      renderCard={(person) => (
        <Card onPress={() => open(person)}>
          <PersonName person={person} />
          <AccessBadges of={person} />
        </Card>
      )}
      empty={
        <EmptyState
          icon={SearchX}
          title="Nobody matches"
          action={{ label: 'Clear search', onPress: clearFilters }}
        />
      }
    />
  );
}
