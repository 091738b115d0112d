import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { X } from '@/components/ui/icons';
import { Scrim } from '@/components/ui/Overlay';
import { colors, shadows, widths } from '@/config/theme';
import { BarButton, BlueBar } from './BlueBar';
import type { ShellProps } from './ShellContext';
import { SignedInAs } from './TopBar';

interface SlidingDrawerProps extends Pick<ShellProps, 'user'> {
  onClose: () => void;
  children: ReactNode;
}

export function SlidingDrawer({ user, onClose, children }: SlidingDrawerProps): ReactElement {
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
          <SignedInAs user={user} className="w-44" />
        </BlueBar>
        {children}
      </Animated.View>
    </View>
  );
}
