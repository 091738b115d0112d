import type { CellState } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { CalendarOff, Check, Clock, Flag, type Icon, Minus, X } from '@/components/ui/icons';
import { colors, type Tone, tones } from '@/config/theme';

const MARKS: Record<Exclude<CellState, 'not_planned'>, { icon: Icon; tone: Tone; faint?: boolean }> = {
  done: { icon: Check, tone: 'success' },
  findings: { icon: Flag, tone: 'warning' },
  missed: { icon: X, tone: 'danger' },
  excused: { icon: Minus, tone: 'neutral' },
  closed: { icon: CalendarOff, tone: 'neutral', faint: true },
  due: { icon: Clock, tone: 'info', faint: true },
};

// Plain styles, since a grid draws hundreds of these.
const BOX: ViewStyle = { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: 6 };
const DOT: ViewStyle = { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.edge };

export function CellMark({ state, size }: { state: CellState; size: number }): ReactElement {
  if (state === 'not_planned') return <View style={DOT} />;
  const { icon: Glyph, tone, faint } = MARKS[state];
  const { fill, line, ink } = tones[tone];
  return (
    <View
      style={[BOX, { width: size, height: size, backgroundColor: fill, borderColor: faint ? line : ink }]}
    >
      <Glyph size={Math.round(size * 0.6)} color={ink} />
    </View>
  );
}
