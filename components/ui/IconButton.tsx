import type { ReactElement } from 'react';
import { buttonLooks, type ButtonVariant } from './Button';
import type { Icon } from './icons';
import { memoDespite } from './memoDespite';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  /** What a screen reader says. */
  label: string;
  variant?: ButtonVariant;
}

export const IconButton = memoDespite(
  'onPress',
  function IconButton({
    icon: Glyph,
    label,
    variant = 'ghost',
    className = '',
    ...props
  }: IconButtonProps): ReactElement {
    const { box, ink } = buttonLooks[variant];
    return (
      <Touchable
        aria-label={label}
        className={`h-12 w-12 items-center justify-center rounded-xl border ${box} ${props.disabled ? 'opacity-40' : ''} ${className}`}
        {...props}
      >
        <Glyph size={20} color={ink} />
      </Touchable>
    );
  },
);
