import { LAYERS } from '@tierwalk/domain';
import { type Option, plainOptions } from '@/components/ui/options';

/** A list's filters as its route holds them. An empty value clears one. */
export type FilterValues = Partial<Record<string, string>>;

/** A filter that takes one of some options. */
export interface FilterChoice {
  name: string;
  label: string;
  options: readonly Option[];
}

/** The sign of a filter in force, and the change that removes it. */
export interface FilterSign {
  label: string;
  removal: FilterValues;
}

export const layerChoice: FilterChoice = {
  name: 'layer',
  label: 'Layer',
  options: plainOptions(LAYERS),
};

export function signsOf(choices: readonly FilterChoice[], values: FilterValues): FilterSign[] {
  return choices
    .filter(({ name }) => values[name])
    .map(({ name, label, options }) => {
      const chosen = options.find(({ value }) => value === values[name]);
      return { label: chosen ? `${label}: ${chosen.label}` : label, removal: { [name]: '' } };
    });
}
