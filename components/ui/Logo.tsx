import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, tones } from '@/config/theme';

/** A check over the three layers. It is drawn for a blue ground. */
export function Logo({ size = 28 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        d="M4 12l6 6L21 5"
        fill="none"
        stroke={colors.white}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={26} y={11} width={20} height={8.5} rx={3.5} fill={colors.sky} />
      <Rect x={14.5} y={23.5} width={31.5} height={8.5} rx={3.5} fill={tones.brand.line} />
      <Rect x={3} y={36} width={43} height={8.5} rx={3.5} fill={colors.white} />
    </Svg>
  );
}
