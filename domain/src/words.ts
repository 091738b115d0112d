import { type Layer, LAYER_CADENCE } from './vocabulary';

/** "1 answer", "3 answers". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "Press 1, Press 2 and 38 more". */
export function firstFew(names: readonly string[], most = 5): string {
  const named = names.slice(0, most).join(', ');
  return names.length > most ? `${named} and ${names.length - most} more` : named;
}

/** "Press 1 · L1", without the parts that are empty. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "L2 · weekly" */
export const layerTitle = (layer: Layer): string => `${layer} · ${LAYER_CADENCE[layer]}`;
