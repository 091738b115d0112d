import { counted, type Team } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Action } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DataList } from '@/components/ui/DataList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Bell, Plus } from '@/components/ui/icons';
import type { Query } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { usePeople } from '@/hooks/usePeople';

export const newTeamAction: Action = {
  label: 'New team',
  icon: Plus,
  onPress: () => router.push('/people/teams/new'),
};

const open = ({ id }: Team): void => router.push(`/people/teams/${id}`);

function sizeOf({ memberIds: { length } }: Team): ReactElement {
  return <Badge label={counted(length, 'member')} tone={length === 0 ? 'warning' : 'neutral'} />;
}

export function TeamList({ query, header }: { query: Query<Team[]>; header: ReactNode }): ReactElement {
  const { nameOf } = usePeople();
  const membersOf = ({ memberIds }: Team): ReactElement => (
    <Text numberOfLines={2}>
      {memberIds.map(nameOf).join(', ') || 'Nobody is alerted until you add someone.'}
    </Text>
  );
  return (
    <DataList
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      onPressRow={open}
      header={header}
      columns={[
        { title: 'Team', render: ({ name }) => name },
        { title: 'Members', flex: 3, render: membersOf },
        { title: 'Size', width: 120, render: sizeOf },
      ]}
      renderCard={(team) => (
        <Card title={team.name} trailing={sizeOf(team)} onPress={() => open(team)}>
          {membersOf(team)}
        </Card>
      )}
      empty={
        <EmptyState
          icon={Bell}
          title="No alert teams yet"
          message="A team, such as Quality or Maintenance, is told at once when one of its questions fails."
          action={{ ...newTeamAction, label: 'Create a team' }}
        />
      }
    />
  );
}
