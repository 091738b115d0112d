import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccessBadges, PersonName } from '@/components/people/PersonParts';
import { Card } from '@/components/ui/Card';
import { KeyRound, LogOut, Pencil, Settings } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { installedVersion } from '@/services/installedVersion';
import { PreferencesCard } from './PreferencesCard';
import { PrivacyCard } from './PrivacyCard';

export function SettingsScreen(): ReactElement {
  const user = useUser();
  const signOut = useSignOut();
  return (
    <Screen narrow>
      <PageHeader icon={Settings} title="Settings" subtitle={installedVersion()} />
      <Card>
        <PersonName person={user} />
        <AccessBadges of={user} />
        <View className="-mb-2">
          <ListRow icon={Pencil} title="Edit profile" onPress={() => router.push('/settings/profile')} />
          <ListRow
            icon={KeyRound}
            title="Change password"
            onPress={() => router.push('/settings/password')}
          />
          <ListRow icon={LogOut} title="Sign out" chevron={false} onPress={signOut} />
        </View>
      </Card>
      <PreferencesCard />
      <PrivacyCard />
    </Screen>
  );
}
