import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { shadows } from '@/config/theme';

interface TickCardProps {
  /** A checkbox with a hidden label. */
  tick: ReactElement;
  onPress?: () => void;
  children: ReactNode;
}

/** A card with a checkbox, which stands outside the card's own button. */
export function TickCard({ tick, onPress, children }: TickCardProps): ReactElement {
  const Body = onPress ? Touchable : View;
  return (
    <View className="flex-row rounded-2xl border border-line bg-white" style={shadows.card}>
      <View className="pl-1 pt-0.5">{tick}</View>
      <Body {...(onPress && { onPress })} className="flex-1 gap-2 rounded-r-2xl py-4 pr-4">
        {children}
      </Body>
    </View>
  );
}
