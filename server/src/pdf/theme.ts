import { colors } from '../../../config/theme';
import type { Weight } from './fonts';

export { colors, type Tone, tones } from '../../../config/theme';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, side: 40, top: 64, bottom: 56 };
export const BODY = { width: PAGE.width - 2 * PAGE.side, height: PAGE.height - PAGE.top - PAGE.bottom };
export const GAP = 10;

export interface TextStyle {
  size: number;
  weight: Weight;
  color: string;
  align?: 'right' | 'center';
}

export const TYPE = {
  title: { size: 22, weight: 'bold', color: colors.heading },
  figure: { size: 17, weight: 'bold', color: colors.heading },
  section: { size: 14, weight: 'bold', color: colors.brand },
  lead: { size: 11, weight: 'regular', color: colors.body },
  subhead: { size: 10, weight: 'bold', color: colors.heading },
  strong: { size: 9, weight: 'bold', color: colors.heading },
  body: { size: 9, weight: 'regular', color: colors.heading },
  small: { size: 8, weight: 'regular', color: colors.heading },
  label: { size: 8, weight: 'bold', color: colors.secondary },
  meta: { size: 8, weight: 'regular', color: colors.secondary },
  tick: { size: 6.5, weight: 'regular', color: colors.body },
} satisfies Record<string, TextStyle>;
