import type { Line } from './flow';
import { widthOf } from './fonts';
import { type Content, write } from './text';
import { colors, type Tone, tones, TYPE } from './theme';

export function chunked<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, place) =>
    items.slice(place * size, (place + 1) * size),
  );
}

/** A status, at the right of its column. */
export function badge(label: string, tone: Tone): Content {
  const { fill, line, ink } = tones[tone];
  const width = widthOf(label, TYPE.label.weight, TYPE.label.size) + 12;
  return (room) => [
    {
      height: 17,
      draw: (pen, x, y) => {
        const left = x + room - width;
        pen
          .roundedRect(left, y - 1, width, 14, 4)
          .lineWidth(0.6)
          .fillAndStroke(fill, line);
        write(pen, label, { ...TYPE.label, color: ink, align: 'center' }, left, y + 1.2, width);
      },
    },
  ];
}

interface Picture {
  jpeg: Buffer;
  caption?: string;
}

const PICTURE_GAP = 6;

/** Each is shown whole, in a 4:3 frame. */
export function pictures(items: readonly Picture[], abreast: number): Content {
  return (room) => {
    const width = (room + PICTURE_GAP) / abreast - PICTURE_GAP;
    const height = width * 0.75;
    const strip = (shown: Picture[]): Line => ({
      height: height + PICTURE_GAP + (shown.some(({ caption }) => caption) ? 10 : 0),
      draw: (pen, x, y) =>
        shown.forEach(({ jpeg, caption }, place) => {
          const [left, top] = [x + place * (width + PICTURE_GAP), y + PICTURE_GAP / 2];
          pen.rect(left, top, width, height).fill(colors.divider);
          pen.image(jpeg, left, top, { fit: [width, height], align: 'center', valign: 'center' });
          if (caption) write(pen, caption, TYPE.meta, left, top + height + 2);
        }),
    });
    return chunked(items, abreast).map(strip);
  };
}

/** A horizontal bar that fills a share of its column, over the colour of the rest. */
export function bar(share: number, rest: string = colors.divider): Content {
  return (room) => [
    {
      height: 12,
      draw: (pen, x, y) => {
        if (share < 1) pen.rect(x + room * share, y + 2.5, room * (1 - share), 6).fill(rest);
        if (share > 0) pen.rect(x, y + 2.5, room * share, 6).fill(colors.brand);
      },
    },
  ];
}
