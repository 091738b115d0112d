import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePageLayout } from './usePage';

/** The bar at a screen's foot, in line with the page and clear of the home bar. */
export function PinnedFooter({ narrow, children }: { narrow?: boolean; children: ReactNode }): ReactElement {
  const { column } = usePageLayout({ narrow });
  const bottom = useBottomInset();
  return (
    <View className="border-t border-line bg-white" style={{ paddingBottom: bottom }}>
      <View className="gap-3 py-2.5" style={column}>
        {children}
      </View>
    </View>
  );
}
