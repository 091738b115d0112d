/** The first name that an earlier item has too, whatever the letter case. The items need not be valid yet. */
export function repeatedName(
  items: readonly ({ name?: unknown } | null)[] | null | undefined,
): { index: number; name: string } | undefined {
  const seen = new Set<string>();
  for (const [index, item] of (items ?? []).entries()) {
    const name = item?.name;
    if (typeof name !== 'string' || name === '') continue;
    if (seen.has(name.toLowerCase())) return { index, name };
    seen.add(name.toLowerCase());
  }
  return undefined;
}

const LIST_MARKS = /^([-*•–]|\d+[.)]) |[,;]$/g;

/** Names as people paste them: a column, a bulleted or numbered list, or one row with separators. */
export function readNames(text: string): string[] {
  const lines = text.trim().split(/[\r\n]+/);
  const entries =
    lines.length > 1 ? lines : text.split(['\t', ';'].find((mark) => text.includes(mark)) ?? ',');
  return entries
    .map((entry) => entry.replace(/\s+/g, ' ').trim().replace(LIST_MARKS, '').trim())
    .filter(Boolean);
}
