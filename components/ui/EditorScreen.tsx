import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import { useToast } from '@/hooks/useToast';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';
import { useWidth } from '@/hooks/useWidth';
import { DetailScreen, type DetailScreenProps } from './DetailScreen';
import { OnEnter } from './Form';
import { FormError } from './FormError';
import { useSubmit } from './useSubmit';

interface EditorScreenProps<Values extends FieldValues, Valid> extends Pick<
  DetailScreenProps,
  'title' | 'subtitle' | 'fallback' | 'footer'
> {
  form: UseFormReturn<Values, unknown, Valid>;
  /** A rejection shows under the fields. Otherwise the editor closes, unless the result is `false`. */
  onSave: (values: Valid) => Promise<unknown>;
  saveLabel?: string;
  /** The toast after a save. */
  savedMessage?: string;
  /** As a function, it is handed a way to leave unasked, as after a deletion. */
  children: ReactNode | ((editor: { leave: () => void; submit: () => void }) => ReactNode);
}

export function EditorScreen<Values extends FieldValues, Valid>({
  form,
  onSave,
  saveLabel = 'Save',
  savedMessage,
  children,
  ...screen
}: EditorScreenProps<Values, Valid>): ReactElement {
  const toast = useToast();
  const { isDesk } = useWidth();
  const { isDirty } = useFormState({ control: form.control });
  const leave = useUnsavedChanges(isDirty, screen.fallback);
  const { submit, busy, error } = useSubmit(
    form,
    async (values) => {
      if ((await onSave(values)) === false) return;
      if (savedMessage) toast.success(savedMessage);
      leave();
    },
    'Not saved. Check the marked fields.',
  );
  return (
    <DetailScreen
      close
      narrow
      action={{ label: saveLabel, onPress: submit, busy }}
      banner={error ? <FormError message={error} /> : null}
      {...screen}
    >
      {/* On a touch screen the return key only puts the keyboard away. */}
      <OnEnter value={isDesk && Platform.OS === 'web' ? submit : undefined}>
        {typeof children === 'function' ? children({ leave, submit }) : children}
      </OnEnter>
    </DetailScreen>
  );
}
