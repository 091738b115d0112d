import { counted, type ListChange, QUESTION_LABELS } from '@tierwalk/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { failureOf } from '@/components/ui/failure';
import { FormError } from '@/components/ui/FormError';
import { MultiSelectField } from '@/components/ui/MultiSelectField';
import { namedOptions, optionsOf } from '@/components/ui/options';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveAreas } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useChangeQuestionsMutation } from '@/store/api/questions';
import { layerOptions, useTeamChoices } from '../useChoices';
import { describeTally } from '../wording';

const subjects = { areaIds: 'Areas', layers: 'Layers', alertTeamIds: 'Teams', active: 'Active' };
const modes: Record<ListChange, string> = { add: 'Add', remove: 'Remove', replace: 'Replace' };
const modeHints: Record<ListChange, string> = {
  add: 'Each question keeps its own, and gains those you choose.',
  remove: 'Each question loses those you choose, and keeps the rest.',
  replace: 'Each question ends up with only those you choose.',
};
const states = { on: 'Make active', off: 'Make inactive' };

interface BulkChangeSheetProps {
  ids: string[];
  onClose: () => void;
  onChanged: () => void;
}

export function BulkChangeSheet({ ids, onClose, onChanged }: BulkChangeSheetProps): ReactElement {
  const toast = useToast();
  const { teams, emptyText } = useTeamChoices();
  const options = {
    areaIds: namedOptions(useActiveAreas()),
    layers: layerOptions,
    alertTeamIds: namedOptions(teams),
  };
  const [change, { isLoading, error }] = useChangeQuestionsMutation();
  const [subject, setSubject] = useState<keyof typeof subjects>('areaIds');
  const [mode, setMode] = useState<ListChange>('add');
  const [chosen, setChosen] = useState<string[]>([]);
  const [state, setState] = useState<keyof typeof states>();

  const apply = async (): Promise<void> => {
    const { data } = await change({ ids, mode, [subject]: subject === 'active' ? state === 'on' : chosen });
    if (!data) return;
    toast.success(describeTally(data));
    onChanged();
  };

  return (
    <Sheet
      open
      title={`Change ${counted(ids.length, 'question')}`}
      onClose={onClose}
      footer={
        <Button
          label="Apply"
          className="flex-1"
          disabled={subject === 'active' ? !state : chosen.length === 0}
          busy={isLoading}
          onPress={apply}
        />
      }
    >
      <Segmented
        label="What to change"
        options={optionsOf(subjects)}
        value={subject}
        onChange={(next) => {
          setSubject(next);
          setChosen([]);
        }}
      />
      {subject === 'active' ? (
        <Segmented
          label="How"
          hint="An inactive question is no longer drawn. Its past answers stay."
          options={optionsOf(states)}
          value={state}
          onChange={setState}
        />
      ) : (
        <>
          <Segmented
            label="How"
            hint={modeHints[mode]}
            options={optionsOf(modes)}
            value={mode}
            onChange={setMode}
          />
          <MultiSelectField
            label={QUESTION_LABELS[subject]}
            options={options[subject]}
            emptyText={emptyText}
            value={chosen}
            onChange={setChosen}
          />
        </>
      )}
      <FormError message={error && failureOf(error).message} />
    </Sheet>
  );
}
