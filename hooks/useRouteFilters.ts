import { router, useLocalSearchParams } from 'expo-router';

/** For each filter, the values that it takes, or a test of one. */
type FilterRules = Record<string, readonly string[] | ((text: string) => boolean)>;

export type FiltersOf<Rules extends FilterRules> = {
  [Name in keyof Rules]?: Rules[Name] extends readonly (infer Value)[] ? Value : string;
};

interface RouteFilters<Rules extends FilterRules> {
  filters: FiltersOf<Rules>;
  /** Changes those that it names. An empty value clears one. */
  setFilters: (change: { [Name in keyof Rules]?: string | null }) => void;
  clearFilters: () => void;
}

export const anyText = (): boolean => true;

/** Filters kept in the route, so that links and Back work. A value that breaks its rule is left out. */
export function useRouteFilters<const Rules extends FilterRules>(rules: Rules): RouteFilters<Rules> {
  const params = useLocalSearchParams();
  const valid = Object.entries(rules).flatMap(([name, rule]) => {
    const value = params[name];
    if (typeof value !== 'string' || value === '') return [];
    return (typeof rule === 'function' ? rule(value) : rule.includes(value)) ? [[name, value]] : [];
  });
  const setParams = (entries: [string, string | null | undefined][]): void =>
    router.setParams(Object.fromEntries(entries.map(([name, value]) => [name, value || undefined])));
  return {
    filters: Object.fromEntries(valid),
    setFilters: (change) => setParams(Object.entries(change)),
    clearFilters: () => setParams(Object.keys(rules).map((name) => [name, undefined])),
  };
}
