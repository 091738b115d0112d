import { yupResolver } from '@hookform/resolvers/yup';
import {
  allowedMoves,
  type Finding,
  findingLabel,
  type FindingStatus,
  moveForm,
  type MoveForm,
} from '@tierwalk/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useSubmit } from '@/components/ui/useSubmit';
import { useExpired, useUser } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useMoveFindingMutation } from '@/store/api/findings';

export interface Moves {
  /** The states to which the user may move the finding, the usual next one first. */
  allowed: FindingStatus[];
  form: UseFormReturn<MoveForm>;
  moveTo: (status: FindingStatus) => void;
  /** The move that is being sent. */
  sending: FindingStatus | undefined;
  error: string | undefined;
  /** Reopening is rare, so its note is asked for only once it is wanted. */
  folded: boolean;
  unfold: () => void;
  cancel: () => void;
}

export function useMoves(finding: Finding): Moves {
  const user = useUser();
  const expired = useExpired();
  const toast = useToast();
  const [move] = useMoveFindingMutation();
  const [reopening, setReopening] = useState(false);
  const form = useForm<MoveForm>({
    resolver: yupResolver(moveForm),
    defaultValues: { to: finding.status, note: '', cause: null, afterPhotoId: null, recheckCount: 0 },
  });
  const { submit, busy, error } = useSubmit(form, async (values) => {
    await move({ ...values, id: finding.id, from: finding.status }).unwrap();
    toast.success(`${findingLabel(finding.number)} ${values.to === 'open' ? 'reopened' : values.to}`);
    setReopening(false);
    // What was filled in for closing is still wanted after containing.
    form.reset(values.to === 'contained' ? { ...values, note: '' } : undefined, { keepDefaultValues: true });
  });
  // A note that was begun stays in view when someone else closes the finding first.
  const hasNote = Boolean(form.formState.dirtyFields.note);
  return {
    allowed: expired ? [] : allowedMoves(user, finding),
    form,
    moveTo: (status) => {
      form.setValue('to', status);
      submit();
    },
    sending: busy ? form.getValues('to') : undefined,
    error,
    folded: finding.status === 'closed' && !reopening && !hasNote,
    unfold: () => setReopening(true),
    cancel: () => {
      setReopening(false);
      form.reset();
    },
  };
}
