import type { FieldErrors, Result } from '@tierwalk/domain';
import type { Draft, Step } from '@/store/walk/draft';

/** What the parts of a question's screen share. */
export interface StepProps {
  step: Step;
  /** Of the draft, once it has a value. */
  result: Result | undefined;
  errors: FieldErrors | undefined;
  edit: (change: Partial<Draft>) => Promise<void>;
}
