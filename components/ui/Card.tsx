import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { shadows, tones, type Tone } from '@/config/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Stands at the end of the title's row. */
  trailing?: ReactNode;
  stripe?: Tone;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  'aria-label'?: string;
  className?: string;
  children?: ReactNode;
}

export function Card({
  title,
  trailing,
  stripe,
  onPress,
  className = '',
  children,
  ...props
}: CardProps): ReactElement {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      className={`rounded-2xl border border-line bg-white p-4 ${onPress ? 'gap-2' : 'gap-3'} ${className}`}
      style={{ ...shadows.card, ...(stripe && { borderLeftWidth: 4, borderLeftColor: tones[stripe].solid }) }}
      {...(onPress ? { onPress } : props['aria-label'] && { role: 'group' })}
      {...props}
    >
      {title ? (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="cardTitle" heading={2} className="shrink">
            {title}
          </Text>
          {trailing}
        </View>
      ) : null}
      {children}
    </Box>
  );
}
