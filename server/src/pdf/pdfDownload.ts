import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { Download } from '../http/download';
import { heightOf, type Page, paginate, type Pen, type Row } from './flow';
import { FONT_FILES, MISSING_MARK } from './fonts';
import { row } from './rows';
import { stack, text, write } from './text';
import { BODY, colors, PAGE, TYPE } from './theme';

interface PdfContent {
  /** The file's name, without its extension. */
  fileName: string;
  /** At the head of each page. */
  title: string;
  /** At the foot of each page. */
  imprint: string;
  /** `pageOf` gives the page on which a section begins. It can be asked only while drawing. */
  rows: (pageOf: (section: string) => number) => Iterable<Row>;
}

const MISSING_NOTE = `${MISSING_MARK} stands for a character that this PDF’s font lacks. The app and its spreadsheets have the full text.`;
const HEAD_TOP = 28;

function drawRow(pen: Pen, shown: Row, top: number): void {
  shown.ground?.(pen, PAGE.side, top, heightOf(shown));
  for (const { x, lines } of shown.cells) {
    let y = top + (shown.padding ?? 0) + 1;
    for (const line of lines) {
      line.draw(pen, PAGE.side + x, y);
      y += line.height;
    }
  }
}

function drawBrand(pen: Pen): void {
  pen.roundedRect(PAGE.side, HEAD_TOP - 3, 18, 18, 4).fill(colors.brand);
  pen
    .save()
    .translate(PAGE.side + 3, HEAD_TOP)
    .scale(0.25);
  pen.path('M4 12l6 6L21 5').lineWidth(4.5).lineCap('round').stroke(colors.white);
  pen.rect(26, 11, 20, 8.5).rect(14.5, 23.5, 31.5, 8.5).rect(3, 36, 43, 8.5).fill(colors.white).restore();
  write(pen, 'Tierwalk', { ...TYPE.subhead, color: colors.brand }, PAGE.side + 24, HEAD_TOP);
}

const lacksGlyphs = ({ cells }: Row): boolean =>
  cells.some(({ lines }) => lines.some((line) => line.lacksGlyphs));

function drawPage(pen: Pen, page: Page, number: string, { title, imprint }: PdfContent): void {
  const right = { ...TYPE.meta, align: 'right' } as const;
  const head = row([[70], [undefined, text(title, right)]]);
  pen.addPage({ size: [PAGE.width, PAGE.height], margin: 0 });
  drawBrand(pen);
  drawRow(pen, head, HEAD_TOP + 5.5 - heightOf(head) / 2);
  for (const placed of page) {
    if (placed.row.section) pen.outline.addItem(placed.row.section);
    drawRow(pen, placed.row, PAGE.top + placed.y);
  }
  const note = lacksGlyphs(head) || page.some((placed) => lacksGlyphs(placed.row)) ? MISSING_NOTE : null;
  const foot = row([
    [undefined, stack(text(imprint, TYPE.meta), text(note, TYPE.meta))],
    [80, text(number, right)],
  ]);
  drawRow(pen, foot, PAGE.top + BODY.height + 12);
}

/** Works a page at a time, and lets other requests run in between. */
export async function pdfDownload(content: PdfContent): Promise<Download> {
  const pages: Page[] = [];
  const pageOf = (section: string): number =>
    pages.findIndex((page) => page.some((placed) => placed.row.section === section)) + 1;
  for (const page of paginate(content.rows(pageOf))) {
    pages.push(page);
    await letOthersRun();
  }

  const pen = new PDFDocument({
    autoFirstPage: false,
    font: FONT_FILES.regular,
    lang: 'en',
    displayTitle: true,
    info: { Title: content.title, Creator: 'Tierwalk' },
  });
  for (const [place, page] of pages.entries()) {
    drawPage(pen, page, `Page ${place + 1} of ${pages.length}`, content);
    await letOthersRun();
  }
  pen.end();
  return new Download({ type: 'pdf', name: `${content.fileName}.pdf`, body: await buffer(pen) });
}
