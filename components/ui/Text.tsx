import { createContext, memo, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const weights = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const inks = {
  heading: 'text-heading',
  body: 'text-body',
  secondary: 'text-secondary',
  inverse: 'text-white',
  deep: 'text-deep',
  brand: 'text-brand',
  info: 'text-info-ink',
  success: 'text-success-ink',
  warning: 'text-warning-ink',
  danger: 'text-danger-ink',
  neutral: 'text-neutral-ink',
};

const variants = {
  title: { size: 'text-2xl', weight: 'bold', tone: 'heading' },
  section: { size: 'text-lg', weight: 'bold', tone: 'heading' },
  cardTitle: { size: 'text-[15px] leading-[22px]', weight: 'bold', tone: 'heading' },
  strong: { size: 'text-sm', weight: 'semibold', tone: 'heading' },
  body: { size: 'text-sm', weight: 'regular', tone: 'body' },
  label: { size: 'text-[13px] leading-[18px]', weight: 'medium', tone: 'body' },
  meta: { size: 'text-xs', weight: 'regular', tone: 'secondary' },
  overline: { size: 'text-xs uppercase', weight: 'semibold', tone: 'secondary' },
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: keyof typeof inks;
  weight?: keyof typeof weights;
  /** Announces the text as a heading of this level. */
  heading?: 1 | 2 | 3;
}

const InsideText = createContext(false);

/** Text inside other text inherits whatever it doesn't set. */
export const Text = memo(function Text({
  variant,
  tone,
  weight,
  heading,
  className,
  ...props
}: TextProps): ReactElement {
  const inherits = use(InsideText) && !variant;
  const look = inherits ? undefined : variants[variant ?? 'body'];
  const face = weight ?? look?.weight;
  const ink = tone ?? look?.tone;
  return (
    <InsideText value>
      <NativeText
        className={[look?.size, face && weights[face], ink && inks[ink], className].filter(Boolean).join(' ')}
        maxFontSizeMultiplier={2}
        {...(heading && { role: 'heading', 'aria-level': heading })}
        {...props}
      />
    </InsideText>
  );
});
