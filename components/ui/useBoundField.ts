import { useEffect } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldError,
  type FieldValues,
  type Path,
} from 'react-hook-form';

export interface Binding<Values extends FieldValues, Valid> {
  control: Control<Values, unknown, Valid>;
  name: Path<Values>;
}

const fieldsOnScreen = new WeakMap<object, Set<string>>();

/** Whether a form shows this field now, and so has a place for its error. */
export const isOnScreen = (control: object, name: string): boolean =>
  fieldsOnScreen.get(control)?.has(name) ?? false;

/** A list's error may be on one of its items. */
function messageOf(error: FieldError | (FieldError | undefined)[] | undefined): string | undefined {
  return Array.isArray(error) ? error.find(Boolean)?.message : (error?.message ?? error?.root?.message);
}

/** Ties an input to a form's field. The input must show the `error` that it is handed. */
export function useBoundField<Values extends FieldValues, Valid>({
  control,
  name,
}: Binding<Values, Valid>): ControllerRenderProps<Values> & { error: string | undefined } {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    const names = fieldsOnScreen.get(control) ?? new Set();
    fieldsOnScreen.set(control, names.add(name));
    return () => void names.delete(name);
  }, [control, name]);
  return { ...field, error: messageOf(fieldState.error) };
}
