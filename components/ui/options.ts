import type { User } from '@tierwalk/domain';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, shown where options stand in a list. */
  hint?: string;
}

const searchable = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Options that hold every typed word, whatever the case or accents: "sao paulo" finds America/Sao_Paulo. */
export function matchOptions<Value extends string>(
  options: readonly Option<Value>[],
  search: string,
): Option<Value>[] {
  const words = searchable(search).split(/\s+/);
  return options.filter(({ label, hint = '' }) => {
    const text = searchable(`${label} ${hint}`);
    return words.every((word) => text.includes(word));
  });
}

/** The same search, over areas or anything else with a name. */
export function matchNamed<Item extends { id: string; name: string }>(
  items: readonly Item[],
  search: string,
): Item[] {
  const found = new Set(matchOptions(namedOptions(items), search).map(({ value }) => value));
  return items.filter(({ id }) => found.has(id));
}

/** Options from a table of labels, in the table's order. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Options whose values are their own labels. */
export function plainOptions<Value extends string>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: value }));
}

/** Options from areas, shifts, teams or anything else with an id and a name. */
export function namedOptions(items: readonly { id: string; name: string }[]): Option[] {
  return items.map(({ id, name }) => ({ value: id, label: name }));
}

export function personOptions(people: readonly { id: string; displayName: string }[]): Option[] {
  return people.map(({ id, displayName }) => ({ value: id, label: displayName }));
}

/** The address tells two people of one name apart. */
export function personOptionsWithEmail(people: readonly User[]): Option[] {
  return people.map(({ id, displayName, email }) => ({
    value: id,
    label: displayName,
    hint: email ?? undefined,
  }));
}

/** Adds at the end, so the list keeps the order in which its values were chosen. */
export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
