import { LAYERS, type Layer, ROLE_LABELS, type User } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Ban, Shield } from '@/components/ui/icons';
import { LayerChip } from '@/components/ui/StatusBadges';
import { Text } from '@/components/ui/Text';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export function PersonName({ person }: { person: User }): ReactElement {
  const { displayName, email, active } = person;
  return (
    <View className="flex-row items-center gap-3">
      <View
        aria-hidden
        className={`h-10 w-10 items-center justify-center rounded-full ${active ? 'bg-tint' : 'bg-divider'}`}
      >
        <Text variant="strong" tone={active ? 'deep' : 'body'} maxFontSizeMultiplier={1.2}>
          {initialsOf(displayName)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong">{displayName}</Text>
        <Text variant="meta" numberOfLines={1}>
          {email}
        </Text>
      </View>
    </View>
  );
}

export function RoleBadge({ role, active = true }: Pick<User, 'role'> & { active?: boolean }): ReactElement {
  if (!active) return <Badge label="Deactivated" icon={Ban} tone="warning" />;
  return <Badge label={ROLE_LABELS[role]} {...(role === 'admin' && { tone: 'info', icon: Shield })} />;
}

export function LayerChips({ layers }: { layers: Layer[] }): ReactElement {
  if (layers.length === 0) return <Text variant="meta">No layers</Text>;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {LAYERS.filter((layer) => layers.includes(layer)).map((layer) => (
        <LayerChip key={layer} layer={layer} />
      ))}
    </View>
  );
}

export function AccessBadges({
  of,
}: {
  of: Pick<User, 'role' | 'layers'> & { active?: boolean };
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <RoleBadge role={of.role} active={of.active} />
      <LayerChips layers={of.layers} />
    </View>
  );
}
