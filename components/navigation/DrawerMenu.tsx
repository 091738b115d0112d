import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { menuFor, menuItemAt, tabs, type MenuItem } from '@/config/navigation';
import { colors, widths } from '@/config/theme';
import { menuIcons } from './menuIcons';
import type { ShellProps } from './ShellContext';

function MenuRow({
  item,
  active,
  onPress,
}: {
  item: MenuItem;
  active: boolean;
  onPress: () => void;
}): ReactElement {
  const Glyph = menuIcons[item.href];
  return (
    <Touchable
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-lg border-l-4 px-3.5 ${active ? 'border-accent bg-floor hover:bg-floor' : 'border-transparent hover:bg-inset'}`}
    >
      <Glyph size={20} color={active ? colors.deep : colors.body} />
      <Text weight={active ? 'semibold' : 'regular'} tone={active ? 'deep' : 'body'} className="flex-1">
        {item.label}
      </Text>
    </Touchable>
  );
}

export function DrawerMenu({
  user,
  plantName,
  subscriptionLine,
  onNavigate,
}: ShellProps & { onNavigate?: () => void }): ReactElement {
  const path = usePathname();
  const { bottom, left } = useSafeAreaInsets();
  const open = ({ href }: MenuItem): void => {
    onNavigate?.();
    if (href === path) return;
    // The menu's screens take each other's place above the tabs, so they never pile up.
    if (tabs.some((tab) => tab.href === path)) router.navigate(href);
    else router.dismissTo(href);
  };
  return (
    <View
      role="navigation"
      aria-label="Main"
      className="flex-1"
      style={{ width: widths.drawer + left, paddingLeft: left }}
    >
      <ScrollView contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: bottom + 12 }}>
        <View className="px-[18px] pb-3 pt-5">
          <Text variant="section" numberOfLines={2}>
            {plantName}
          </Text>
          {subscriptionLine ? <Text variant="meta">{subscriptionLine}</Text> : null}
        </View>
        {menuFor(user.role).map(({ title, items }) => (
          <View key={title}>
            {title && (
              <Text variant="overline" className="px-[18px] pb-1 pt-4">
                {title}
              </Text>
            )}
            {items.map((item) => (
              <MenuRow
                key={item.href}
                item={item}
                active={item === menuItemAt(path)}
                onPress={() => open(item)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
