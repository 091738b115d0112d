import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type Tone } from '@/config/theme';
import { ChevronRight, type Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  meta?: string;
  icon?: Icon;
  tone?: Tone;
  leading?: ReactNode;
  /** A badge or a figure; a button only where the row itself has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  /** The line above the row. Leave it out on the first row of a card that has no title. */
  divider?: boolean;
}

export function ListRow({
  title,
  meta,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  chevron = Boolean(onPress),
  divider = true,
}: ListRowProps): ReactElement {
  const Row = onPress ? Touchable : View;
  return (
    <Row
      {...(onPress && { onPress })}
      className={`min-h-12 flex-row items-center gap-2.5 py-2.5 ${divider ? 'border-t border-divider' : ''}`}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      {leading}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {meta ? <Text variant="meta">{meta}</Text> : null}
      </View>
      {trailing}
      {chevron && <ChevronRight size={18} color={colors.secondary} />}
    </Row>
  );
}
