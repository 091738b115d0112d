// The workbook reader gives what a cell stores. In two cases that would silently differ from what the admin sees.

const BUILT_IN_PERCENT_FORMATS = ['9', '10'];

const formatId = (tag: string): string => /numFmtId="(\d+)"/.exec(tag)?.[1] ?? '';

/** A spreadsheet shows 15 digits, which hides the noise in a sum such as 0.1 + 0.2. */
export const asShown = (stored: number): number => Number(stored.toPrecision(15));

/** For each cell style, whether it shows its number times 100. A quoted or escaped % is only a label. */
export function percentStyles(stylesXml = ''): boolean[] {
  const custom = (stylesXml.match(/<numFmt [^<>]*/g) ?? []).filter((tag) =>
    tag.replace(/&quot;.*?&quot;|\\./g, '').includes('%'),
  );
  const percentFormats = new Set([...BUILT_IN_PERCENT_FORMATS, ...custom.map(formatId)]);
  const styles = stylesXml.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*/g) ?? [];
  return styles.map((tag) => percentFormats.has(formatId(tag)));
}

/** #REF! becomes text, not a blank that leaves a bound open, and 95% becomes 95, not 0.95. */
export function withShownValues(sheetXml: string, isPercent: boolean[]): string {
  return sheetXml.replace(
    /(<c [^<>]*>)((?:<f[^<>]*>[^<]*(?:<\/f>)?)?<v>)([^<]+)/g,
    (cell, tag: string, lead: string, value: string) => {
      if (tag.includes(' t="e"')) return cell.replace(' t="e"', ' t="str"');
      const scaled = isPercent[Number(/ s="(\d+)"/.exec(tag)?.[1])] && !/ t="[^n]/.test(tag);
      return scaled ? `${tag}${lead}${asShown(Number(value) * 100)}` : cell;
    },
  );
}
