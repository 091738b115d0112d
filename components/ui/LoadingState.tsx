import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/config/theme';
import { Text } from './Text';

export function LoadingState({ label = 'Loading…' }: { label?: string }): ReactElement {
  return (
    <View role="status" className="items-center gap-3 py-12">
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      <Text>{label}</Text>
    </View>
  );
}
