import { ROLE_LABELS } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bell, Menu } from '@/components/ui/icons';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { BarButton, BlueBar } from './BlueBar';
import type { ShellProps } from './ShellContext';

interface TopBarProps extends Partial<Pick<ShellProps, 'user' | 'unreadCount'>> {
  /** Left out where the drawer stays open, which leaves room for the user's name. */
  onMenu?: () => void;
}

/** Who is signed in, on a blue bar. On a shared tablet it is not a given. */
export function SignedInAs({
  user,
  className,
}: Pick<ShellProps, 'user'> & { className: string }): ReactElement {
  return (
    <View className={className}>
      <Text variant="strong" tone="inverse" numberOfLines={1}>
        {user.displayName}
      </Text>
      <Text variant="meta" tone="inverse">
        {ROLE_LABELS[user.role]}
      </Text>
    </View>
  );
}

/** With no user it shows the logo alone. */
export function TopBar({ user, unreadCount = 0, onMenu }: TopBarProps): ReactElement {
  return (
    <BlueBar>
      {onMenu && <BarButton icon={Menu} label="Menu" onPress={onMenu} />}
      <View className={`flex-1 flex-row items-center gap-3 ${onMenu ? '' : 'pl-2'}`}>
        <Logo size={26} />
        <Text variant="section" tone="inverse" numberOfLines={1} className="shrink">
          Tierwalk
        </Text>
      </View>
      {user && (
        <BarButton
          icon={Bell}
          label={unreadCount > 0 ? `Notices, ${unreadCount} unread` : 'Notices'}
          count={unreadCount}
          onPress={() => router.navigate('/notices')}
        />
      )}
      {user && !onMenu && <SignedInAs user={user} className="max-w-64 pr-1" />}
    </BlueBar>
  );
}
