import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { AboveBottomBar } from '@/components/ui/usePage';
import { pathOfRoute, tabs } from '@/config/navigation';
import { colors } from '@/config/theme';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useWidth } from '@/hooks/useWidth';
import { FocusFrame } from './FocusFrame';
import { menuIcons } from './menuIcons';

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-line bg-white px-3"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ href, label }) => {
        const route = state.routes.find(({ name }) => pathOfRoute(name) === href);
        const active = route === state.routes[state.index];
        const Glyph = menuIcons[href];
        return (
          // Passing its params back keeps a tab's filters.
          <Touchable
            key={href}
            role="tab"
            aria-selected={active}
            onPress={() => route && navigation.navigate(route.name, route.params)}
            className="max-w-48 flex-1 items-center gap-0.5 rounded-xl py-2"
          >
            <View
              className={`h-7 w-14 items-center justify-center overflow-hidden rounded-full ${active ? 'bg-tint' : ''}`}
            >
              <Glyph size={22} color={active ? colors.brand : colors.secondary} />
            </View>
            <Text
              variant="meta"
              weight="medium"
              tone={active ? 'brand' : 'secondary'}
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A browser keeps the other tabs behind the open one, where the keyboard would still reach them. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <FocusFrame className={hidden ? 'invisible flex-1' : 'flex-1'}>{children}</FocusFrame>;
}

/** Home, Findings and Reports. At a desk the drawer takes the bar's place. */
export function AppTabs(): ReactElement {
  const { isDesk } = useWidth();
  const showsBar = !useKeyboardOpen() && !isDesk;
  return (
    <AboveBottomBar value={showsBar}>
      <Tabs
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => showsBar && <TabBar {...props} />}
      />
    </AboveBottomBar>
  );
}
