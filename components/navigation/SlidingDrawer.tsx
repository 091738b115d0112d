import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { X } from '@/components/ui/icons';
import { Scrim } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { colors, shadows, widths } from '@/config/theme';
import { BarButton, BlueBar } from './BlueBar';

export function SlidingDrawer({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  const [translateX] = useState(() => new Animated.Value(-widths.drawer));
  useEffect(() => {
    const slide = Animated.timing(translateX, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [translateX]);

  return (
    <View className="flex-1 flex-row" onAccessibilityEscape={onClose}>
      <Scrim onPress={onClose} />
      <Animated.View
        style={{ ...shadows.raised, backgroundColor: colors.white, transform: [{ translateX }] }}
      >
        <BlueBar>
          <BarButton icon={X} label="Close menu" onPress={onClose} />
          <Text variant="section" tone="inverse">
            Menu
          </Text>
        </BlueBar>
        {children}
      </Animated.View>
    </View>
  );
}
