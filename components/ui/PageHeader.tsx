import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWidth } from '@/hooks/useWidth';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown from a tablet up. */
  icon?: Icon;
  /** They stand beside the title while they fit, and under it when they don't. */
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, icon, actions }: PageHeaderProps): ReactElement {
  const { isPhone } = useWidth();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3">
      <View className="max-w-full flex-row items-center gap-3">
        {icon && !isPhone && <IconTile onPage icon={icon} />}
        <View className="shrink">
          <Text variant="title" heading={1}>
            {title}
          </Text>
          {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
        </View>
      </View>
      {actions ? <View className="max-w-full flex-row flex-wrap items-center gap-2">{actions}</View> : null}
    </View>
  );
}
