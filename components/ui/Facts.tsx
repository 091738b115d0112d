import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Values under their labels, side by side. One without a value is left out. */
export function Facts({ facts }: { facts: Record<string, string | null | undefined> }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {Object.entries(facts).map(([label, value]) =>
        value ? (
          <View key={label} className="w-1/2 pr-2 md:w-1/4">
            <Text variant="meta">{label}</Text>
            <Text weight="medium" tone="heading">
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </View>
  );
}
