// Code says `windowStart`, PostgreSQL `window_start`. These run for every value read, so each name is converted once.
function converter(pattern: RegExp, replace: (match: string) => string): (name: string) => string {
  const known: Record<string, string> = Object.create(null);
  return (name) => (known[name] ??= name.replace(pattern, replace));
}

export const snakeCase = converter(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
const camelCase = converter(/_[a-z]/g, (pair) => pair.slice(1).toUpperCase());

function renameKeys<Row extends object>(row: Row, rename: (name: string) => string): Record<string, unknown> {
  const renamed: Record<string, unknown> = {};
  for (const name in row) renamed[rename(name)] = row[name];
  return renamed;
}

export const camelKeys = <Row>(row: object): Row => renameKeys(row, camelCase) as Row;
export const snakeKeys = (row: object): object => renameKeys(row, snakeCase);
