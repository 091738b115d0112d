import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { matchNamed } from '@/components/ui/options';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { usePeople } from '@/hooks/usePeople';
import { usePlant } from '@/hooks/useSession';
import { InactiveBadge, ListCard } from './ListCard';

const SEARCHABLE_FROM = 10;
const SHOWN_AT_ONCE = 50;

export function AreasCard(): ReactElement {
  const { areas } = usePlant();
  const { nameOf } = usePeople();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const found = matchNamed(areas, search).sort((a, b) => Number(b.active) - Number(a.active));
  return (
    <ListCard title="Areas" addLabel="Add areas" addHref="/plant/areas/new">
      {areas.length >= SEARCHABLE_FROM && (
        <View className="pb-3">
          <SearchField label="Search areas" value={search} onChange={setSearch} pauseMs={0} />
        </View>
      )}
      {found.slice(0, shown).map(({ id, name, ownerUserId, active }) => (
        <ListRow
          key={id}
          title={name}
          meta={`Owner: ${nameOf(ownerUserId)}`}
          trailing={!active && <InactiveBadge />}
          onPress={() => router.push(`/plant/areas/${id}`)}
        />
      ))}
      {found.length === 0 && <Text>No area has that name.</Text>}
      {found.length > shown && (
        <Button variant="ghost" label="Show more" onPress={() => setShown(shown + SHOWN_AT_ONCE)} />
      )}
    </ListCard>
  );
}
