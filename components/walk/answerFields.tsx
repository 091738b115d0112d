import { LIMITS } from '@tierwalk/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { StepProps } from './stepProps';

/** The class of each field in a FieldPair. */
export const IN_FIELD_PAIR = 'grow basis-32';

export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export function PartAndOperator({ step: { draft }, edit }: StepProps): ReactElement {
  const optional = {
    placeholder: 'Optional',
    autoCorrect: false,
    autoComplete: 'off',
    className: IN_FIELD_PAIR,
  } as const;
  return (
    <FieldPair>
      <TextField
        {...optional}
        label="Part number"
        autoCapitalize="characters"
        maxLength={LIMITS.partNumber}
        value={draft.partNumber}
        onChangeText={(partNumber) => edit({ partNumber })}
      />
      <TextField
        {...optional}
        label="Operator"
        autoCapitalize="words"
        maxLength={LIMITS.operatorName}
        value={draft.operatorName}
        onChangeText={(operatorName) => edit({ operatorName })}
      />
    </FieldPair>
  );
}

export function NoteField({ error, ...field }: TextFieldProps): ReactElement {
  const isTooShort = error && field.value?.trim();
  return (
    <TextField
      multiline
      lines={2}
      maxLength={LIMITS.note}
      error={isTooShort ? `${error}: use at least ${LIMITS.noteMin} characters` : error}
      {...field}
    />
  );
}
