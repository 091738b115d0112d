import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Plus } from '@/components/ui/icons';

interface ListCardProps {
  title: string;
  addLabel: string;
  addHref: Href;
  children: ReactNode;
}

/** Rows that an admin can add to. */
export function ListCard({ title, addLabel, addHref, children }: ListCardProps): ReactElement {
  const add = (
    <Button
      variant="ghost"
      icon={Plus}
      label={addLabel}
      className="-m-3"
      onPress={() => router.push(addHref)}
    />
  );
  return (
    <Card title={title} aria-label={title} trailing={add}>
      <View className="-mb-2">{children}</View>
    </Card>
  );
}

export function InactiveBadge(): ReactElement {
  return <Badge label="Inactive" />;
}
