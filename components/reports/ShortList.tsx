import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChevronDown } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';

const STEP = 25;

interface ShortListProps<Item> {
  items: readonly Item[];
  /** How many there are in all, where the server sent only the latest. */
  count?: number;
  first?: number;
  empty?: string;
  /** Gives a row with its key. */
  children: (item: Item, place: number) => ReactElement;
}

/** A card's rows: the first few, and more on request. */
export function ShortList<Item>({
  items,
  count = items.length,
  first = 5,
  empty,
  children,
}: ShortListProps<Item>): ReactElement | null {
  const [shown, setShown] = useState(first);
  const left = items.length - shown;
  if (items.length === 0) return empty ? <Text tone="secondary">{empty}</Text> : null;
  return (
    <View className="-mb-2">
      {items.slice(0, shown).map(children)}
      {left > 0 && (
        <Button
          variant="ghost"
          iconAfter={ChevronDown}
          label={left > STEP ? `Show ${STEP} more of ${left}` : `Show ${left} more`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
      {left <= 0 && count > items.length && (
        <Text variant="meta" className="py-2">
          These are the latest {items.length} of {count}. Choose earlier dates to see the others.
        </Text>
      )}
    </View>
  );
}
