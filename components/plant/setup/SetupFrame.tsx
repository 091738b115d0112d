import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarButton, BlueBar } from '@/components/navigation/BlueBar';
import { FormError } from '@/components/ui/Callout';
import { LogOut } from '@/components/ui/icons';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { AboveBottomBar, usePageLayout } from '@/components/ui/usePage';
import { useSignOut } from '@/hooks/useSignOut';

interface SetupFrameProps {
  error: string | undefined;
  buttons: ReactNode;
  children: ReactNode;
}

/** There is no shell without a plant, and nowhere to go back to but Sign-in. */
export function SetupFrame({ error, buttons, children }: SetupFrameProps): ReactElement {
  const signOut = useSignOut();
  const { column } = usePageLayout({ narrow: true });
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1">
      <BlueBar>
        <View className="flex-1 flex-row items-center gap-3 pl-2">
          <Logo />
          <Text variant="section" tone="inverse">
            Tierwalk
          </Text>
        </View>
        <BarButton icon={LogOut} label="Sign out" onPress={signOut} />
      </BlueBar>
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
