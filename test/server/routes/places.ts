type Place = string[];

/** The path to every value inside an object, with that value. */
export function placesIn(value: unknown, place: Place = []): [Place, unknown][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]): [Place, unknown][] => [
    [[...place, key], inner],
    ...placesIn(inner, [...place, key]),
  ]);
}

/** A copy with another value in one place. */
export function withValue<T>(whole: T, [key, ...rest]: Place, value: unknown): T {
  if (key === undefined) return value as T;
  const copy: any = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: withValue(copy[key], rest, value) });
}
