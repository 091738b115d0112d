import { router } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Lock } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { mayOpen } from '@/config/navigation';
import { useWidth } from '@/hooks/useWidth';
import { FocusFrame } from './FocusFrame';
import { ShellContext } from './ShellContext';
import { TopBar } from './TopBar';

interface RouteFrameProps {
  path: string;
  /** The menu's own screens get the top bar. The others bring their own header. */
  inMenu: boolean;
  children: ReactNode;
}

function ForAdmins(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Lock}
        title="This screen is for admins"
        message="Ask your plant's admin if something here needs to change."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

export function RouteFrame({ path, inMenu, children }: RouteFrameProps): ReactElement {
  const shell = use(ShellContext);
  const { isDesk } = useWidth();
  const allowed = shell !== null && mayOpen(shell.user.role, path);
  return (
    <FocusFrame className="flex-1">
      {shell && !isDesk && (inMenu || !allowed) && (
        <>
          <TopBar user={shell.user} unreadCount={shell.unreadCount} onMenu={shell.openMenu} />
          {shell.banners}
        </>
      )}
      {allowed ? children : <ForAdmins />}
    </FocusFrame>
  );
}
