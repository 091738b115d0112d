import { awaitsErasure } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Users } from '@/components/ui/icons';
import { PageHeader } from '@/components/ui/PageHeader';
import { Pills } from '@/components/ui/Pills';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useInvitesQuery } from '@/store/api/invites';
import { offlineApi } from '@/store/api/offline';
import { useTeamsQuery } from '@/store/api/teams';
import { DeletionRequest } from './DeletionRequest';
import { inviteAction, InviteList } from './InviteList';
import { PersonList } from './PersonList';
import { newTeamAction, TeamList } from './TeamList';

const VIEWS = ['people', 'invites', 'teams'] as const;

export function PeopleScreen(): ReactElement {
  const { filters, setFilters } = useRouteFilters({ view: VIEWS });
  const { view = 'people' } = filters;
  const people = offlineApi.usePeopleQuery();
  const invites = useInvitesQuery();
  const teams = useTeamsQuery();
  useRefetchOnFocus(people);
  useRefetchOnFocus(invites);

  const header = (
    <>
      <PageHeader
        icon={Users}
        title="People & teams"
        actions={<Button {...(view === 'teams' ? newTeamAction : inviteAction)} />}
      />
      {people.data?.filter(awaitsErasure).map((person) => (
        <DeletionRequest
          key={person.id}
          person={person}
          onReview={() => router.push(`/people/${person.id}/erase`)}
        />
      ))}
      <Pills
        label="Show"
        value={view}
        onChange={(next) => setFilters({ view: next })}
        options={[
          { value: 'people', label: 'People', count: people.data?.filter(({ active }) => active).length },
          { value: 'invites', label: 'Invites', count: invites.data?.length },
          { value: 'teams', label: 'Teams', count: teams.data?.length },
        ]}
      />
    </>
  );
  if (view === 'invites') return <InviteList query={invites} header={header} />;
  if (view === 'teams') return <TeamList query={teams} header={header} />;
  return <PersonList query={people} header={header} />;
}
