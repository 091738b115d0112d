import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChevronRight } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, type Tone, tones } from '@/config/theme';

interface CountBarProps {
  label: string;
  count: number;
  /** The count that fills the row. */
  most: number;
  note?: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A row of a horizontal bar chart. */
export function CountBar({ label, count, most, note, tone = 'brand', onPress }: CountBarProps): ReactElement {
  const Row = onPress ? Touchable : View;
  return (
    <Row {...(onPress && { onPress })} className="min-h-12 flex-row items-center gap-2 py-1.5">
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <Text tone="heading" className="flex-1">
            {label}
          </Text>
          {note ? <Text variant="meta">{note}</Text> : null}
          <Text variant="strong">{count}</Text>
        </View>
        <View className="h-2 rounded-full bg-divider">
          <View
            className="h-2 rounded-full"
            style={{ width: `${count && (100 * count) / most}%`, backgroundColor: tones[tone].solid }}
          />
        </View>
      </View>
      <View className="w-[18px]">{onPress && <ChevronRight size={18} color={colors.secondary} />}</View>
    </Row>
  );
}
