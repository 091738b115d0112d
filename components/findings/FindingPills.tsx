import type { ReactElement } from 'react';
import { Pills } from '@/components/ui/Pills';
import { shownData } from '@/components/ui/QueryView';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useUser } from '@/hooks/useSession';
import { useFindingCountsQuery } from '@/store/api/findings';
import type { FindingFiltering } from './useFindingFilters';

/** The pill that some filters amount to. Open and Contained have none. */
export function pillOf(
  { status, owner, overdue }: FindingFiltering['values'],
  userId: string,
): string | undefined {
  if (overdue) return 'overdue';
  return status === 'unclosed' && owner === userId ? 'mine' : status;
}

/** Each count is of what its pill would show, with the other filters kept. */
export function FindingPills({ values, filters, change }: FindingFiltering): ReactElement {
  const user = useUser();
  const chosen = pillOf(values, user.id);
  const owner = chosen === 'mine' ? undefined : values.owner;
  const query = useFindingCountsQuery({ ...filters, owner, status: undefined, overdue: undefined });
  useRefetchOnFocus(query);
  const counts = shownData(query);
  const choose = (pill: string): void =>
    change({
      status: pill === 'closed' || pill === 'all' ? pill : 'unclosed',
      owner: pill === 'mine' ? user.id : owner,
      overdue: pill === 'overdue' ? 'true' : '',
    });
  return (
    <Pills
      label="Show"
      value={chosen}
      onChange={choose}
      options={[
        { value: 'unclosed', label: 'Not closed', count: counts?.unclosed },
        { value: 'mine', label: 'Mine', count: counts?.mine },
        { value: 'overdue', label: 'Overdue', count: counts?.overdue },
        { value: 'closed', label: 'Closed' },
        { value: 'all', label: 'All' },
      ]}
    />
  );
}
