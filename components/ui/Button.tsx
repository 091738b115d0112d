import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors, tones } from '@/config/theme';
import type { Icon } from './icons';
import { memoDespite } from './memoDespite';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const buttonLooks = {
  primary: { box: 'border-brand bg-brand hover:bg-deep', ink: colors.white },
  secondary: { box: 'border-edge bg-white hover:bg-inset', ink: colors.heading },
  ghost: { box: 'border-transparent hover:bg-tint', ink: colors.brand },
  danger: { box: 'border-danger-ink bg-danger-ink', ink: colors.white },
  dangerOutline: { box: 'border-danger-line bg-white hover:bg-danger-fill', ink: tones.danger.ink },
};

export type ButtonVariant = keyof typeof buttonLooks;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: Icon;
}

interface ButtonProps extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  variant?: ButtonVariant;
  iconAfter?: Icon;
  /** Shows a spinner and takes no second press. */
  busy?: boolean;
}

export const Button = memoDespite(
  'onPress',
  function Button({
    label,
    variant = 'primary',
    icon: Before,
    iconAfter: After,
    busy = false,
    disabled,
    className = '',
    ...props
  }: ButtonProps): ReactElement {
    const { box, ink } = buttonLooks[variant];
    return (
      <Touchable
        aria-busy={busy}
        disabled={disabled || busy}
        className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-xl border px-4 py-1 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
        {...props}
      >
        {busy ? <ActivityIndicator aria-hidden color={ink} /> : Before && <Before size={18} color={ink} />}
        <Text variant="strong" className="shrink text-center" style={{ color: ink }}>
          {label}
        </Text>
        {After && <After size={18} color={ink} />}
      </Touchable>
    );
  },
);
