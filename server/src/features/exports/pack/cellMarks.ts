import { CELL_STATE_LABELS, type CellState } from '@tierwalk/domain';
import type { Pen } from '../../../pdf/flow';
import { type Content, write } from '../../../pdf/text';
import { colors, type Tone, tones, TYPE } from '../../../pdf/theme';

export const MARK_SIZE = 9.5;

/** Each state has a shape of its own, so that the grid reads in black and white too. */
const MARKS: Record<Exclude<CellState, 'not_planned'>, { tone: Tone; path: string }> = {
  done: { tone: 'success', path: 'M2.4 5L4.1 6.7L7.1 3' },
  findings: { tone: 'warning', path: 'M3.2 7.6V2.2L7 3.8L3.2 5.4' },
  missed: { tone: 'danger', path: 'M2.8 2.8L6.7 6.7M6.7 2.8L2.8 6.7' },
  excused: { tone: 'neutral', path: 'M2.6 4.75H6.9' },
  closed: { tone: 'neutral', path: 'M2.8 6.7L6.7 2.8' },
  due: { tone: 'info', path: 'M4.4 2.4V5.2L6.6 6.4' },
};

export function drawMark(pen: Pen, state: CellState, x: number, y: number): void {
  if (state === 'not_planned') {
    pen.rect(x + 4, y + 4, 1.5, 1.5).fill(tones.neutral.solid);
    return;
  }
  const { tone, path } = MARKS[state];
  const { line, ink } = tones[tone];
  // A miss is what the reader looks for, so it alone is solid.
  const [ground, stroke] = state === 'missed' ? [ink, colors.white] : [line, ink];
  pen.save().translate(x, y);
  pen.roundedRect(0, 0, MARK_SIZE, MARK_SIZE, 2).fill(ground);
  pen.path(path).lineJoin('round').stroke(stroke).restore();
}

export const legend: Content = () => [
  {
    height: 12,
    draw: (pen, left, y) => {
      let x = left;
      for (const [state, label] of Object.entries(CELL_STATE_LABELS)) {
        drawMark(pen, state as CellState, x, y);
        write(pen, label, TYPE.meta, x + 13, y);
        x += pen.widthOfString(label) + 26;
      }
    },
  },
];
