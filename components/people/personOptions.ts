import type { User } from '@tierwalk/domain';
import type { Option } from '@/components/ui/options';

/** The address tells two people of one name apart. */
export function personOptions(people: readonly User[]): Option[] {
  return people.map(({ id, displayName, email }) => ({
    value: id,
    label: displayName,
    hint: email ?? undefined,
  }));
}
