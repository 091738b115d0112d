import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TopBar } from '@/components/navigation/TopBar';
import { FormError } from '@/components/ui/FormError';
import { PinnedFooter } from '@/components/ui/PinnedFooter';
import { AboveBottomBar } from '@/components/ui/usePage';

interface SetupFrameProps {
  error: string | undefined;
  buttons: ReactNode;
  children: ReactNode;
}

/** Stands in for the shell, which needs a plant. */
export function SetupFrame({ error, buttons, children }: SetupFrameProps): ReactElement {
  return (
    <View role="main" className="flex-1">
      <TopBar />
      <AboveBottomBar value>{children}</AboveBottomBar>
      <PinnedFooter narrow>
        <FormError message={error} />
        <View className="flex-row gap-3">{buttons}</View>
      </PinnedFooter>
    </View>
  );
}
