import { fieldRefusal, LIMITS, Refusal } from '@tierwalk/domain';
import { type Cell, type Sheet, sheetRow, unreadableFile } from './sheet';
import { asShown, percentStyles, withShownValues } from './shownValues';

/** Deflate packs at most about 1,000 to 1, so a slice overshoots the limit by a few megabytes at worst. */
const SLICE = 4096;
const MOST_PARTS = 2000;
const MOST_CELLS = 5_000_000;
/** What an empty row costs in memory, counted in cells. */
const ROW_COST = 4;

const tooLarge = (): Refusal =>
  fieldRefusal(
    'too_large',
    'file',
    'This workbook is too large once unpacked. Copy the questions into a new workbook, and import that.',
  );

/** The workbook's XML by file name. Counts what really inflates, since the sizes that a zip declares may lie. */
async function unpack(bytes: Buffer): Promise<Map<string, string>> {
  const { Unzip, UnzipInflate } = await import('fflate');
  const parts = new Map<string, string>();
  let unpacked = 0;
  const unzip = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, final) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > LIMITS.importUnpackedBytes || parts.size > MOST_PARTS) throw tooLarge();
      chunks.push(chunk);
      if (final) parts.set(part.name, Buffer.concat(chunks).toString());
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE)
    unzip.push(bytes.subarray(at, at + SLICE), at + SLICE >= bytes.length);
  return parts;
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The reader fills in every cell up to the farthest one, so one value in a far corner could take all memory. */
function cellsSpanned(xml: string): number {
  let [rows, filledRows, columns] = [0, 0, 0];
  for (const [, letters = '', row, empty] of xml.matchAll(
    /\sr\s*=\s*["']([A-Z]*)([^"'<>]*)["'](?=([^<>]{0,200}\/>)?)/g,
  )) {
    rows = Math.max(rows, Number(row));
    if (!letters || empty) continue;
    filledRows = rows;
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows * ROW_COST + filledRows * columns;
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? asShown(value) : String(value ?? '');
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const files = await unpack(bytes);
  const parts = [...files];
  const cells = parts.reduce((sum, [, xml]) => sum + (xml.includes('sheetData') ? cellsSpanned(xml) : 0), 0);
  if (!(cells <= MOST_CELLS)) throw tooLarge();

  const [{ zipSync }, { default: read }] = await Promise.all([
    import('fflate'),
    import('read-excel-file/node'),
  ]);
  const isPercent = percentStyles(files.get('xl/styles.xml'));
  // Packed again, so that the reader sees only what was measured.
  const measured = zipSync(
    Object.fromEntries(parts.map(([name, xml]) => [name, Buffer.from(withShownValues(xml, isPercent))])),
    { level: 0 },
  );
  return (await read(Buffer.from(measured))).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => sheetRow(index + 1, values.map(cellOf)) ?? []),
  }));
}

export function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  return readSheets(bytes).catch((error: unknown) => {
    throw error instanceof Refusal
      ? error
      : unreadableFile(
          'This file is damaged, or is not an Excel workbook. Open it and save it as “Excel Workbook (.xlsx)”.',
        );
  });
}
