import { weakMapMemoize } from '@reduxjs/toolkit';
import { byId, type User } from '@tierwalk/domain';
import { offlineApi } from '@/store/api/offline';
import { useUser } from './useSession';

interface People {
  /** Everyone, by name, deactivated people too. Until the list has loaded, only the user. */
  people: User[];
  active: User[];
  /** Empty for an id that is not known. */
  nameOf: (userId: string | null | undefined) => string;
}

// On Android, `localeCompare` builds a collator for every comparison.
const alphabet = new Intl.Collator();

const peopleOf = weakMapMemoize((listed: User[] | undefined, user: User): People => {
  const people = [...(listed ?? [user])].sort((a, b) => alphabet.compare(a.displayName, b.displayName));
  const known = byId(people);
  return {
    people,
    active: people.filter(({ active }) => active),
    nameOf: (userId) => known.get(userId ?? '')?.displayName ?? '',
  };
});

export function usePeople(): People {
  const user = useUser();
  const { data } = offlineApi.endpoints.people.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ data }),
  });
  return peopleOf(data, user);
}
