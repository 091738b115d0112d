import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/config/theme';
import type { Icon } from './icons';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon: Glyph }: BadgeProps): ReactElement {
  const { fill, line, ink } = tones[tone];
  return (
    // The outer row keeps the badge at its own size, in a column as in a row.
    <View className="max-w-full flex-row items-center">
      <View
        className="shrink flex-row items-center gap-1 rounded-lg border px-2.5 py-1"
        style={{ backgroundColor: fill, borderColor: line }}
      >
        {Glyph && <Glyph size={14} color={ink} />}
        <Text variant="meta" weight="semibold" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
});
