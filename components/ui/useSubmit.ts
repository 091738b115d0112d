import { useRef, useState } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { failureOf } from './failure';
import { isOnScreen } from './useBoundField';

/** Puts a refusal's messages under the fields that they name, and returns what no field can show. */
function placeRefusal<Values extends FieldValues, Valid>(
  form: UseFormReturn<Values, unknown, Valid>,
  error: unknown,
): string | undefined {
  const { message, fields = {} } = failureOf(error);
  if (Object.keys(fields).length === 0) return message;
  const unplaced = new Set<string>();
  for (const [path, problem] of Object.entries(fields)) {
    // yup writes shifts[0].name where the form writes shifts.0.name.
    const name = path.replace(/\[(\d+)\]/g, '.$1');
    const shown = [name, name.replace(/\.\d+$/, '')].find((field) => isOnScreen(form.control, field));
    if (shown)
      form.setError(shown as Path<Values>, { type: 'server', message: problem }, { shouldFocus: true });
    else unplaced.add(problem);
  }
  return [...unplaced].join('\n') || undefined;
}

/** Messages of failed rules whose fields are not on screen. Unshown, they would make Save seem dead. */
function unseenProblems(control: object, errors: unknown, path = ''): string[] {
  if (typeof errors !== 'object' || errors === null || isOnScreen(control, path)) return [];
  if ('message' in errors && typeof errors.message === 'string') return [errors.message];
  return Object.entries(errors).flatMap(([key, inner]) =>
    unseenProblems(control, inner, path ? `${path}.${key}` : key),
  );
}

interface Submission {
  submit: () => Promise<void>;
  busy: boolean;
  /** For a FormError. */
  error: string | undefined;
}

/** Checks a form and sends it. What was typed stays, whatever the outcome. */
export function useSubmit<Values extends FieldValues, Valid>(
  form: UseFormReturn<Values, unknown, Valid>,
  send: (values: Valid) => Promise<unknown>,
  whenFieldsFail?: string,
): Submission {
  const { errors, isSubmitting, isSubmitted } = useFormState({ control: form.control });
  const [refusal, setRefusal] = useState<string>();
  const sending = useRef(false);

  const sendValid = async (values: Valid): Promise<void> => {
    try {
      await send(values);
    } catch (error) {
      setRefusal(placeRefusal(form, error));
    }
  };
  const submit = async (): Promise<void> => {
    // The return key still works while the button is busy.
    if (sending.current) return;
    sending.current = true;
    setRefusal(undefined);
    try {
      await form.handleSubmit(sendValid)();
    } finally {
      sending.current = false;
    }
  };

  const summary = isSubmitted && Object.keys(errors).length > 0 ? whenFieldsFail : undefined;
  return { submit, busy: isSubmitting, error: refusal ?? unseenProblems(form.control, errors)[0] ?? summary };
}
