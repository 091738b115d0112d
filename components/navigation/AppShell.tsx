import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Overlay } from '@/components/ui/Overlay';
import { menuItemAt, pathOfRoute } from '@/config/navigation';
import { useWidth } from '@/hooks/useWidth';
import { DrawerMenu } from './DrawerMenu';
import { RouteFrame } from './RouteFrame';
import { ShellContext, type ShellProps } from './ShellContext';
import { SlidingDrawer } from './SlidingDrawer';
import { TopBar } from './TopBar';

function isMenuScreen(routeName: string): boolean {
  const path = pathOfRoute(routeName);
  return menuItemAt(path)?.href === path;
}

/** The signed-in app: top bar, drawer, and the stack of every screen under app/(app). */
export function AppShell(shell: ShellProps): ReactElement {
  const { isDesk } = useWidth();
  const [menuOpen, setMenuOpen] = useState(false);
  const closeMenu = (): void => setMenuOpen(false);
  return (
    <ShellContext value={{ ...shell, openMenu: () => setMenuOpen(true) }}>
      {isDesk && <TopBar user={shell.user} unreadCount={shell.unreadCount} />}
      <View className="flex-1 flex-row">
        {isDesk && (
          <View className="border-r border-line bg-white">
            <DrawerMenu {...shell} />
          </View>
        )}
        <View role="main" className="flex-1">
          {isDesk && shell.banners}
          <Stack
            screenOptions={({ route }) => ({
              headerShown: false,
              animation: isDesk || isMenuScreen(route.name) ? 'none' : 'default',
              // From iOS 26 a swipe anywhere goes back, which would take the walk's own swipe away.
              fullScreenGestureEnabled: route.name.startsWith('walk/') ? false : undefined,
            })}
            screenLayout={({ route, children }) => (
              <RouteFrame path={pathOfRoute(route.name)} inMenu={isMenuScreen(route.name)}>
                {children}
              </RouteFrame>
            )}
          />
        </View>
      </View>
      <Overlay open={menuOpen && !isDesk} label="Main menu" onClose={closeMenu}>
        <SlidingDrawer user={shell.user} onClose={closeMenu}>
          <DrawerMenu {...shell} onNavigate={closeMenu} />
        </SlidingDrawer>
      </Overlay>
    </ShellContext>
  );
}
