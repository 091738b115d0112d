import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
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

/** The empty state of one section, which leaves room for the rest of the page. */
export function EmptyCard({
  icon,
  title,
  message,
  action,
}: Omit<EmptyStateProps, 'tone' | 'children'>): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {message ? <Text>{message}</Text> : null}
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}
