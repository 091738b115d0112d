import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TopBar } from '@/components/navigation/TopBar';
import { FormError } from '@/components/ui/FormError';
import { AboveBottomBar, usePageLayout } from '@/components/ui/usePage';
import { useBottomInset } from '@/hooks/useBottomInset';

interface SetupFrameProps {
  error: string | undefined;
  buttons: ReactNode;
  children: ReactNode;
}

/** Stands in for the shell, which needs a plant. */
export function SetupFrame({ error, buttons, children }: SetupFrameProps): ReactElement {
  const { column } = usePageLayout({ narrow: true });
  const bottom = useBottomInset();
  return (
    <View role="main" className="flex-1">
      <TopBar />
      <AboveBottomBar value>{children}</AboveBottomBar>
      <View className="border-t border-line bg-white" style={{ paddingBottom: bottom }}>
        <View className="gap-3 py-2.5" style={column}>
          <FormError message={error} />
          <View className="flex-row gap-3">{buttons}</View>
        </View>
      </View>
    </View>
  );
}
