import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as in a table's row. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  className?: string;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}

/** The frame that every input shares. */
export function inputFrame({
  focused,
  error,
  disabled,
}: {
  focused?: boolean;
  error?: string;
  disabled?: boolean;
}): string {
  const resting = error ? 'border-danger-solid' : 'border-edge';
  const border = focused
    ? 'border-accent web:outline web:outline-2 web:-outline-offset-2 web:outline-accent'
    : resting;
  return `min-h-12 flex-row items-center gap-2 rounded-xl border px-3 ${border} ${disabled ? 'opacity-60' : ''}`;
}
