import { yupResolver } from '@hookform/resolvers/yup';
import { type Team, teamInput } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { FormMultiSelect, FormText } from '@/components/ui/Form';
import { Trash } from '@/components/ui/icons';
import { personOptionsWithEmail } from '@/components/ui/options';
import { useConfirm } from '@/hooks/useConfirm';
import { usePeople } from '@/hooks/usePeople';
import { useToast } from '@/hooks/useToast';
import { useRemoveTeamMutation, useSaveTeamMutation, useTeamsQuery } from '@/store/api/teams';
import { RoutedItem } from './RoutedItem';

function RemoveTeam({ team, onRemoved }: { team: Team; onRemoved: () => void }): ReactElement {
  const confirm = useConfirm();
  const toast = useToast();
  const [removeTeam, { isLoading }] = useRemoveTeamMutation();
  const remove = async (): Promise<void> => {
    const message = 'Its members will no longer be alerted when its questions fail.';
    if (!(await confirm({ title: `Remove ${team.name}?`, message, confirmLabel: 'Remove', danger: true })))
      return;
    const { error } = await removeTeam(team.id);
    if (error) return toast.error(error);
    toast.success('Team removed');
    onRemoved();
  };
  return (
    <Button
      variant="dangerOutline"
      icon={Trash}
      label="Remove team"
      busy={isLoading}
      onPress={remove}
      className="md:self-start"
    />
  );
}

function TeamEditor({ team }: { team?: Team }): ReactElement {
  const { active } = usePeople();
  const [saveTeam] = useSaveTeamMutation();
  const form = useForm({
    resolver: yupResolver(teamInput),
    defaultValues: { name: team?.name ?? '', memberIds: team?.memberIds ?? [] },
  });
  return (
    <EditorScreen
      title={team ? 'Edit team' : 'New team'}
      fallback="/people?view=teams"
      form={form}
      savedMessage="Team saved"
      onSave={(values) => saveTeam({ id: team?.id, ...values }).unwrap()}
    >
      {({ leave }) => (
        <>
          <Card>
            <FormText
              control={form.control}
              name="name"
              label="Team name"
              placeholder="Quality"
              autoCapitalize="words"
            />
            <FormMultiSelect
              control={form.control}
              name="memberIds"
              label="Members"
              options={personOptionsWithEmail(active)}
              hint="They get a notice whenever a question that alerts this team fails."
            />
          </Card>
          {team && <RemoveTeam team={team} onRemoved={leave} />}
        </>
      )}
    </EditorScreen>
  );
}

export function NewTeamScreen(): ReactElement {
  return <TeamEditor />;
}

export function EditTeamScreen(): ReactElement {
  return (
    <RoutedItem title="Team" query={useTeamsQuery()}>
      {(team) => <TeamEditor team={team} />}
    </RoutedItem>
  );
}
