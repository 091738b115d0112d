import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View, type ViewStyle } from 'react-native';
import { Button, type Action } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ArrowLeft, X } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/config/theme';
import { BarButton, BlueBar } from './BlueBar';

type HeaderAction = Action & { busy?: boolean; disabled?: boolean };

export interface DetailHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Shows a cross in place of the arrow. */
  close?: boolean;
  /** A short text at the right, such as "7 / 12". */
  right?: string;
  /** A button at the right. */
  action?: HeaderAction;
  onBack: () => void;
  /** Under the top bar, the header is the page's title, in this column, and not a second blue bar. */
  pageColumn?: ViewStyle;
}

function BarAction({ label, icon: Glyph, onPress, busy = false, disabled }: HeaderAction): ReactElement {
  return (
    <Touchable
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={onPress}
      className={`rounded-xl p-1 ${disabled ? 'opacity-50' : ''}`}
    >
      <View className="min-h-10 flex-row items-center gap-2 rounded-lg bg-white px-4">
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          Glyph && <Glyph size={18} color={colors.brand} />
        )}
        <Text variant="strong" tone="brand" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function DetailHeader({
  title,
  subtitle,
  close,
  right,
  action,
  onBack,
  pageColumn,
}: DetailHeaderProps): ReactElement {
  const back = { icon: close ? X : ArrowLeft, label: close ? 'Close' : 'Go back', onPress: onBack };
  if (pageColumn) {
    return (
      <View className="border-b border-line bg-white">
        <View className="flex-row items-center gap-4 py-3" style={pageColumn}>
          <IconButton variant="secondary" {...back} />
          <View className="flex-1">
            <Text variant="section" heading={1} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
          </View>
          {right ? <Text variant="section">{right}</Text> : null}
          {action && <Button {...action} className="min-w-24" />}
        </View>
      </View>
    );
  }
  const onBlue = { tone: 'inverse', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
  return (
    <BlueBar>
      <BarButton {...back} />
      <View className="flex-1">
        <Text variant={subtitle ? 'cardTitle' : 'section'} heading={1} {...onBlue}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" {...onBlue}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right ? (
        <Text variant="section" className="px-1" {...onBlue}>
          {right}
        </Text>
      ) : null}
      {action && <BarAction {...action} />}
    </BlueBar>
  );
}
