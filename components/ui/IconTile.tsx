import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/config/theme';
import type { Icon } from './icons';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
  /** A ringed circle, as in a finding's history. */
  round?: boolean;
  /** A deeper fill, for a tile that stands on the page and not on a card. */
  onPage?: boolean;
}

export function IconTile({
  icon: Glyph,
  tone = 'brand',
  size = 40,
  round,
  onPage,
}: IconTileProps): ReactElement {
  const { fill, line, ink } = tones[tone];
  const deeper = tone === 'brand' ? colors.tint : line;
  return (
    <View
      className={`items-center justify-center ${round ? 'rounded-full border' : 'rounded-xl'}`}
      style={{ width: size, height: size, backgroundColor: onPage ? deeper : fill, borderColor: line }}
    >
      <Glyph size={size / 2} color={ink} />
    </View>
  );
}
