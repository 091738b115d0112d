import { byId, type User } from '@tierwalk/domain';
import { useMemo } from 'react';
import { offlineApi } from '@/store/api/offline';
import { useUser } from './useSession';

interface People {
  /** Everyone, by name, deactivated people too. Until the list has loaded, only the user. */
  people: User[];
  active: User[];
  /** Empty for an id that is not known. */
  nameOf: (userId: string | null | undefined) => string;
}

export function usePeople(): People {
  const user = useUser();
  const { data } = offlineApi.endpoints.people.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ data }),
  });
  return useMemo(() => {
    const people = [...(data ?? [user])].sort((a, b) => a.displayName.localeCompare(b.displayName));
    const known = byId(people);
    return {
      people,
      active: people.filter(({ active }) => active),
      nameOf: (userId) => known.get(userId ?? '')?.displayName ?? '',
    };
  }, [data, user]);
}
