import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tones, type Tone } from '@/config/theme';
import { ChevronRight, type Icon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: Icon;
  onPress?: () => void;
}

/** A strip across the screen, under its header. */
export function Banner({ message, tone = 'warning', icon: Glyph, onPress }: BannerProps): ReactElement {
  const { fill, ink } = tones[tone];
  const { left, right } = useSafeAreaInsets();
  const Row = onPress ? Touchable : View;
  return (
    <View
      role="status"
      aria-live="polite"
      style={{ backgroundColor: fill, paddingLeft: left, paddingRight: right }}
    >
      <Row
        {...(onPress && { onPress })}
        className={`flex-row items-center gap-2 px-4 py-2 md:px-6 ${onPress ? 'min-h-12' : ''}`}
      >
        {Glyph && <Glyph size={16} color={ink} />}
        <Text variant="strong" tone={tone} className="flex-1">
          {message}
        </Text>
        {onPress && <ChevronRight size={18} color={ink} />}
      </Row>
    </View>
  );
}
