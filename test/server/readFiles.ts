// Reads exports back, with libraries that had no part in writing them.
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/universal';
import { nodeRequire } from './nodeRequire';

export async function readPdf(bytes: Buffer) {
  const pdf = await nodeRequire('unpdf').getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const boxes = items
      .filter(({ str }) => str.trim())
      .map(({ str, width, height, transform: [, , , , left, bottom] }) => ({
        text: str,
        left,
        bottom,
        right: left + width,
        top: bottom + height,
      }));
    pages.push({ boxes, text: boxes.map(({ text }) => text.trim()).join(' ') as string });
  }
  return {
    pages,
    text: pages.map(({ text }) => text).join(' '),
    photoCount: bytes.toString('latin1').split('/DCTDecode').length - 1,
  };
}

/** Rows by their columns' titles. */
export function readCsv(bytes: Buffer): Record<string, string>[] {
  return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}

/** Rows by their columns' titles, with numbers and dates as such. */
export async function readXlsx(bytes: Buffer): Promise<Record<string, any>[]> {
  const [titles, ...rows] = await readSheet(new Blob([bytes]));
  return rows.map((row) => Object.fromEntries(titles.map((title, place) => [title, row[place]])));
}
