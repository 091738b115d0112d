import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { MomentPicker } from './MomentPicker';

export interface TimeFieldProps extends FieldProps {
  /** HH:mm */
  value: string | null | undefined;
  onChange: (time: string) => void;
}

export function TimeField(props: TimeFieldProps): ReactElement {
  return (
    <Field {...props}>
      <MomentPicker mode="time" text={props.value ?? undefined} {...props} />
    </Field>
  );
}
