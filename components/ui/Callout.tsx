import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/config/theme';
import type { Icon } from './icons';
import { Text } from './Text';

interface CalloutProps {
  tone?: Tone;
  icon?: Icon;
  title?: string;
  message?: string;
  /** Has a screen reader announce the box when it appears. */
  alert?: boolean;
  /** Stands under the message: a button, say. */
  children?: ReactNode;
}

export function Callout({
  tone = 'info',
  icon: Glyph,
  title,
  message,
  alert,
  children,
}: CalloutProps): ReactElement {
  const { fill, line, ink } = tones[tone];
  return (
    <View
      {...(alert && { role: 'alert', 'aria-live': 'assertive' })}
      className="flex-row gap-2 rounded-xl border p-3"
      style={{ backgroundColor: fill, borderColor: line }}
    >
      {Glyph && <Glyph size={20} color={ink} />}
      <View className="flex-1 gap-2">
        {title || message ? (
          <View className="gap-0.5">
            {title ? (
              <Text variant="strong" tone={tone === 'info' ? 'deep' : tone}>
                {title}
              </Text>
            ) : null}
            {message ? <Text tone="heading">{message}</Text> : null}
          </View>
        ) : null}
        {children}
      </View>
    </View>
  );
}
