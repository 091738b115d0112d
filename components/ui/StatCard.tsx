import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { Card } from './Card';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StatCardProps {
  icon: Icon;
  value: string | number;
  label: string;
  /** A line under the label, such as "4 excused". */
  note?: string;
  tone?: Tone;
  onPress?: () => void;
}

export function StatCard({ icon, value, label, note, tone, onPress }: StatCardProps): ReactElement {
  return (
    <Card
      aria-label={`${value} ${label}${note ? `, ${note}` : ''}`}
      onPress={onPress}
      className="grow basis-36 justify-center"
    >
      <View className="-m-1 flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="section">{value}</Text>
          <Text variant="overline">{label}</Text>
          {note ? <Text variant="meta">{note}</Text> : null}
        </View>
      </View>
    </Card>
  );
}

/** Lays stat cards out two abreast on a phone, and in one row where they fit. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2 md:gap-4">{children}</View>;
}
