import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { Button, type Action } from './Button';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  action?: Action;
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-dialog items-center gap-4 self-center px-4 py-10">
      <IconTile onPage icon={icon} tone={tone} size={56} />
      <View className="w-full gap-1">
        <Text variant="cardTitle" className="text-center">
          {title}
        </Text>
        {message ? <Text className="text-center">{message}</Text> : null}
      </View>
      {action || children ? (
        <View className="max-w-full gap-2">
          {action && <Button {...action} />}
          {children}
        </View>
      ) : null}
    </View>
  );
}
