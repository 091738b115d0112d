import type { Session } from '@tierwalk/domain';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useSubmit } from '@/components/ui/useSubmit';
import { useAppDispatch } from '@/hooks/useStore';
import { signIn } from '@/store/session/thunks';

/** Submits a form whose reply signs someone in. The layouts lead on from there. */
export function useSessionForm<Values extends FieldValues, Valid>(
  form: UseFormReturn<Values, unknown, Valid>,
  send: (values: Valid) => { unwrap: () => Promise<Session> },
): ReturnType<typeof useSubmit> {
  const dispatch = useAppDispatch();
  return useSubmit(form, async (values) => dispatch(signIn(await send(values).unwrap())));
}
