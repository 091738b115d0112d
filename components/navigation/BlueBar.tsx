import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Icon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/config/theme';

/** The bar at the top of a screen. Its blue runs on under the status bar. */
export function BlueBar({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="bg-brand" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View className="min-h-14 flex-row items-center gap-2 px-2 md:min-h-16 md:px-5">{children}</View>
    </View>
  );
}

interface BarButtonProps {
  icon: Icon;
  label: string;
  count?: number;
  onPress: () => void;
}

export function BarButton({ icon: Glyph, label, count = 0, onPress }: BarButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} className="rounded-xl p-1">
      <View className="h-10 w-10 items-center justify-center rounded-lg border border-white/25 bg-white/10">
        <Glyph size={21} color={colors.white} />
      </View>
      {count > 0 && (
        <View className="absolute right-0 top-0 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-alert px-1">
          <Text variant="meta" weight="bold" tone="inverse" maxFontSizeMultiplier={1}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
